import { format } from 'date-fns/format';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CellError } from '../errors';
import { parseTimeZone, parseUpc, parseZip } from './codes';
import { parseCalendarDate, parseTimestamp } from './dates';
import { parseFrequencies, parseVoltage } from './electrical';
import { parseHours } from './hours';
import { parseBoolean } from './keywords';
import { inferDecimalMark, parseCents } from './numbers';
import { createInchParser, parseMountSpacing } from './sizes';
import { cleanCellText, parseCode, parseEmail } from './text';

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 500 };
const parseInches = createInchParser(100);
const PARSERS = {
  cleanCellText,
  parseBoolean,
  parseCalendarDate,
  parseCents,
  parseCode,
  parseEmail,
  parseFrequencies,
  parseHours,
  parseInches,
  parseMountSpacing,
  parseTimeZone,
  parseUpc,
  parseVoltage,
  parseZip,
};

function createContext(decimalMark = 'point') {
  const warnings = [];
  return { decimalMark, warnings, addWarning: (message) => warnings.push(message) };
}

describe('cell parsers', () => {
  it.each([
    ['cleanCellText', ' ="00123" ', '00123'],
    ['cleanCellText', "'-96.6", '-96.6'],
    ['cleanCellText', "'+1 972 555 0100", '+1 972 555 0100'],
    ['cleanCellText', "'A' coil", "'A' coil"],
    ['cleanCellText', 'Cafe\u0301\u00a0unit\0\0', 'Café unit'],
    ['parseBoolean', 'Y', true],
    ['parseBoolean', 'FALSE', false],
    ['parseCalendarDate', '3/1/27', '2027-03-01'],
    ['parseCalendarDate', '2027-03-01T23:30:00-08:00', '2027-03-01'],
    ['parseCents', '1.85E+01', 1850],
    ['parseCents', '.5', 50],
    ['parseCode', 'ZP31K5E–PFV', 'ZP31K5E-PFV'],
    ['parseCode', '1E78', '1E78'],
    ['parseEmail', 'Dana Cole <Dana@Example.com>', 'dana@example.com'],
    ['parseFrequencies', '60/50 Hz', '{50,60}'],
    ['parseHours', '7a to noon', '07:00-12:00'],
    ['parseHours', '7:30-5 p.m.', '07:30-17:00'],
    ['parseHours', '6 AM - midnight', '06:00-24:00'],
    ['parseHours', 'Open 24 hours', '00:00-24:00'],
    ['parseHours', 'Closed', null],
    ['parseInches', '1⅛″', 1.125],
    ['parseMountSpacing', '7-1/2" X 7.50"', '7.5x7.5'],
    ['parseTimeZone', 'america/new york', 'America/New_York'],
    ['parseUpc', '04252614', '042100005264'],
    ['parseUpc', '0 36000 29145 2', '036000291452'],
    ['parseVoltage', '208/230V', '208-230'],
    ['parseVoltage', '208/230/460', '208-230/460'],
    ['parseVoltage', '230/460', '230/460'],
    ['parseZip', '2127', '02127'],
    ['parseZip', '21271234', '02127-1234'],
  ])('%s reads %j as %j', (parserName, text, expected) => {
    expect(PARSERS[parserName](text, createContext())).toBe(expected);
  });

  it.each([
    ['cleanCellText', '#DIV/0!', 'spreadsheet error'],
    ['cleanCellText', '\u001b[31mred', 'control character'],
    ['parseBoolean', 'maybe', 'yes, no'],
    ['parseCalendarDate', '31/03/2027', 'US order'],
    ['parseCalendarDate', '01.02.2027', 'US order'],
    ['parseCalendarDate', '2027-02-30', 'ISO order'],
    ['parseCents', '($5.00)', 'from 0 to'],
    ['parseCents', '12,5', "the file's decimal point"],
    ['parseCode', '1-Dec', 'turned into a date'],
    ['parseEmail', 'a@example.com; b@example.com', 'one email'],
    ['parseHours', '7-5', 'close later'],
    ['parseHours', '6:00-9:00', 'ambiguous'],
    ['parseHours', '1-5 PM', 'ambiguous'],
    ['parseHours', '00:00-00:00', 'close later'],
    ['parseInches', '8-Jul', 'turned into a date'],
    ['parseInches', '11/8', '1-1/8'],
    ['parseTimeZone', 'EST', 'IANA'],
    ['parseUpc', '3.6E+10', 'scientific notation'],
    ['parseUpc', '36000291453', 'leading zeros'],
    ['parseVoltage', 'high', 'must be a voltage'],
  ])('%s refuses %j and names the cause', (parserName, text, expectedCause) => {
    expect(() => PARSERS[parserName](text, createContext())).toThrow(expectedCause);
  });

  it.each([
    ['parseUpc', '36000291452', '036000291452', 'leading zeros'],
    ['parseUpc', '036000291453', '036000291453', 'check digit'],
    ['parseCents', '1.005', 101, 'rounded to 1.01'],
  ])('%s reads %j as %j with a warning', (parserName, text, expected, expectedWarning) => {
    const context = createContext();
    expect(PARSERS[parserName](text, context)).toBe(expected);
    expect(context.warnings).toEqual([expect.stringContaining(expectedWarning)]);
  });

  it('infers a decimal mark only from values that prove exactly one', () => {
    expect(inferDecimalMark(['1.234', '12,50 $'])).toBe('comma');
    expect(inferDecimalMark(['1.234', '1,234', '7'])).toBeUndefined();
    expect(inferDecimalMark(['1.5', '1,5'])).toBeUndefined();
  });

  it('reads a timestamp with an offset, or in local time without one', () => {
    expect(parseTimestamp('2027-03-31T14:30:00-05:00')).toEqual(new Date('2027-03-31T19:30:00Z'));
    expect(parseTimestamp('3/31/2027 2:30 PM')).toEqual(new Date(2027, 2, 31, 14, 30));
    expect(parseTimestamp('yesterday')).toBeUndefined();
  });
});

