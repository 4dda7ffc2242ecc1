import {
  IMPORT_KIND_LABELS,
  type ImportKind,
  type ReportedProblem,
  type ReportedRefusal,
} from '@coilside/domain/admin';
import { upperFirst } from 'es-toolkit';
import { formatDateTime } from '../../lib/format';

export const KIND_DESCRIPTIONS: Record<ImportKind, string> = {
  stores: 'One row per store, with its address, coordinates, time zone and hours.',
  closures: 'One row per holiday or short day, for one store or all.',
  products:
    'One row per part or equipment model. A file of part numbers and list prices updates only the prices.',
  compressors: 'One row per compressor and rating. A compressor that is not in the catalog is added.',
  ratings: 'Ratings of compressors that you do not sell, so that their replacements can be found.',
  aliases: 'Other numbers that find a part: manufacturer, OEM, competitor and barcode.',
  components: 'One row per part of an equipment model.',
  crossrefs: 'One row per old compressor model and the part that replaces it.',
  inventory:
    'One row per part and store. Use the on-hand quantity, not “available”: Coilside subtracts its own orders.',
  accounts:
    'One row per contact of a customer account. A listed account loses the contacts that the file leaves out.',
  prices: "One row per account and part. It replaces the account's discount for that part.",
  staff: 'One row per counter employee and their store. It removes nobody.',
  managers: 'One email per row. It removes nobody.',
  documents: 'One row per PDF, with its title and models. You add the PDFs in the next step.',
  promotions: 'One row per offer. You add any images in the next step.',
};

/** The labels that differ from the column's name in words. */
const COLUMN_LABELS = new Map(
  Object.entries({
    after_hours_phone: 'After-hours phone',
    capacity_btuh: 'Capacity, Btu/h',
    curbside_enabled: 'Curbside',
    elevation_ft: 'Elevation, ft',
    frequency_hz: 'Frequency, Hz',
    lat: 'Latitude',
    lng: 'Longitude',
    lra: 'LRA',
    mfg_part_no: "Maker's number",
    qty_per_unit: 'Quantity per unit',
    rla: 'RLA',
    run_capacitor_mfd: 'Run capacitor, µF',
    upc: 'UPC',
    zip: 'ZIP',
  }),
);

export function formatColumnLabel(name: string): string {
  if (name.startsWith('spec:')) return name.replace('spec:', 'Spec: ');
  const words = name
    .replace(/_no(s?)$/, ' number$1')
    .replace(/_in$/, ', inches')
    .replace(/_temp_f$/, ', °F')
    .replace(/^hours_(\w+)/, '$1 hours')
    .replaceAll('_', ' ');
  return COLUMN_LABELS.get(name) ?? upperFirst(words);
}

export function formatImportTitle(kind: ImportKind): string {
  return `Import ${IMPORT_KIND_LABELS[kind].toLowerCase()}`;
}

/** What to do on this page, by the code of a refusal or a problem. */
const REMEDIES: Record<string, string> = {
  attachment_not_found: 'Add the file.',
  count_outdated: 'If its time is wrong, correct it under Options.',
  count_time_in_future: 'Correct it under Options.',
  decimal_mark_ambiguous: 'Choose the number format under Options.',
  decimal_mark_mismatch: 'Correct it, or choose the number format under Options.',
  encoding_mismatch: 'Choose Windows as the text encoding under Options, or save the file as “CSV UTF-8”.',
  file_truncated: 'If it lists only changes, or it is right as it is, say so under Options.',
  header_not_found: 'Match that field again, or check again without it.',
  sheet_ambiguous: 'Choose one under Options.',
  sheet_not_found: 'Choose one under Options.',
  staff_revoked: 'Restore them under People.',
  unlisted_accounts_kept: 'To remove them, choose “The file is complete” under Options.',
};

/** The importer writes times in UTC. */
function localizeTimes(text: string): string {
  return text.replace(/\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z/g, (time) =>
    Number.isNaN(Date.parse(time)) ? time : formatDateTime(time),
  );
}

/** Without `hasRemedy`, it omits the advice that refers to the controls of an unconfirmed import. */
function addRemedy(text: string, code: string | undefined, hasRemedy: boolean): string {
  const remedy = hasRemedy && code && REMEDIES[code];
  return remedy ? `${text.replace(/\.?$/, '.')} ${remedy}` : text;
}

/** Such as: On hand “N/A” must be a number. */
export function describeProblem(
  { column, value, message, code }: ReportedProblem,
  hasRemedy: boolean,
): string {
  const shortValue = value && (value.length > 80 ? `${value.slice(0, 80)}…` : value);
  const words = [
    column && formatColumnLabel(column),
    shortValue && `“${shortValue}”`,
    localizeTimes(message),
  ];
  return addRemedy(upperFirst(words.filter(Boolean).join(' ')), code, hasRemedy);
}

export function describeRefusal({ code, reason }: ReportedRefusal, hasRemedy: boolean): string {
  if (code === 'file_not_found' && hasRemedy)
    return 'The uploaded file is no longer on the server. Discard this import and upload it again.';
  return addRemedy(localizeTimes(reason), code, hasRemedy);
}
