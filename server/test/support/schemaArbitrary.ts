import fc from 'fast-check';

/** Text with a meaning in SQL, text search, LIKE, arrays, JSON, markup, headers, paths or spreadsheets. */
export const SPECIAL_TEXTS = [
  `O'Neil "Jr"`,
  "'; SELECT 1 --",
  '100% _ \\',
  'a & !b | (c:*',
  '{a,"b"} NULL $1',
  '🔧 µF ½ İß',
  '<script>x</script>',
  'a\r\nBcc: b@c.de',
  '=1+1',
  '../%2e%2e',
  '__proto__',
  'constructor',
  '1/0 1e999 0-0/0',
];

export const UNSTORABLE_TEXTS = ['a\0b', 'a\ud800b'];

const TRADE_WORDS = [
  'ZP31',
  'K5E',
  'PFV',
  'NAC',
  '45/5',
  '3/8"',
  '1-1/8',
  '440V',
  'uf',
  'cap',
  '9'.repeat(22),
  ' ',
  '-',
  '.',
];

function buildTextArbitrary({ pattern, minLength, maxLength = 30 }) {
  if (pattern) return pattern.includes('(?') ? fc.string() : fc.stringMatching(new RegExp(pattern));
  const textArbitrary = fc.oneof(
    fc.constantFrom(...SPECIAL_TEXTS),
    fc.string({ unit: fc.constantFrom(...SPECIAL_TEXTS, ...TRADE_WORDS) }),
    fc.string({ minLength, maxLength, size: 'max' }),
    fc.string({ unit: 'binary', minLength, maxLength }),
  );
  return textArbitrary.map((text) => text.slice(0, maxLength));
}

function buildTypeArbitrary(schema, knownValues) {
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  const alternatives = Array.isArray(schema.type)
    ? schema.type.map((type) => ({ ...schema, type }))
    : schema.anyOf;
  if (alternatives)
    return fc.oneof(...alternatives.map((option) => buildSchemaArbitrary(option, knownValues)));
  const { minimum: min = Number.MIN_SAFE_INTEGER, maximum: max = Number.MAX_SAFE_INTEGER } = schema;
  switch (schema.type) {
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'integer':
      return fc.integer({ min, max });
    case 'number':
      return fc.double({ min: schema.exclusiveMinimum ?? min, max, noNaN: true });
    case 'string':
      return buildTextArbitrary(schema);
    case 'array':
      return fc.array(buildSchemaArbitrary(schema.items, knownValues), { maxLength: 2 });
    case 'object': {
      if (schema.propertyNames) {
        const [keys, values] = [schema.propertyNames, schema.additionalProperties].map((part) =>
          buildSchemaArbitrary(part, knownValues),
        );
        return fc.dictionary(keys, values, { maxKeys: 3 });
      }
      const entries = Object.entries(schema.properties).map(([name, property]) => [
        name,
        buildSchemaArbitrary(property, knownValues, name),
      ]);
      return fc.record(Object.fromEntries(entries), {
        requiredKeys: schema.required ?? [],
        noNullPrototype: true,
      });
    }
    default:
      throw new Error(`Unsupported JSON Schema: ${JSON.stringify(schema)}`);
  }
}

/** Generates values of a JSON Schema. A property that `knownValues` lists mostly takes one of those values. */
export function buildSchemaArbitrary(schema, knownValues, name = undefined) {
  const arbitrary = buildTypeArbitrary(schema, knownValues);
  if (!knownValues[name]) return arbitrary;
  return fc.oneof({ arbitrary: fc.constantFrom(...knownValues[name]), weight: 4 }, { arbitrary, weight: 1 });
}

const brokenValueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(...SPECIAL_TEXTS, ...UNSTORABLE_TEXTS),
  fc.constantFrom(undefined, null, '', ' ', -1, 0.5, 2 ** 31, 1e21, '9'.repeat(19), 'x'.repeat(3000), [
    '1',
    '2',
  ]),
);

/** Replaces one property of each generated object with a value of another type, size or alphabet. */
export function buildBrokenArbitrary(schema, knownValues) {
  if (schema.anyOf)
    return fc.oneof(...schema.anyOf.map((option) => buildBrokenArbitrary(option, knownValues)));
  return fc
    .tuple(
      buildSchemaArbitrary(schema, knownValues),
      fc.constantFrom(...Object.keys(schema.properties)),
      brokenValueArbitrary,
    )
    .map(([object, name, value]) => ({ ...object, [name]: value }));
}
