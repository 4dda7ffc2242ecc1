import type { CsvRow } from './sampleProduct';
import { STORE_CODES } from './stores';
import { TEST_LOGINS } from './testLogins';

export const MAIN_ACCOUNT_NO = '204817';

const { technician, newTechnician, staff } = TEST_LOGINS;

const ACCOUNTS: [accountNo: string, name: string, discountPercent: number, contactEmails: string[]][] = [
  [MAIN_ACCOUNT_NO, 'Lakeside Air', 20, [technician.email, newTechnician.email]],
  ['311562', 'Trinity Mechanical', 25, ['priya@example.com', 'owen@example.com', newTechnician.email]],
  ['428903', 'Redbud Refrigeration', 15, ['luis@example.com']],
  ['550274', 'Okafor Heating & Cooling', 0, ['grace@example.com']],
];

const MAIN_ACCOUNT_PRICES = {
  APG031KAA: 689,
  'ZP31K6E-PFV-830': 842,
  HRH032U1LP6: 715.5,
  'CAP-455R': 14.8,
  'CON-130': 16.25,
  'DRI-083S': 18.4,
  'MTR-16825': 148,
};

export function getStaffEmail(storeCode: string): string {
  return storeCode === 'GAR' ? staff.email : `staff.${storeCode.toLowerCase()}@example.com`;
}

export const ACCOUNT_ROWS: CsvRow[] = ACCOUNTS.flatMap(([accountNo, name, discountPercent, contactEmails]) =>
  contactEmails.map((email) => ({
    account_no: accountNo,
    name,
    contact_email: email,
    discount_percent: discountPercent,
  })),
);

export const PRICE_ROWS: CsvRow[] = Object.entries(MAIN_ACCOUNT_PRICES).map(([partNo, price]) => ({
  account_no: MAIN_ACCOUNT_NO,
  part_no: partNo,
  price: price.toFixed(2),
}));

export const STAFF_ROWS: CsvRow[] = STORE_CODES.map((code) => ({
  email: getStaffEmail(code),
  store_code: code,
}));
