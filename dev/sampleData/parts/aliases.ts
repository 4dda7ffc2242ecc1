import { buildUpc, type CsvRow } from '../sampleProduct';

/** The numbers are fictional. NA-0410-0455 has two products, so a scan of it is a question. */
const ALIASES = [
  ['CAP-455R', 'NA-0410-0455', 'oem'],
  ['610457', 'NA-0410-0455', 'oem'],
  ['CAP-455R', 'KX45D5R44', 'competitor'],
  ['CAP-455R', buildUpc('case of CAP-455R'), 'barcode'],
  ['CON-130', 'NA-0420-1301', 'oem'],
  ['CON-230', 'KX2P30-24', 'competitor'],
  ['MTR-16825', 'NA-0131-6825', 'oem'],
  ['MTR-141075', '5KTQ39EG-S070', 'manufacturer'],
  ['IGN-SN120', 'NA-0250-3262', 'oem'],
  ['BRD-F210', 'NA-0310-2985', 'oem'],
];

export const ALIAS_ROWS: CsvRow[] = ALIASES.map(([partNo, alias, type]) => ({
  part_no: partNo,
  alias,
  type,
}));
