import { afterEach, expect, it, vi } from 'vitest';
import { convertFromWallClock, convertToWallClock } from './wallClock';

afterEach(() => vi.restoreAllMocks());

it.each([
  ['America/Chicago', '2026-01-07T20:41', '2026-01-07T14:41'],
  ['America/Chicago', '2026-01-07T06:05', '2026-01-07T00:05'],
  ['America/Chicago', '2026-01-07T18:00', '2026-01-07T12:00'],
  ['America/Chicago', '2026-01-01T05:59', '2025-12-31T23:59'],
  ['America/Chicago', '2026-03-08T07:59', '2026-03-08T01:59'],
  ['America/Chicago', '2026-03-08T08:00', '2026-03-08T03:00'],
  ['America/Chicago', '2026-11-01T08:00', '2026-11-01T02:00'],
  ['America/St_Johns', '2026-07-01T12:00', '2026-07-01T09:30'],
  ['Pacific/Guam', '2026-07-01T20:00', '2026-07-02T06:00'],
])('converts in both directions in %s at %sZ', (timeZone, utcTime, localTime) => {
  const [instant, wallClock] = [new Date(`${utcTime}Z`), new Date(`${localTime}Z`)];
  expect(convertToWallClock(instant, timeZone)).toEqual(wallClock);
  expect(convertFromWallClock(wallClock, timeZone)).toEqual(instant);
});

it.each([
  ['1/7/2026, 14:41', '14:41'],
  ['1/7/2026, 24:05', '00:05'],
  ['1/7/2026, 12:05', '12:05'],
  ['1/7/2026 at 2:41\u202FPM', '14:41'],
])('parses the platform output "%s"', (text, expectedTime) => {
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function () {
    return { format: () => text } as Intl.DateTimeFormat;
  });
  // Formatters are memoized by time zone, so each case names its own.
  expect(convertToWallClock(new Date(0), text)).toEqual(new Date(`2026-01-07T${expectedTime}Z`));
});
