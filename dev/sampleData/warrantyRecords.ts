import { getCalendarDate, type WarrantyRecord } from '@coilside/domain';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

/** The warranty stand-in answers 500 for this serial. */
export const FAILING_SERIAL = 'ERROR500';

type CoverageYears = Record<string, number>;
type ServiceVisit = [monthsAfterInstall: number, work: string, dealer: string];

const REGISTERED_TERMS = { Compressor: 10, Parts: 5, Labor: 1 };
const UNREGISTERED_TERMS = { Compressor: 5, Parts: 5 };
const FURNACE_TERMS = { 'Heat exchanger': 20, Parts: 10, Labor: 1 };
const COMMERCIAL_TERMS = { Compressor: 5, Parts: 1 };

// prettier-ignore
const UNITS: [serial: string, model: string, ageDays: number, terms: CoverageYears, visits?: ServiceVisit[]][] = [
  ['NH5520417K', 'NHP15036A', 1130, REGISTERED_TERMS, [[14, 'Defrost board replaced', 'Trinity Mechanical']]],
  ['NA7730562M', 'NAC15036A', 96, REGISTERED_TERMS],
  ['NA4419083T', 'NAC17048A', 2410, REGISTERED_TERMS, [
    [11, 'Annual maintenance', 'Lakeside Air'],
    [26, 'Contactor replaced', 'Lakeside Air'],
    [39, 'Condenser fan motor and capacitor replaced', 'Okafor Heating & Cooling'],
    [58, 'Leak at the liquid service valve repaired, drier replaced, system evacuated and recharged', 'Lakeside Air'],
    [74, 'Condenser coil cleaned', 'Lakeside Air'],
  ]],
  ['NA6602915R', 'NAC14036A01', 820, REGISTERED_TERMS],
  ['NA3308246B', 'NAC14048A', 1806, UNREGISTERED_TERMS, [[37, 'Run capacitor replaced', 'Trinity Mechanical']]],
  ['BS0904771C', 'BSC10036', 6570, REGISTERED_TERMS, [[88, 'Fan motor replaced', 'Lakeside Air'], [171, 'Added 2 lb of R-22', 'Lakeside Air']]],
  ['NF8815530G', 'NGF96080A', 1540, FURNACE_TERMS, [[33, 'Igniter replaced', 'Okafor Heating & Cooling']]],
  ['NF2207164D', 'NGF80060A', 4480, FURNACE_TERMS, [[101, 'Inducer motor replaced', 'Lakeside Air']]],
  ['BR6120388P', 'BRT060G4', 1010, COMMERCIAL_TERMS, [[18, 'Blower belt and filters replaced', 'Trinity Mechanical']]],
  ['PK3051942W', 'PKF300L3', 610, COMMERCIAL_TERMS, [[9, 'Defrost timer replaced', 'Redbud Refrigeration']]],
  ['XT9900215Z', 'WX24-4400', 1290, UNREGISTERED_TERMS],
];

const FIXED_RECORD: WarrantyRecord = {
  serial: 'AB1234CD',
  model: 'NAC14030A',
  installDate: '2022-05-01',
  registered: true,
  coverages: buildCoverages(REGISTERED_TERMS, parseISO('2022-05-01')),
  history: [
    { date: '2025-08-12', work: 'Run capacitor replaced', dealer: 'Lakeside Air' },
    { date: '2024-06-03', work: 'Leak repaired, recharged', dealer: 'Lakeside Air' },
  ],
};

function buildCoverages(terms: CoverageYears, startDate: Date): WarrantyRecord['coverages'] {
  return Object.entries(terms).map(([part, termYears]) => ({
    part,
    termYears,
    endDate: getCalendarDate(addYears(startDate, termYears)),
  }));
}

export function buildWarrantyRecords(now: Date): WarrantyRecord[] {
  const installedUnits = UNITS.map(([serial, model, ageDays, terms, visits = []]) => {
    const installDate = subDays(now, ageDays);
    return {
      serial,
      model,
      installDate: getCalendarDate(installDate),
      registered: terms !== UNREGISTERED_TERMS,
      coverages: buildCoverages(terms, installDate),
      history: visits
        .map(([months, work, dealer]) => ({
          date: getCalendarDate(addMonths(installDate, months)),
          work,
          dealer,
        }))
        .reverse(),
    };
  });
  const coverages = buildCoverages({ Parts: 5 }, subDays(now, 400));
  return [
    FIXED_RECORD,
    ...installedUnits,
    { serial: 'NB1146620H', model: 'NAH036A', registered: false, coverages, history: [] },
  ];
}
