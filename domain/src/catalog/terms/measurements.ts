const { raw } = String;

/** Spellings by canonical unit name. */
const UNIT_SPELLINGS = {
  amp: 'a amp amps ampere amperes amperage fla',
  awg: 'awg',
  blade: 'blade blades',
  btu: 'btu btus btuh',
  cfm: 'cfm',
  cool: 'cool',
  degree: 'f deg degree degrees',
  foot: 'ft foot feet',
  gallon: 'gal gallon gallons',
  hp: 'hp horsepower horse',
  inch: 'in inch inches',
  kw: 'kw kilowatt kilowatts',
  // MERV precedes its number, so only a rewrite below produces this spelling: "16x25x1 MERV 8" is not "1 MERV".
  merv: 'mervrating',
  mfd: 'uf mf mfd microfarad microfarads',
  mm: 'mm',
  ounce: 'oz ounce ounces',
  phase: 'ph phase',
  pin: 'pin pins',
  pole: 'p pole poles',
  pound: 'lb lbs pound pounds',
  psi: 'psi psig',
  quart: 'qt quart quarts',
  rpm: 'rpm',
  speed: 'sp spd speed speeds',
  stage: 'stg stage stages',
  ton: 't ton tons',
  va: 'va',
  volt: 'v vac vdc volt volts voltage',
  watt: 'w watt watts',
};
export type Unit = keyof typeof UNIT_SPELLINGS;

const UNIT_BY_SPELLING = new Map(
  Object.entries(UNIT_SPELLINGS).flatMap(([unit, spellings]) =>
    spellings.split(' ').map((spelling) => [spelling, unit] as const),
  ),
);

const UNIT = [...UNIT_BY_SPELLING.keys()].join('|');
/** Units that catalogs also write before the number: `HP 1/4`, `Length (In.) 20`. */
const LEADING_UNIT = raw`amps|amperage|btuh?|cfm|fla|hp|horsepower|mfd|phase|poles|rpm|tons|volts|voltage|(?:amp|ft|gal|in|lbs?|mm|oz|psig?|uf|vac|watts)(?=\.?\))`;
/** Units that run straight into the next rating: `2p30a`, `45/5uf440v`, `2P/30A/24V`. */
const JOINED_UNIT = 'a|amp|hp|mfd|p|ph|pole|rpm|ton|uf|v|va|vac';
const REFRIGERANT_NUMBER = '134a|4(?:0[1-9]|10|[1-5][1-9])[a-d]|50[78][ab]|513a|1234(?:yf|ze)';
const SUPPLY_VOLTAGE = '115|120|200|208|220|230|240|265|277|380|400|460|480|575';
const COMPRESSOR_MFD = raw`\b(15|[2-9][05]|100)(?:\.0)? ?(?:uf|mfd)?`;
const FAN_MFD = raw`([3-6]|7\.5|10|12\.5|15)(?:\.0)?`;

