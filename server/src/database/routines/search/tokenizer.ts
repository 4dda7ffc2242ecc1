import pg from 'pg';

const { raw } = String;

type Rewrite = [pattern: string, replacement: string];

/** Spellings by canonical unit name. */
const UNIT_SPELLINGS: Record<string, string> = {
  amp: 'a amp amps ampere amperes amperage',
  blade: 'blade blades',
  btu: 'btu btus btuh',
  cfm: 'cfm',
  cool: 'cool',
  degree: 'f deg degree degrees',
  foot: 'ft foot feet',
  gallon: 'gal gallon gallons',
  hp: 'hp horsepower',
  inch: 'in inch inches',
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
  speed: 'spd speed speeds',
  stage: 'stg stage stages',
  ton: 't ton tons',
  va: 'va',
  volt: 'v vac vdc volt volts voltage',
  watt: 'w watt watts',
};
const UNIT_BY_SPELLING = Object.fromEntries(
  Object.entries(UNIT_SPELLINGS).flatMap(([unit, spellings]) =>
    spellings.split(' ').map((spelling) => [spelling, unit]),
  ),
);

const UNIT = Object.keys(UNIT_BY_SPELLING).join('|');
/** Units that catalogs also write before the number: `HP 1/4`, `Length (In.) 20`. */
const LEADING_UNIT = raw`amps|amperage|btuh?|cfm|hp|horsepower|mfd|phase|poles|rpm|tons|volts|voltage|(?:amp|ft|gal|in|lbs?|mm|oz|psig?|vac|watts)(?=\.?\))`;
const REFRIGERANT_NUMBER = '134a|4(?:0[1-9]|10|[1-5][1-9])[a-d]|50[78][ab]|513a|1234(?:yf|ze)';
const SUPPLY_VOLTAGE = '115|120|200|208|220|230|240|265|277|380|400|460|480|575';
const COMPRESSOR_MFD = raw`\m(15|[2-9][05]|100)(?:\.0)? ?(?:uf|mfd)?`;
const FAN_MFD = raw`([3-6]|7\.5|10|12\.5|15)(?:\.0)?`;

const SYMBOL_REPLACEMENTS = {
  µ: 'u', // The micro sign.
  μ: 'u', // The Greek letter.
  '¼': ' 1/4',
  '½': ' 1/2',
  '¾': ' 3/4',
  '⅓': ' 1/3',
  '⅛': ' 1/8',
  '⅜': ' 3/8',
  '⅝': ' 5/8',
  '⅞': ' 7/8',
  '×': 'x',
  '°': '',
  '–': '-',
  '“': '"',
  '”': '"',
  '″': '"',
  '’': "'",
  '\u00a0': ' ',
};

// The rewrites run in order on lower-case text. They mark a unit with `#`, a dual rating with `+`, dimensions
// with `*` and a mixed number with `_`.
const NUMBER_REWRITES: Rewrite[] = [
  // merv8; 36,000; 36k; .5
  [raw`([a-z]{4})(\d)`, raw`\1 \2`],
  [raw`(\d),(\d00)(?!\d)`, raw`\1\2`],
  [raw`\m(\d+)k(\M|btu)`, raw`\1000\2`],
  [raw`(^|[ (])\.(\d)`, raw`\10.\2`],
  // R-410A; 410a
  [raw`\mr(?:-?(\d+)| (\d{2,4}))(?:-([a-d])\M)?`, raw`r\1\2\3`],
  [raw`\m(?:${REFRIGERANT_NUMBER})\M`, raw`r\&`],
  // 208-230/1/60; 460/60/3
  [raw`\m(${SUPPLY_VOLTAGE})v?[-/](?:([56]0)[-/])?([13])(?:[-/]([56]0))?\M`, raw`\1v \3ph \2\4`],
  // 45-5 MFD; 45/5; 45uF + 5uF
  [raw`${COMPRESSOR_MFD} ?[x -] ?${FAN_MFD} ?(?:uf|mfd)\M`, raw`\1+\2`],
  [raw`${COMPRESSOR_MFD} ?[+/] ?${FAN_MFD}(?: ?(?:uf|mfd?))?\M`, raw`\1+\2mfd`],
  // 1-1/8; 3/8"; 50'
  [raw`(^|[^\w./])([1-9])[ -](\d\d?/(?:[2348]|16|32|64))(?!\d)`, raw`\1\2_\3`],
  [raw`(\d)(?:"|'')`, raw`\1in `],
  [raw`(\d)'`, raw`\1ft `],
  // 3/8x1/2 is two sizes; 16 x 25 x 1 is one.
  [raw`(\d|in )x(?=\d|$)`, raw`\1 x `],
  [raw`(^|[^\w./])(\d\d)(?:in)? +x +(\d\d)(?:in)?\M`, raw`\1\2*\3`],
  [raw`(\*\d\d) +x +(\d\d?)(?:in)?\M`, raw`\1*\2`],
  // 440V; 2-pole; HP 1/4. Capturing one of so many units is four times slower than looking ahead.
  [raw`\m(\d+)[ -]?(?=(?:${UNIT})\M)`, raw`\1#`],
  [raw`(^|[ (])(${LEADING_UNIT})\.?\)?:? ?(\d+(?:[./_-]\d+)*)(?![\w#+]|[./-]\d)`, raw`\1\3#\2`],
];

