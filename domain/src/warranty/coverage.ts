import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';
import type { Coverage } from '../schemas';

// `today` is a calendar date, `YYYY-MM-DD`, as `getCalendarDate` returns it.

const COMPRESSOR_PART_PATTERN = /\bcompressors?\b/i;
const WHOLE_UNIT_PART_PATTERN = /\b(parts|unit replacement|entire unit|sealed system)\b/i;
/** "Parts except compressor", "Non-compressor parts" or "Parts (compressor excluded)". */
const COMPRESSOR_EXCLUSION_PATTERN =
  /\b(other than|except|excl\w*|not?|without|less)\b.*compressor|\bnon.?compressor|compressors? (excl|not\b)/i;
/** "Other parts" implies a separate term for the compressor, even where the record omits it. */
const PARTIAL_COVERAGE_PATTERN = /\b(other|except|excl\w*|without|less)\b/i;
const LABOR_EXCLUSION_PATTERN =
  /\b(no|except|excl\w*\.?|without|less) labou?r\b|\blabou?r (excluded|not \w+)/i;
/** Providers end a lifetime warranty on a date such as 2099-12-31 or 9999-12-31, or after 99 years. */
const MIN_LIFETIME_END_DATE = '2099-01-01';

export function isLifetimeCoverage({ endDate }: Coverage): boolean {
  return endDate >= MIN_LIFETIME_END_DATE;
}

export function isCoverageActive({ endDate }: Coverage, today: string): boolean {
  return today <= endDate;
}

/** Returns text such as "5 yr 3 mo left", "Ends today" or "Lifetime"; null when `coverage` has expired. */
export function formatRemainingTerm(coverage: Coverage, today: string): string | null {
  if (!isCoverageActive(coverage, today)) return null;
  if (isLifetimeCoverage(coverage)) return 'Lifetime';
  const [todayDate, endDate] = [parseISO(today), parseISO(coverage.endDate)];
  const monthCount = differenceInMonths(endDate, todayDate);
  if (monthCount === 0) {
    const dayCount = differenceInCalendarDays(endDate, todayDate);
    return ['Ends today', '1 day left'][dayCount] ?? `${dayCount} days left`;
  }
  const yearText = monthCount >= 12 ? `${Math.floor(monthCount / 12)} yr ` : '';
  const monthText = monthCount % 12 > 0 ? `${monthCount % 12} mo ` : '';
  return `${yearText}${monthText}left`;
}

/** Returns the share of the term that remains, from 0 to 1. It is above 0 while `coverage` is active. */
export function calculateRemainingFraction(coverage: Coverage, today: string): number {
  if (!isCoverageActive(coverage, today)) return 0;
  if (isLifetimeCoverage(coverage)) return 1;
  const endDate = parseISO(coverage.endDate);
  const remainingDayCount = differenceInCalendarDays(endDate, parseISO(today)) + 1;
  const termDayCount = differenceInCalendarDays(endDate, subYears(endDate, coverage.termYears)) + 1;
  return remainingDayCount / Math.max(remainingDayCount, termDayCount);
}

/**
 * Returns the active coverage that pays for the compressor. A line that names the compressor decides; a general
 * parts line counts only on a record that does not mention the compressor. A labor line pays for no part.
 */
export function findActiveCompressorCoverage(
  coverages: readonly Coverage[],
  today: string,
): Coverage | undefined {
  const partLines = coverages
    .map((coverage) => ({ coverage, text: coverage.part.replace(LABOR_EXCLUSION_PATTERN, '') }))
    .filter(({ text }) => !/\blabou?r\b/i.test(text) || /\bparts?\b/i.test(text));
  const namesCompressor = partLines.some(({ text }) => COMPRESSOR_PART_PATTERN.test(text));
  const [partPattern, exclusionPattern] = namesCompressor
    ? [COMPRESSOR_PART_PATTERN, COMPRESSOR_EXCLUSION_PATTERN]
    : [WHOLE_UNIT_PART_PATTERN, PARTIAL_COVERAGE_PATTERN];
  return partLines
    .filter(({ text }) => partPattern.test(text) && !exclusionPattern.test(text))
    .map(({ coverage }) => coverage)
    .sort((first, second) => second.endDate.localeCompare(first.endDate))
    .find((coverage) => isCoverageActive(coverage, today));
}
