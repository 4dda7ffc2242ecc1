import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { decodeExactModel, describePartialModel, parseCompressorModel } from '.';
import { getModelFormats } from '../nomenclature';
import { ALPHANUMERIC } from '../nomenclature/shapes';
import { buildModel } from './buildModel';

const PARAMETERS = { seed: 410, numRuns: 2_000 };
const CONFUSIONS = { O: '0', 0: 'O', S: '5', 5: 'S', G: '6', 6: 'G', I: '1', 1: 'I', B: '8', 8: 'B' };

function createValueArbitrary(field) {
  const texts = field
    .listShapes()
    .map((shape) =>
      fc
        .tuple(...shape.map((characters) => fc.constantFrom(...characters)))
        .map((characters) => characters.join('')),
    );
  const value = fc
    .oneof(...texts)
    .map((text) => ({ field, text, code: field.decodeText(text) }))
    .filter(({ code }) => code !== null && !code.isTerminal && !code.followedBy);
  return field.presence === 'required' ? value : fc.option(value, { freq: 3 });
}

const modelArbitrary = fc.oneof(
  ...getModelFormats()
    .filter((format) => !format.requiresBrandName)
    .map((format) =>
      fc
        .tuple(...format.fields.filter((field) => !field.isAnnotation).map(createValueArbitrary))
        .map((values) => buildModel(format, values.filter(Boolean))),
    ),
);

const corruptionArbitrary = fc.constantFrom(
  (head, tail) => head + tail.slice(1),
  (head, tail) => head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
  (head, tail, character) => head + character + tail,
  (head, tail, character) => head + character + tail.slice(1),
);

/** A result without a question may leave a fact unknown, and may not state another one. */
function expectNoSilentChange(input, original) {
  const { decoded } = parseCompressorModel(input);
  if (!decoded) return;
  expect([[], original.supplies], input).toContainEqual(decoded.supplies);
  expect([[], original.refrigerants], input).toContainEqual(decoded.refrigerants);
  expect([null, original.nominalRating], input).toContainEqual(decoded.nominalRating);
}

describe('parser properties', { timeout: 60_000 }, () => {
  it('never throws', () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string(),
      modelArbitrary.map(({ model }) => model),
    );
    fc.assert(
      fc.property(fc.array(fragment, { maxLength: 4 }), (fragments) => {
        expect(() => parseCompressorModel(fragments.join(''))).not.toThrow();
        expect(() => describePartialModel(fragments.join(' '))).not.toThrow();
      }),
      PARAMETERS,
    );
  });

  it('decodes every valid code to itself without a repair', () => {
    fc.assert(
      fc.property(modelArbitrary, fc.constantFrom('-', '', ' ', '\u2013'), (decoded, separator) => {
        // The words `THE` and `4EA` (four each) are never read as codes, so the voltage is then asked for.
        fc.pre(!/-(THE|\dEA)\b/.test(decoded.model));
        const input = decoded.model.replaceAll('-', separator).toLowerCase();
        expect(decodeExactModel(input)).toEqual(decoded);
        expect(parseCompressorModel(`model ${input} 60 Hz`)).toEqual({ status: 'decoded', decoded });
      }),
      PARAMETERS,
    );
  });

  it('never changes supply, refrigerant or capacity silently after one edit that is not a valid code', () => {
    fc.assert(
      fc.property(
        modelArbitrary,
        corruptionArbitrary,
        fc.nat(),
        fc.constantFrom(...ALPHANUMERIC),
        (original, corrupt, offset, character) => {
          const index = offset % original.model.length;
          const input = corrupt(original.model.slice(0, index), original.model.slice(index), character);
          fc.pre(decodeExactModel(input) === null);
          expectNoSilentChange(input, original);
        },
      ),
      PARAMETERS,
    );
  });

  it('never changes supply, refrigerant or capacity silently after any number of lookalikes', () => {
    fc.assert(
      fc.property(
        modelArbitrary,
        fc.array(fc.boolean(), { minLength: 20, maxLength: 20 }),
        (original, mask) => {
          const input = original.model.replace(
            /./g,
            (character, index) => (mask[index] && CONFUSIONS[character]) || character,
          );
          expectNoSilentChange(input, original);
        },
      ),
      PARAMETERS,
    );
  });
});