describe('cell parser properties', () => {
  it('reads every amount in US and European notation', () => {
    const notations = fc.constantFrom(['en-US', 'point'], ['de-DE', 'comma'], ['fr-FR', 'comma']);
    const property = fc.property(
      fc.nat(2e9),
      notations,
      fc.boolean(),
      (cents, [locale, mark], useGrouping) => {
        const text = (cents / 100).toLocaleString(locale, {
          style: 'currency',
          currency: 'USD',
          currencyDisplay: 'narrowSymbol',
          useGrouping,
        });
        expect(parseCents(text, createContext(mark))).toBe(cents);
        expect(parseCents(text, createContext(null))).toBe(cents);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never guesses at three digits after one separator when the decimal mark is unknown', () => {
    const property = fc.property(fc.stringMatching(/^[1-9]\d{0,2}[.,]\d{3}$/), (text) => {
      expect(() => parseCents(text, createContext(null))).toThrow('ambiguous');
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('reads every range of hours on the 12-hour and the 24-hour clock', () => {
    const formatMinute = (minute, pattern) => format(new Date(2027, 0, 4, 0, minute), pattern);
    const property = fc.property(
      fc.uniqueArray(fc.nat(1439), { minLength: 2, maxLength: 2 }),
      fc.constantFrom('HH:mm', 'HHmm', 'HH:mm:ss', 'h:mm a', 'h:mmaaa', 'h.mm aaaa'),
      fc.constantFrom('-', ' – ', ' to '),
      (minutes, pattern, separator) => {
        const range = minutes.toSorted((first, second) => first - second);
        const text = range.map((minute) => formatMinute(minute, pattern)).join(separator);
        expect(parseHours(text)).toBe(range.map((minute) => formatMinute(minute, 'HH:mm')).join('-'));
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('reads every date in ISO and US notation', () => {
    const patterns = fc.constantFrom(
      'yyyy-MM-dd',
      'yyyyMMdd',
      'M/d/yyyy',
      'MM/dd/yy',
      'M/d/yyyy h:mm a',
      'MMMM do, yyyy',
      'MMM d, yyyy',
      'd-MMM-yy',
    );
    const property = fc.property(fc.nat(30_000), patterns, (dayOffset, pattern) => {
      const date = new Date(2000, 0, 1 + dayOffset, 12);
      expect(parseCalendarDate(format(date, pattern))).toBe(format(date, 'yyyy-MM-dd'));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('reads every size as a fraction and as a decimal', () => {
    const property = fc.property(
      fc.nat(40),
      fc.integer({ min: 2, max: 15 }),
      fc.constantFrom('-', ' '),
      fc.constantFrom('', '"', ' in', ' in. OD'),
      (whole, sixteenths, separator, unit) => {
        const expected = whole + sixteenths / 16;
        expect(parseInches(`${whole ? whole + separator : ''}${sixteenths}/16${unit}`, createContext())).toBe(
          expected,
        );
        expect(parseInches(`${expected}${unit}`, createContext())).toBe(expected);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each(Object.keys(PARSERS))('%s returns a value or throws a CellError for any text', (parserName) => {
    const texts = fc.oneof(
      fc.string({ unit: 'binary', minLength: 1 }),
      fc.stringMatching(/^[\d\-/.,:$ apmex()]{1,14}$/),
    );
    const property = fc.property(texts, (text) => {
      try {
        const value = PARSERS[parserName](text, createContext());
        return !/NaN|Infinity|undefined/.test(String(value));
      } catch (error) {
        return error instanceof CellError;
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
