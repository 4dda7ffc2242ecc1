import { CellError } from '../errors';
import type { CellParser } from '../types';
import { assertNotDate, normalizeSymbols } from './text';

interface ClockTime {
  minuteOfDay: number;
  /** False when the text could mean either half of the day, as `7` and `7:00` can. */
  isExplicit: boolean;
}

const NOON_MINUTE = 12 * 60;
const MINUTES_PER_DAY = 24 * 60;
const EXPECTED_FORMAT = 'such as 07:00-17:00 or 7:00 AM-5:00 PM';

function parseClockTime(text: string): ClockTime {
  const match = /^(\d{1,2})(?:[:.]?([0-5]\d)(?::00)?)?(?:([ap])\.?(?:m\.?)?)?$/.exec(text);
  const [, hourText = '', minuteText = '0', meridiem] = match ?? [];
  const hour = Number(hourText);
  const minuteOfDay = (meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour) * 60 + Number(minuteText);
  if (!match || minuteOfDay > MINUTES_PER_DAY || (meridiem && (hour < 1 || hour > 12))) {
    throw new CellError(`must be opening hours ${EXPECTED_FORMAT}, or "closed"`);
  }
  return { minuteOfDay, isExplicit: meridiem !== undefined || hour > 12 || hourText.startsWith('0') };
}

function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Parses one day's opening hours to `HH:MM-HH:MM`, or to null for a closed day. */
export const parseHours: CellParser<string | null> = (text, _context, numericCell) => {
  assertNotDate(text, numericCell);
  const compactText = normalizeSymbols(text).toLowerCase().replace(/\s/g, '');
  if (/^closed\.?$/.test(compactText)) return null;
  if (/^(open)?24(h|hrs?|hours)$/.test(compactText)) return '00:00-24:00';
  const [open, close, ...otherTimes] = compactText
    .replace(/(12)?noon/, '12pm')
    .replace(/(12)?midnight/, '12am')
    .split(/-|to/)
    .map(parseClockTime);
  if (!open || !close || otherTimes.length > 0) throw new CellError(`must be one range, ${EXPECTED_FORMAT}`);
  const closeMinute = close.minuteOfDay === 0 && open.minuteOfDay > 0 ? MINUTES_PER_DAY : close.minuteOfDay;
  if (closeMinute <= open.minuteOfDay) {
    throw new CellError(`must close later than it opens on the same day, ${EXPECTED_FORMAT}`);
  }
  const couldOpenAfterNoon =
    !open.isExplicit && open.minuteOfDay + NOON_MINUTE < closeMinute && /p/.test(compactText);
  const couldCloseAfterNoon = !open.isExplicit && !close.isExplicit && closeMinute < NOON_MINUTE;
  if (couldOpenAfterNoon || (couldCloseAfterNoon && !/^\d\d:?\d\d/.test(compactText))) {
    throw new CellError(`is ambiguous without AM and PM; write hours ${EXPECTED_FORMAT}`);
  }
  return `${formatMinuteOfDay(open.minuteOfDay)}-${formatMinuteOfDay(closeMinute)}`;
};
