import { compact, upperFirst } from 'es-toolkit';
import type { SourceCompressor } from '../../schemas/crossref';
import { APPLICATION_LABELS } from '../matching/labels';
import { formatBtuh, formatEvaporatingTemp } from '../matching/attributes/measurements';
import { roundToHalfTons } from '../parser/formatModel';

/** Returns the model, or for a search by specs text such as "36,000 Btu/h A/C". */
export function formatSourceName({ model, capacityBtuh, application }: SourceCompressor): string {
  const specs = [
    capacityBtuh && formatBtuh(capacityBtuh),
    application && APPLICATION_LABELS[application].label,
  ];
  return model || compact(specs).join(' ') || 'Your specs';
}

/** Returns text such as "R-22 · 208-230 V · 1 ph", without the unknown parts. */
export function formatSourceDuty({ refrigerant, voltage, phase }: SourceCompressor): string {
  return compact([refrigerant, voltage && `${voltage} V`, phase && `${phase} ph`]).join(' · ');
}

/** The trade sizes only air conditioning in tons; a refrigeration capacity needs its condition. */
function formatCapacityLabel({ application, capacityBtuh, evaporatingTempF }: SourceCompressor): string {
  const tons = application === 'ac' ? roundToHalfTons(capacityBtuh ?? 0) : 0;
  if (tons > 0) return `About ${tons} ton`;
  return evaporatingTempF === null ? 'Capacity' : `At ${formatEvaporatingTemp(evaporatingTempF)} evap`;
}

/** Lists refrigerant, supply and capacity. The list is empty when none of them is known. */
export function listSourceFacts(source: SourceCompressor): { value: string; label: string }[] {
  const { refrigerant, oil, voltage, phase, frequencyHz, capacityBtuh } = source;
  if (!refrigerant && !voltage && !capacityBtuh) return [];

  // Without a rating on `refrigerant` the system may be a retrofit, which no longer holds the factory oil.
  const oilLabel = refrigerant && capacityBtuh && oil && `${upperFirst(oil)} oil`;
  const supplyLabel = compact([phase && `${phase} ph`, frequencyHz && `${frequencyHz} Hz`]).join(' · ');
  return [
    { value: refrigerant ?? 'Unknown', label: oilLabel || 'Refrigerant' },
    { value: voltage ? `${voltage} V` : 'Unknown', label: (voltage && supplyLabel) || 'Voltage' },
    capacityBtuh
      ? { value: formatBtuh(capacityBtuh), label: formatCapacityLabel(source) }
      : { value: 'Unknown', label: 'Capacity' },
  ];
}
