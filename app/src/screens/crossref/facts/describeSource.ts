import { type CrossRefResponse, describeCompressor } from '@coilside/domain';
import { compact } from 'es-toolkit';

/** Lists what only another model number changes, such as "Copeland scroll · Single-stage · 31,000 Btu/h". */
export function describeSource({ sourceCompressor: source, facts }: CrossRefResponse): string {
  const fixedLabels = facts.filter(({ isChangeable }) => !isChangeable).map(({ label }) => label);
  return compact([source?.brand && describeCompressor(source), ...fixedLabels]).join(' · ');
}
