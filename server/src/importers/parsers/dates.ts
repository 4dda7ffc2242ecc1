import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import { CellError, FileFormatError } from '../errors';
import { normalizeSymbols } from './text';

const DATE_FORMATS = [
  ...['yyyy-M-d', 'yyyy/M/d', 'yyyyMMdd'],
  ...['M/d/yyyy', 'M/d/yy', 'M-d-yyyy'],
  ...['MMMM d yyyy', 'EEEE MMMM d yyyy', 'd MMMM yyyy', 'd-MMM-yyyy', 'd-MMM-yy'],
];
const DAY_FIRST_FORMATS = ['d/M/yyyy', 'd/M/yy', 'd-M-yyyy'];
const DATE_ORDERS = 'ISO order (2027-03-31) or US order (3/31/2027)';
const TIME_FORMATS = ['', ' H:mm', ' H:mm:ss', ' h:mm a', ' h:mm:ss a'];
const TIME_SUFFIX = /[T ]\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([AP]M|Z|UTC|[+-]\d\d(:?\d\d)?)?$/i;
/** Makes a two-digit year one from 2000 to 2099. */
const REFERENCE_DATE = new Date(2050, 0, 1);

function parseFormats(text: string, formats: string[]): Date | undefined {
  const dateText = normalizeSymbols(text)
    .replace(/(?<=[a-z]{3})\.|(?<=\d)(st|nd|rd|th)\b/gi, '')
    .replace(/[,\s]+/g, ' ');
  for (const dateFormat of formats) {
    if (dateFormat.startsWith('yyyyMMdd') && !/^\d{8}\b/.test(dateText)) continue;
    const date = parse(dateText, dateFormat, REFERENCE_DATE);
    if (date.getFullYear() >= 1990) return date;
  }
  return undefined;
}

/** Parses an ISO or US date to `YYYY-MM-DD`. A time of day after it is dropped. */
export function parseCalendarDate(text: string): string {
  const dateText = text.replace(TIME_SUFFIX, '');
  const date = parseFormats(dateText, DATE_FORMATS);
  if (date) return format(date, 'yyyy-MM-dd');
  if (parseFormats(dateText, DAY_FIRST_FORMATS)) {
    throw new FileFormatError(`has the day first; write every date in ${DATE_ORDERS}`);
  }
  throw new CellError(`must be a date in ${DATE_ORDERS}`);
}

/** Parses an ISO or US date and time. Without an offset, it is in the local time zone. */
export function parseTimestamp(text: string): Date | undefined {
  const isoDate = parseISO(text);
  if (/^\d{4}-\d\d-\d\d/.test(text) && isValid(isoDate)) return isoDate;
  return parseFormats(
    text,
    DATE_FORMATS.flatMap((date) => TIME_FORMATS.map((time) => date + time)),
  );
}
