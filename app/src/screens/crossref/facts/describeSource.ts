import type { CrossRefResponse } from '@coilside/domain';
import { describeCompressor, formatEvaporatingTemp } from '@coilside/domain/lookup';
import { compact } from 'es-toolkit';

/** Lists what only another model number changes, such as "Copeland scroll · Single-stage · 31,000 Btu/h". */
export function describeSource({ sourceCompressor: source, facts }: CrossRefResponse): string {
  // A refrigeration capacity means nothing without its evaporating temperature.
  const tempF = source?.application === 'ac' ? null : source?.evaporatingTempF;
  const fixedLabels = facts
    .filter(({ isChangeable }) => !isChangeable)
    .map(({ field, label }) =>
      field === 'capacityBtuh' && tempF != null ? `${label} at ${formatEvaporatingTemp(tempF)}` : label,
    );
  return compact([source?.brand && describeCompressor(source), ...fixedLabels]).join(' · ');
}
