import { compact } from 'es-toolkit';
import type { Measurements } from '../../../schemas';
import { BTUH_PER_TON } from '../../parser/formatModel';

/** Reads the first length in `text`: `1-1/8`, `1 1/8 in`, `3/8"` or `0.375`. */
export function parseInches(text: string): number | null {
  const match = /(?:(\d+)[\s-]+)?(\d+)\/([1-9]\d*)|\d*\.?\d+/.exec(text);
  if (!match) return null;
  const [decimal, whole = 0, numerator, denominator] = match;
  return numerator ? Number(whole) + Number(numerator) / Number(denominator) : Number(decimal);
}

/** Formats a tube size as the trade writes it: 1.125 gives `1-1/8 in`. */
export function formatTubeSize(inches: number): string {
  const denominator = [2, 4, 8, 16].find((candidate) => Number.isInteger(inches * candidate));
  if (!denominator || Number.isInteger(inches)) return `${inches} in`;
  return `${inches > 1 ? `${Math.floor(inches)}-` : ''}${(inches % 1) * denominator}/${denominator} in`;
}

/** Returns text such as "Suction 3/4 in · LRA 88 A"; empty when nothing was measured. */
export function formatMeasurements({
  suctionIn,
  dischargeIn,
  lra,
  capacitorMfd,
  mountIn,
  clearanceIn,
}: Measurements): string {
  return compact([
    suctionIn && `Suction ${formatTubeSize(suctionIn)}`,
    dischargeIn && `Discharge ${formatTubeSize(dischargeIn)}`,
    lra && `LRA ${lra} A`,
    capacitorMfd && `Capacitor ${capacitorMfd} µF`,
    mountIn && `Bolt spacing ${mountIn.replace(/ ?[x×] ?/i, ' × ')} in`,
    clearanceIn && `Clearance ${clearanceIn} in`,
  ]).join(' · ');
}

export function normalizeConnection(text: string): string | null {
  if (/rot[ao]|\bRL\b/i.test(text)) return 'rotalock';
  if (/stub|sweat|braze|solder|ODF|SWT/i.test(text)) return 'sweat';
  return /flare|SAE/i.test(text) ? 'flare' : null;
}

export function convertToTons(capacityBtuh: number): number {
  return capacityBtuh / BTUH_PER_TON;
}

function formatSigned(value: number): string {
  if (value < 0) return `−${-value}`;
  return value > 0 ? `+${value}` : '0';
}

/** Formats `capacityDifferencePercent` as `+1.6%`. */
export function formatCapacityDifference(percent: number): string {
  return `${formatSigned(percent)}%`;
}

export function formatEvaporatingTemp(tempF: number): string {
  return `${formatSigned(tempF)} °F`;
}
