import type { DecodedModel, PowerSupply } from '../decodedModel';

export const BTUH_PER_TON = 12_000;
const MAX_LISTED_REFRIGERANT_COUNT = 2;

/** Returns `208-230 V · 1 ph`. The frequency is named only when it is 50 Hz. */
export function formatPowerSupply({ voltage, phase, frequencyHz }: PowerSupply): string {
  return `${voltage} V · ${phase} ph${frequencyHz === 50 ? ' · 50 Hz' : ''}`;
}

/** Formats the 60 Hz supplies of one motor, or its 50 Hz supplies when it has no others. Empty when there are none. */
export function formatMotorSupplies(supplies: PowerSupply[]): string {
  const primary = supplies.find(({ frequencyHz }) => frequencyHz === 60) ?? supplies[0];
  if (!primary) return '';
  const voltages = supplies
    .filter(({ frequencyHz }) => frequencyHz === primary.frequencyHz)
    .map(({ voltage }) => voltage);
  return formatPowerSupply({ ...primary, voltage: voltages.join('/') });
}

/** Returns `R-22 · 208-230 V · 1 ph`, without the parts that the model does not state. */
export function formatModelSummary({
  refrigerants,
  supplies,
}: Pick<DecodedModel, 'refrigerants' | 'supplies'>): string {
  const refrigerantText =
    refrigerants.length > MAX_LISTED_REFRIGERANT_COUNT
      ? `${refrigerants[0]} and others`
      : refrigerants.join('/');
  return [refrigerantText, formatMotorSupplies(supplies)].filter(Boolean).join(' · ');
}

function roundToHalfTons(capacityBtuh: number): number {
  return Math.round((2 * capacityBtuh) / BTUH_PER_TON) / 2;
}

/** Returns `Copeland scroll, about 2.5 ton`. The trade sizes only air conditioning in tons. */
export function formatModelHeadline({ brand, type, nominalRating, applications }: DecodedModel): string {
  const name = `${brand} ${type.replace('_', '-')}`;
  const [application, ...otherApplications] = applications;
  if (!application || otherApplications.length > 0) return name;
  if (application !== 'ac') return `${name}, ${application} temp`;
  const tons = roundToHalfTons(nominalRating?.capacityBtuh ?? 0);
  return tons > 0 ? `${name}, about ${tons} ton` : name;
}