/** What follows these words no longer names the product: "Sensor for leak detector" is no leak detector. */
const BOUNDARY_WORDS = 'for with without w less fits includes';
const STOP_WORDS = 'a an and by i in need of on or the to x';

function quoteWords(words: string): string {
  return `'{${words.replaceAll(' ', ',')}}'`;
}

const symbolStatements = Object.entries(SYMBOL_REPLACEMENTS).map(
  (pair) => `line := replace(line, ${pair.map(pg.escapeLiteral).join(', ')});`,
);
const numberStatements = NUMBER_REWRITES.map(
  (rewrite) => `line := regexp_replace(line, ${rewrite.map(pg.escapeLiteral).join(', ')}, 'g');`,
);

// PostgreSQL keeps 32 compiled patterns per connection, and a search must stay well below that.
export const tokenizerSql = raw`
CREATE FUNCTION is_integer(term text) RETURNS boolean IMMUTABLE RETURN ltrim(term, '0123456789') = '';

-- Returns each value of a number or range in decimal: 1_1/8 gives 1.125, and 208-230/460 gives three values.
CREATE FUNCTION list_number_values(number text) RETURNS text[] LANGUAGE plpgsql IMMUTABLE STRICT AS $$
DECLARE
  piece text COLLATE "C";
  fraction numeric[];
  number_values text[] := '{}';
BEGIN
  IF is_integer(number) THEN RETURN ARRAY[number]; END IF;
  FOREACH piece IN ARRAY string_to_array(number, '-') LOOP
    fraction := regexp_match(piece, '^(?:(\d)_)?(\d+)/([1-9]\d*)$');
    IF fraction[2] = 1 OR (fraction[2] < fraction[3] AND fraction[3] IN (3, 4, 8, 16, 32, 64)) THEN
      piece := trim_scale(round(coalesce(fraction[1], 0) + fraction[2] / fraction[3], 3));
    ELSIF piece ~ '^\d+\.\d+$' THEN
      piece := trim_scale(round(piece::numeric, 3));
    END IF;
    number_values := number_values || string_to_array(piece, '/');
  END LOOP;
  RETURN number_values;
END $$;

-- The one tokenizer for products, synonyms and queries. It returns terms in order, and ',' where a phrase ends.
-- A term has only the characters a-z 0-9 . _ + * #, so it needs no escaping inside a tsvector or tsquery.
CREATE FUNCTION split_terms(input text) RETURNS text[] LANGUAGE plpgsql IMMUTABLE STRICT AS $$
DECLARE
  line text COLLATE "C" := replace(' ' || translate(lower(input COLLATE "C"), '#_*', '   '), ' a/c', ' ac');
  token text COLLATE "C";
  unit_suffix text;
  number_value text;
  terms text[] := '{}';
BEGIN
  IF line ~ '[^ -~]' THEN
    ${symbolStatements.join('\n')}
  END IF;
  IF line ~ '\d' THEN
    ${numberStatements.join('\n')}
  END IF;
  FOR token IN
    SELECT left((regexp_matches(line, '\d+(?:[./_+*-]\d+)*(?:#[a-z]+)?|[a-z0-9]+|[,;(]| - ', 'g'))[1], 60)
  LOOP
    IF token < '0' OR token = ';' OR token = ANY (${quoteWords(BOUNDARY_WORDS)}) THEN
      terms := terms || CASE token WHEN 'with' THEN ARRAY[',', token] ELSE ARRAY[','] END;
    ELSIF token < 'a' AND rtrim(split_part(token, '#', 1), '0123456789./_+*-') = '' THEN
      unit_suffix := '#' || (${pg.escapeLiteral(JSON.stringify(UNIT_BY_SPELLING))}::jsonb ->> split_part(token, '#', 2));
      FOREACH number_value IN ARRAY list_number_values(split_part(token, '#', 1)) LOOP
        terms := terms || concat(number_value, unit_suffix);
      END LOOP;
    ELSIF token <> ALL (${quoteWords(STOP_WORDS)}) THEN
      terms := terms || CASE
        WHEN token NOT LIKE '___%s' OR token ~ '(ss|us|is|\d.*)$' THEN token
        WHEN token LIKE '__%ies' THEN left(token, -3) || 'y'
        WHEN token LIKE ANY ('{%ches,%shes,%sses,%xes}') THEN left(token, -2)
        ELSE left(token, -1)
      END;
    END IF;
  END LOOP;
  RETURN terms;
END $$;

-- The terms that a query or synonym requires. "with" is indexed only so that "wit" matches while it is typed.
CREATE FUNCTION split_phrase(input text) RETURNS text[] IMMUTABLE
  RETURN array_remove(array_remove(split_terms(input), ','), 'with');

-- 45+5#mfd has the parts 45, 5 and mfd.
CREATE FUNCTION list_term_parts(term text) RETURNS text[] IMMUTABLE
  RETURN string_to_array(translate(term, '+*', '##'), '#');

-- Returns tsquery text that combines terms with an operator, or null when there are none.
CREATE FUNCTION join_terms(terms text[], operator text) RETURNS text STABLE
  RETURN '(' || nullif(array_to_string(terms, operator), '') || ')';
`;
