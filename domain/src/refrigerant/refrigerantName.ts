/** Numbers that the trade uses without their letter, because only one blend with that number is sold. */
const DEFAULT_SUFFIXES: Record<string, string> = { 134: 'a', 404: 'A', 410: 'A', 507: 'A' };

/** Returns the ASHRAE 34 spelling of `text` (`r410a` gives `R-410A`), or null when it is not a designation. */
export function normalizeRefrigerantName(text: string): string | null {
  const match = /^(?:R|HFC|HCFC|HFO|CFC)?(\d{2,4})([A-Z]{0,2})(\(?[EZ]\)?)?$/.exec(
    text.toUpperCase().replace(/[\s\u2010-\u2015-]/g, ''),
  );
  if (!match) return null;
  const [, number = '', letters = '', isomer] = match;
  // The letter of a blend (400 and 500 series) is upper case; the letters of an isomer are lower case.
  const suffix = /^[45]\d\d$/.test(number) ? letters : letters.toLowerCase();
  return `R-${number}${suffix || (DEFAULT_SUFFIXES[number] ?? '')}${isomer ? `(${isomer.replace(/[()]/g, '')})` : ''}`;
}
