import { compact } from 'es-toolkit';
import { formatBtuh, formatEvaporatingTemp, formatMeasurements } from '../compressor';
import { APPLICATION_LABELS, MODULATION_NAMES } from '../compressor/matching/labels';
import type { CrossRefQuery } from '../schemas';
import type { RequestedLine } from './input';

function describeOldCompressor({
  model,
  capacityBtuh,
  refrigerant,
  voltage,
  phase,
  heatPump,
}: CrossRefQuery): string {
  return compact([
    model?.toUpperCase(),
    capacityBtuh && formatBtuh(capacityBtuh),
    refrigerant,
    voltage && `${voltage} V`,
    phase && `${phase}-phase`,
    heatPump && 'heat pump',
  ]).join(' · ');
}

/** Returns up to three rows of text: the old compressor with the answers about it, its measurements, and the serial. */
export function describeLookup({
  lookup,
  warrantySerial,
}: Pick<RequestedLine, 'lookup' | 'warrantySerial'>): string[] {
  const measurements = lookup && formatMeasurements(lookup);
  return compact([
    lookup && `Replaces ${describeOldCompressor(lookup)}`,
    measurements && `Measured: ${measurements}`,
    warrantySerial && `Warranty serial ${warrantySerial}`,
  ]);
}

/** Names the compressor of a question to the counter, which may consist of a photo alone. */
export function formatQuestionSubject({ model, capacityBtuh }: CrossRefQuery): string {
  if (model) return model.toUpperCase();
  return capacityBtuh ? `${formatBtuh(capacityBtuh)} compressor` : 'Nameplate photo';
}

/** Lists all that a question states about its compressor, other than the model. */
export function listQuestionFacts(
  lookup: CrossRefQuery,
  warrantySerial: string | null,
): { label: string; value: string }[] {
  const { refrigerant, voltage, phase, application, heatPump, modulation, capacityBtuh, evaporatingTempF } =
    lookup;
  const partsByLabel = {
    Refrigerant: [refrigerant],
    Supply: [voltage && `${voltage} V`, phase && `${phase}-phase`],
    Use: [
      application && APPLICATION_LABELS[application].label,
      heatPump !== undefined && (heatPump ? 'Heat pump' : 'Cooling only'),
      modulation && MODULATION_NAMES[modulation],
    ],
    Capacity: [
      capacityBtuh && formatBtuh(capacityBtuh),
      evaporatingTempF !== undefined && `${formatEvaporatingTemp(evaporatingTempF)} evaporating`,
    ],
    Measured: [formatMeasurements(lookup)],
    'Unit serial': [warrantySerial, lookup.underWarranty && 'Under warranty'],
  };
  return Object.entries(partsByLabel)
    .map(([label, parts]) => ({ label, value: parts.filter(Boolean).join(' · ') }))
    .filter(({ value }) => value !== '');
}
