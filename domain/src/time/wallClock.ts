import { memoize } from 'es-toolkit';

// Time zone libraries need `timeZoneName: 'longOffset'`, `hourCycle` or `formatToParts`, which Hermes
// implements differently on each platform. This format, "1/7/2026, 2:41 PM", needs none of them.
const getFormatter = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }),
);

/** A list of stores converts one instant for each of them, and `format` is slow on phones. */
let lastFormatted = { key: '', text: '' };

function formatLocalTime(instant: Date, timeZone: string): string {
  const key = `${instant.getTime()} ${timeZone}`;
  if (lastFormatted.key !== key) lastFormatted = { key, text: getFormatter(timeZone).format(instant) };
  return lastFormatted.text;
}

/** Returns a `Date` whose UTC fields are the local date and time, to the minute, at `instant` in `timeZone`. */
export function convertToWallClock(instant: Date, timeZone: string): Date {
  const text = formatLocalTime(instant, timeZone);
  const [month = NaN, day, year = NaN, hour = NaN, minute] = (text.match(/\d+/g) ?? []).map(Number);
  // A phone's 24-hour setting can override the locale.
  const dayPeriod = /[AP]M/.exec(text)?.[0];
  const hourOfDay = dayPeriod ? (hour % 12) + (dayPeriod === 'PM' ? 12 : 0) : hour % 24;
  return new Date(Date.UTC(year, month - 1, day, hourOfDay, minute));
}

/** The inverse of `convertToWallClock`. */
export function convertFromWallClock(wallClock: Date, timeZone: string): Date {
  const subtractOffsetAt = (instant: Date): Date =>
    new Date(wallClock.getTime() - (convertToWallClock(instant, timeZone).getTime() - instant.getTime()));
  // The first estimate can lie on the other side of a daylight saving transition.
  return subtractOffsetAt(subtractOffsetAt(wallClock));
}
