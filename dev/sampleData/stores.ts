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
  }),
);
