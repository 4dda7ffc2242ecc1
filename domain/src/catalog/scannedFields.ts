import { attempt, chunk } from 'es-toolkit';
import { normalizeGtin } from './gtin';

type ScannedFieldName = 'gtin' | 'partNo' | 'model' | 'serial';
/** Raw values by meaning. Each reader returns null when the text is not in its format. */
export type ScannedFields = Partial<Record<ScannedFieldName, string>>;

const GROUP_SEPARATOR = '\u001d';
const RECORD_SEPARATOR = '\u001e';

const GS1_FIELD_NAMES = new Map<string, ScannedFieldName>([
  ['01', 'gtin'],
  ['02', 'gtin'],
  ['21', 'serial'],
  ['240', 'partNo'],
  ['241', 'partNo'],
]);
/** An application identifier and its value: of fixed length, or up to the next group separator. */
const GS1_ELEMENT_PATTERN =
  /^(?:(00)(\d{18})|(0[12])(\d{14})|(41\d)(\d{13})|(1[1-7]|3[1-6]\d\d)(\d{6})|(20)(\d\d)|(2[345]\d|\d\d)([ -~]+))/;

const DATA_IDENTIFIER_FIELD_NAMES = new Map<string, ScannedFieldName>([
  ['P', 'partNo'],
  ['1P', 'model'],
  ['S', 'serial'],
]);

const LABEL_SOURCES: Record<ScannedFieldName, string> = {
  gtin: 'gtin|upc|ean',
  partNo: 'part|p[/.]?n|sku|item',
  model: 'model|mod|mdl|m[/.]?n',
  serial: 'serial|ser|s[/.]?n',
};
const LABEL_SUFFIX_SOURCE = String.raw`\.?(?:[ _-]?(?:number|num|nr|no)\b\.?)?`;
// A dash does not end a label, because SN-1234 and MOD-24 are part numbers.
const LABEL_IN_TEXT_PATTERN = new RegExp(
  String.raw`(?:^|[\s,;|&{"'])(${Object.values(LABEL_SOURCES).join('|')})${LABEL_SUFFIX_SOURCE}[\s:=#"']+`,
  'i',
);

function findLabelField(label: string): ScannedFieldName | undefined {
  return (Object.keys(LABEL_SOURCES) as ScannedFieldName[]).find((name) =>
    new RegExp(`^(?:${LABEL_SOURCES[name]})${LABEL_SUFFIX_SOURCE}$`, 'i').test(label),
  );
}

/** Keeps the first non-empty value of each field. */
function collectFields(entries: [ScannedFieldName | undefined, string | undefined][]): ScannedFields {
  const fields: ScannedFields = {};
  for (const [name, value] of entries) if (name && value?.trim()) fields[name] ??= value.trim();
  return fields;
}

/**
 * Reads a GS1 element string: `(01)00036000291452(21)AB1234CD`, or the same without parentheses. `21AB1234CD` alone
 * could be any number, so it counts only with `isMarkedGs1`, which says that the scanner reported a GS1 symbol.
 */
export function readGs1Fields(text: string, isMarkedGs1: boolean): ScannedFields | null {
  const elements = [...text.matchAll(/\((\d{2,4})\)([^(]*)/g)].map((match) => match.slice(1));
  if (!/^\(\d{2,4}\)/.test(text)) {
    const startsWithGtin = /^0[12]\d{14}/.test(text) && normalizeGtin(text.slice(2, 16)) !== null;
    const isGs1 = isMarkedGs1 || startsWithGtin || text.includes(GROUP_SEPARATOR);
    if (!isGs1 || !GS1_ELEMENT_PATTERN.test(text)) return null;
    for (let remainder of text.split(GROUP_SEPARATOR)) {
      for (
        let match;
        (match = GS1_ELEMENT_PATTERN.exec(remainder));
        remainder = remainder.slice(match[0].length)
      ) {
        elements.push(match.slice(1).filter(Boolean));
      }
    }
  }
  return collectFields(elements.map(([identifier = '', value]) => [GS1_FIELD_NAMES.get(identifier), value]));
}

/** Returns the elements of `text` that each start with a data identifier, or none when `text` has another format. */
function splitDataElements(text: string): string[] {
  if (text.startsWith('[)>'))
    return text.split(RECORD_SEPARATOR).flatMap((record) => record.split(GROUP_SEPARATOR));
  if (/^\((1?P|S)\)/.test(text)) return text.split('(').map((element) => element.replace(')', ''));
  const elements = text.split(/[^\w./-]+/);
  const hasBoth = [/^1P\S{4}/, /^S(?=.*\d)\S{6}/].every((pattern) =>
    elements.some((element) => pattern.test(element)),
  );
  return hasBoth ? elements : [];
}

/**
 * Reads ANSI MH10 data identifiers: in the ISO/IEC 15434 envelope of a Data Matrix nameplate, as printed under a
 * barcode (`(S) AB1234CD`), or as a model with its serial (`1PNAC14030A SAB1234CD`).
 */
export function readDataIdentifierFields(text: string): ScannedFields | null {
  const elements = splitDataElements(text);
  if (elements.length === 0) return null;
  return collectFields(
    elements.map((element) => {
      const [, identifier = '', value] = /^(\d*[A-Z])(.*)/.exec(element) ?? [];
      return [DATA_IDENTIFIER_FIELD_NAMES.get(identifier), value];
    }),
  );
}

function decodeUrlPart(text: string): string {
  return attempt(() => decodeURIComponent(text.replaceAll('+', ' ')))[1] ?? text;
}

/**
 * Reads a URL's labelled parameters and path segments, those of a GS1 Digital Link included. When no label
 * names a product or a serial, the last path segment counts as a part number.
 */
export function readUrlFields(text: string): ScannedFields | null {
  const originMatch = /^(?:[a-z][a-z0-9+.-]*:\/\/|www\.)[^/?#]*/i.exec(text);
  if (!originMatch) return null;
  const pathAndQuery = text.slice(originMatch[0].length);
  const segments = pathAndQuery
    .replace(/(\?|#(?!\/)).*/s, '')
    .split('/')
    .filter(Boolean)
    .map(decodeUrlPart);
  const pairs = [
    ...[...pathAndQuery.matchAll(/[?&#]([^?&#=]+)=([^&#]*)/g)].map((match) =>
      match.slice(1).map(decodeUrlPart),
    ),
    ...segments.map((segment, index) => [segment, segments[index + 1]]),
  ];
  // Without a GTIN, a numeric segment is more likely a date than an application identifier.
  const isDigitalLink = pairs.some(([label, value = '']) => label === '01' && normalizeGtin(value));
  const fields = collectFields(
    pairs.map(([label = '', value]) => [
      (isDigitalLink && GS1_FIELD_NAMES.get(label)) || findLabelField(label),
      value,
    ]),
  );
  if (Object.keys(fields).length > 0) return fields;
  const lastSegment = segments.at(-1)?.replace(/\.(html?|aspx?|php|pdf)$/i, '') ?? '';
  return /\d/.test(lastSegment) ? { partNo: lastSegment } : {};
}

/** Reads text such as `MODEL NO. NAC14030A S/N: AB1234CD`, or JSON with such keys. */
export function readLabelledFields(text: string): ScannedFields | null {
  // Splitting on a pattern with one group alternates labels and the text that follows each.
  const [, ...pieces] = text.split(LABEL_IN_TEXT_PATTERN);
  if (pieces.length === 0) return null;
  return collectFields(
    chunk(pieces, 2).map(([label = '', value = '']) => [
      findLabelField(label),
      /^[\w ./+-]*/.exec(value)?.[0],
    ]),
  );
}