/** These run in order. They mark a unit with `#`, a dual rating with `+`, dimensions with `*` and a mixed number with `_`. */
const REWRITES = (
  [
    // merv8; 36,000; 36k; .5; no. 5. Before a digit, group 1 is written `$01`: `$01000` appends three zeros to it.
    [raw`([a-z]{4})(\d)`, '$1 $2'],
    [raw`(\d),(\d00(?!\d)|\d{3} ?rpm)`, '$1$2'],
    [raw`\b(\d+)k(?=\b|btu)`, '$01000'],
    [raw`([ (])\.(?=\d)`, '$010.'],
    [raw`\bno\.? ?(?=\d{1,3}\b)`, ''],
    // 1075/3spd; 2p30a; 2p30a24v
    [raw`(\d{3})/(?=\d ?sp)`, '$1rpm '],
    [raw`\b(\d{1,4}(?:${JOINED_UNIT}))(?=[\d./]+(?:${JOINED_UNIT})(?:\b|\d))`, '$1 '],
    [raw`\b(\d{1,4}(?:${JOINED_UNIT}))(?=[\d./]+(?:${JOINED_UNIT})\b)`, '$1 '],
    // MERV 8; R-410A; 410a
    [raw`\bmerv[ -]([4-9]|1[0-6])\b(?![./])`, '$1#mervrating'],
    [raw`\br(?:-?(\d+)| (\d{2,4}))(?:-([a-d])\b)?`, 'r$1$2$3'],
    [raw`\b(?:${REFRIGERANT_NUMBER})\b`, 'r$&'],
    // 208-230/1/60; 460/60/3
    [raw`\b(${SUPPLY_VOLTAGE})v?[-/](?:([56]0)[-/])?([13])(?:[-/]([56]0))?\b`, '$1v $3ph $2$4'],
    // 45/5/440; 45-5 MFD; 45/5; 45uF + 5uF
    [raw`${COMPRESSOR_MFD}[-+/x]${FAN_MFD}[-/x](?=370|440)`, '$1+$2 '],
    [raw`${COMPRESSOR_MFD} ?[x -] ?${FAN_MFD} ?(?:uf|mfd)\b`, '$1+$2'],
    [raw`${COMPRESSOR_MFD} ?[+/] ?${FAN_MFD}(?: ?(?:uf|mfd?))?\b`, '$1+$2mfd'],
    // 25/25 MFD; 7.5/440V; 88 - 108 MFD; 1/6 to 1/3 HP; 1+ pole
    [raw`\b(\d\d?)/\1(?= ?(?:uf|mfd))`, '$1+$1'],
    [raw`([ (,]\d\d?(?:\.5)?)/(?=(?:370|440)(?:v|\b))`, '$1mfd '],
    [raw`\b(1/\d\d?|\d{2,3}) (?:-|to) (?=\d/\d ?hp|\d{2,3} ?(?:uf|mfd))`, '$1-'],
    [raw`\b1\+(?= ?p)`, '1.5'],
    // 1-1/8; 3/8"; 50'
    [raw`([^\w./])([1-9])(?: +|-)(\d\d?/(?:[2348]|16|32|64))(?!\d)`, '$1$2_$3'],
    [raw`(\d)(?:"|'')`, '$1in '],
    [raw`(\d)'`, '$1ft '],
    // 3/8x1/2 is two sizes; 16 x 25 x 1 is one.
    [raw`(\d|in )x(?=\d|$)`, '$1 x '],
    [raw`([^\w./])(\d\d)(?:in)? +x +(\d\d)(?:in)?\b`, '$1$2*$3'],
    [raw`(\*\d\d) +x +(\d\d?)(?:in)?\b`, '$1*$2'],
    // 440V; 2-pole; HP 1/4. A long number such as 66795T is a part number, unless it is round like 36000btu.
    [raw`\b(\d{1,4}|\d+00)[ -]?(?=(?:${UNIT})\b)`, '$1#'],
    [raw`([ (])(${LEADING_UNIT})\.?\)?:? ?(\d+(?:[./_-]\d+)*)(?![\w#+]|[./-]\d)`, '$1$3#$2'],
  ] satisfies [string, string][]
).map(([pattern, replacement]) => ({ pattern: new RegExp(pattern, 'g'), replacement }));

/** Gives each measurement in the lower-case `text` one spelling: `1-1/8"` becomes `1_1/8#in`. */
export function markMeasurements(text: string): string {
  if (!/\d/.test(text)) return text;
  return REWRITES.reduce((line, { pattern, replacement }) => line.replace(pattern, replacement), ` ${text}`);
}

/** Returns the unit of a lower-case `spelling`: `inch` for `in`. */
export function getUnit(spelling: string): string | undefined {
  return UNIT_BY_SPELLING.get(spelling);
}

export function isUnitWord(word: string): boolean {
  return UNIT_BY_SPELLING.has(word.toLowerCase());
}

/** Returns `3/8` as one decimal value, but `370/440` as two. */
function listValues(piece: string): string[] {
  if (!/[./]/.test(piece)) return [piece];
  const [, whole = 0, numerator = 0, denominator = 0] =
    /^(?:(\d)_)?(\d+)\/([1-9]\d*)$/.exec(piece)?.map((digits) => Number(digits ?? 0)) ?? [];
  const formatDecimal = (value: number): string[] => [String(Number(value.toFixed(3)))];
  if (numerator === 1 || (numerator < denominator && [3, 4, 8, 16, 32, 64].includes(denominator))) {
    return formatDecimal(whole + numerator / denominator);
  }
  return /^\d{1,9}\.\d+$/.test(piece) ? formatDecimal(Number(piece)) : piece.split('/');
}

/** Returns one term for each value of a marked number: `208-230#v` gives `208#volt` and `230#volt`. */
export function listNumberTerms(token: string): string[] {
  const [number = '', spelling = ''] = token.split('#');
  const unit = UNIT_BY_SPELLING.get(spelling);
  return number
    .split('-')
    .flatMap((piece) => listValues(piece).map((value) => (unit ? `${value}#${unit}` : value)));
}

/** Returns what `term` measures: `volt` for `440#volt`, `inch` for a bare fraction, null for a word or a count. */
export function getQuantityName(term: string): string | null {
  if (!/\d/.test(term)) return null;
  if (term.includes('*')) return 'size';
  if (/^r\d{2,4}[a-z]{0,2}$/.test(term)) return 'refrigerant';
  return term.split('#')[1] ?? (/^\d\.(125|25|375|625|75|875)$|^0\.5$/.test(term) ? 'inch' : null);
}

/** `45+5#mfd` has the parts `45`, `5` and `mfd`. */
export function listTermParts(term: string): string[] {
  return term.split(/[+*#]/);
}

/** Returns the numbers in `tokens`: 45, 5 and 440 for `45+5#mfd` and `440#volt`. */
export function listTokenValues(tokens: readonly string[]): number[] {
  return tokens.flatMap(listTermParts).flatMap((part) => (/^\d+(\.\d+)?$/.test(part) ? Number(part) : []));
}
