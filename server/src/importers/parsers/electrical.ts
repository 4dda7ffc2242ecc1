import { parseVoltages } from '@coilside/domain/lookup';
import { uniq } from 'es-toolkit';
import { CellError } from '../errors';
import { createKeywordParser } from './keywords';
import { normalizeSymbols } from './text';

/** Parses a nameplate voltage. `208/230` is the range `208-230`; `230/460` is a dual-voltage motor. */
export function parseVoltage(text: string): string {
  const voltages = parseVoltages(normalizeSymbols(text).replace(/\.0+$/, ''));
  if (voltages.length === 0) {
    throw new CellError('must be a voltage such as 115, 208-230 or 208-230/460, without phase and frequency');
  }
  return voltages.join('/');
}

export const parsePhase = createKeywordParser(['1', '3'], {
  1: ['1 ph', '1 phase', '1Ø', 'single', 'single phase'],
  3: ['3 ph', '3 phase', '3Ø', 'three', 'three phase'],
});

/** Parses `60`, `60 Hz` or `50/60` to an SQL array. */
export function parseFrequencies(text: string): string {
  const frequencies = normalizeSymbols(text)
    .replace(/hz|[.,]0+\b/gi, '')
    .split(/[-/,]/)
    .map(Number);
  if (frequencies.some((hertz) => hertz !== 50 && hertz !== 60))
    throw new CellError('must be 50, 60 or 50/60');
  return `{${uniq(frequencies).sort().join(',')}}`;
}
