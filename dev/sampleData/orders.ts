import type { OrderScenario } from './orderScenario';
import { TEST_LOGINS } from './testLogins';

const { email: MAIN_EMAIL } = TEST_LOGINS.technician;
const MINUTES_PER_DAY = 1440;

/** Oldest first, so that order numbers follow time. No open order reserves a product with fixed counts. */
// prettier-ignore
export const SAMPLE_ORDERS: [email: string, ageMinutes: number, scenario: OrderScenario][] = [
  [MAIN_EMAIL, 12 * MINUTES_PER_DAY, { state: 'picked_up', storeCode: 'GAR', poName: 'Whitfield, Pecan Hollow',
    lines: { 'ZR34K5E-PFV-800': 1, 'CAP-405R': 1, 'DRI-083S': 1, 'ACD-1': 1 }, preparation: { erpNumber: 'SO-778104' } }],
  [MAIN_EMAIL, 6 * MINUTES_PER_DAY, { state: 'cancelled', storeCode: 'IRV', poName: 'Las Brisas Apts, 214',
    lines: { 'IGN-SN120': 2 }, cancelReason: 'You called to say the job was postponed.' }],
  [MAIN_EMAIL, 2 * MINUTES_PER_DAY, { state: 'picked_up', storeCode: 'PLA', poName: 'Nguyen, Elm Fork Ct',
    lines: { 'MTR-16825': 1, 'CAP-5V': 1, 'MTR-131075': 1 }, allowBackorder: true,
    preparation: { expectedDayCounts: { 'MTR-131075': 7 }, erpNumber: 'SO-778351' } }],
  [MAIN_EMAIL, MINUTES_PER_DAY, { state: 'draft', storeCode: 'GAR', poName: 'Truck restock',
    lines: { 'CAP-355R': 4, 'CON-230': 2, 'FUS-30TD': 6, 'VCR-25': 1 } }],
  ['grace@example.com', 190, { state: 'picked_up', storeCode: 'GAR', poName: 'PO 7781', lines: { 'TST-21P': 1 } }],
  [MAIN_EMAIL, 55, { state: 'ready', storeCode: 'GAR', poName: 'Patel, Bluebonnet Trl', lines: { 'IGN-SN120': 1, 'FLS-90': 1 } }],
  ['grace@example.com', 34, { state: 'preparing', storeCode: 'GAR', poName: 'PO 7784', lines: { 'FLT-16252': 8, 'BLT-AX42': 2, 'CON-350-240': 2 },
    preparation: { pickedQtys: { 'FLT-16252': 8, 'CON-350-240': 1 }, substitutes: { 'CON-350-240': 'CON-360-240' }, erpNumber: 'SO-778412' } }],
  ['luis@example.com', 18, { state: 'arrived', storeCode: 'GAR', poName: 'Rosa’s Market walk-in', note: 'Cooler is down. I’ll be at the side door.',
    etaMinutes: 10, vehicle: 'White Ford Transit, ladder rack', lines: { 'SOL-38': 1, 'SGL-38': 1, 'DRI-163S': 1 } }],
  ['priya@example.com', 16, { state: 'on_the_way', storeCode: 'GAR', poName: 'Northgate Dental RTU-2',
    etaMinutes: 20, vehicle: 'Gray Ram 2500', lines: { 'CON-330': 2, 'CAP-75V': 2, 'CLN-CON': 1 } }],
  ['grace@example.com', 4, { state: 'submitted', storeCode: 'GAR', poName: 'PO 7785', lines: { 'FLO-34': 2, 'TRP-34': 2, 'ZR34K5E-TF5-800': 1 },
    allowBackorder: true, lineDetails: { 'ZR34K5E-TF5-800': { lookup: { model: 'ZR34K5E-TF5', refrigerant: 'R-22' }, warrantySerial: 'RT2204418K' } } }],
];
