import { getCalendarDate } from '@coilside/domain';
import { addDays } from 'date-fns/addDays';
import { nextThursday } from 'date-fns/nextThursday';
import { nextWednesday } from 'date-fns/nextWednesday';
import type { CsvRow } from './sampleProduct';

export const STALE_STOCK_STORE_CODE = 'FTW';
const NO_CURBSIDE_STORE_CODE = 'DEN';

/** The coordinates lie in each city; the street addresses and phone numbers are fictional. */
// prettier-ignore
const STORES = [
  // code, city, street, zip, lat, lng, phone, Monday to Friday, Saturday, Sunday
  ['GAR', 'Garland', '2410 Foundry Ln', '75041', 32.8858, -96.6663, '972-555-0110', '06:30-18:00', '07:00-14:00', '09:00-13:00'],
  ['PLA', 'Plano', '1180 Tradesman Pkwy', '75074', 33.0087, -96.6852, '972-555-0121', '07:00-18:00', '08:00-12:00', ''],
  ['IRV', 'Irving', '3305 Millwright Dr', '75061', 32.8251, -96.9338, '972-555-0132', '07:00-17:00', '08:00-12:00', ''],
  ['ARL', 'Arlington', '720 Copperline Blvd', '76011', 32.7462, -97.0641, '817-555-0143', '07:00-17:00', '', ''],
  ['FTW', 'Fort Worth', '4850 Boxcar Rd', '76106', 32.8004, -97.3378, '817-555-0154', '07:00-17:00', '07:00-12:00', ''],
  ['DAL', 'Dallas', '1625 Tinsmith St', '75207', 32.7935, -96.8289, '214-555-0165', '06:00-19:00', '07:00-15:00', ''],
  ['MES', 'Mesquite', '905 Freight Yard Way', '75149', 32.7764, -96.6215, '972-555-0176', '07:30-16:30', '', ''],
  ['DEN', 'Denton', '2260 Windmill Spur', '76207', 33.2178, -97.1682, '940-555-0187', '07:30-17:00', '', ''],
] as const;

const STORE_DETAILS: Record<string, CsvRow> = {
  GAR: {
    elevation_ft: 550,
    after_hours_phone: '972-555-0199',
    pickup_note: 'Pull into bay 1 or 2 on the east side, by the orange door.',
  },
  PLA: { elevation_ft: 675, pickup_note: 'Curbside spaces are behind the building, left of the dock.' },
  IRV: { elevation_ft: 480, pickup_note: 'Use the gate on Millwright Dr and park under the awning.' },
  ARL: { elevation_ft: 605 },
  FTW: { elevation_ft: 650, after_hours_phone: '817-555-0198' },
  DAL: { elevation_ft: 430, after_hours_phone: '214-555-0197', pickup_note: 'Back up to dock 3.' },
  MES: { elevation_ft: 495 },
  DEN: { elevation_ft: 640 },
};

export const STORE_CODES = STORES.map(([code]) => code);

export const STORE_ROWS = STORES.map(
  ([code, city, street, zip, lat, lng, phone, weekday, saturday, sunday]): CsvRow => ({
    store_code: code,
    name: city,
    street,
    city,
    state: 'TX',
    zip,
    lat,
    lng,
    phone,
    time_zone: 'America/Chicago',
    curbside_enabled: String(code !== NO_CURBSIDE_STORE_CODE),
    ...Object.fromEntries(['mon', 'tue', 'wed', 'thu', 'fri'].map((day) => [`hours_${day}`, weekday])),
    hours_sat: saturday,
    hours_sun: sunday,
    ...STORE_DETAILS[code],
  }),
);

/** Returns the holidays of the next year, and one store's own closure. None falls in the coming week. */
export function buildClosureRows(now: Date): CsvRow[] {
  const holidays = [now.getFullYear(), now.getFullYear() + 1].flatMap((year) => [
    { date: new Date(year, 0, 1), name: "New Year's Day" },
    { date: new Date(year, 6, 4), name: 'Independence Day' },
    { date: nextThursday(new Date(year, 10, 21)), name: 'Thanksgiving' },
    { date: new Date(year, 11, 24), name: 'Christmas Eve', hours: '06:00-12:00' },
    { date: new Date(year, 11, 25), name: 'Christmas' },
  ]);
  const stockCount = { date: nextWednesday(addDays(now, 10)), name: 'Inventory Day', store_code: 'PLA' };
  return [...holidays, stockCount]
    .filter(({ date }) => date > addDays(now, 7) && date < addDays(now, 365))
    .map((row) => ({ ...row, date: getCalendarDate(row.date) }));
}
