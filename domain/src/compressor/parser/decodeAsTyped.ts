import { sumBy } from 'es-toolkit';
import type { DecodedModel } from '../decodedModel';
import { UNCONFIRMED_REFRIGERANT, UNLISTED_CODE } from '../nomenclature/fields';
import { buildModel } from './buildModel';
import { isBrandNamed, type ReadContext } from './readContext';
import type { Repair } from './repairs';
import { listPath, type FieldValue, type Match } from './search';
import type { Phrase } from './tokenize';

/** With an unknown family, this many valid characters identify the brand: the `50KQETFD` of `ZFJ50KQE-TFD`. */
const MIN_BRAND_EVIDENCE_LENGTH = 8;

/** Returns the fields of `match` with the typed text restored. A field that the repair changed states no facts. */
function listTypedValues(match: Match, phrase: Phrase, startIndex: number): FieldValue[] {
  return listPath(match).map((value) => {
    const { field, previous, endIndex } = value;
    const text = phrase.text.slice(previous?.endIndex ?? startIndex, endIndex);
    if (text === value.text) return value;
    const code = {
      ...UNLISTED_CODE,
      ...(field.role === 'frame' && UNCONFIRMED_REFRIGERANT),
      ...(previous === null && { modulation: null }),
    };
    return { field, text, code };
  });
}

/** An unknown letter after the family extends its name: `ZFJ50K` is no ZF of the size `J50K`. */
function hasListedFamily([family, nextValue]: FieldValue[]): boolean {
  return !family?.code.isUnlisted && !(nextValue?.code.isUnlisted && /^[A-Z]/.test(nextValue.text));
}

function countListedCharacters(values: FieldValue[]): number {
  return sumBy(values, ({ code, text }) => (code.isUnlisted ? 0 : text.length));
}

/**
 * Decodes the fields that are valid as typed; `repairs` only locate the one that is not. `ZP540K5E-TFD` gives a
 * 460 V Copeland ZP of unknown capacity. Returns null when the valid fields do not identify the brand.
 */
export function decodeAsTyped(
  repairs: Repair[],
  phrase: Phrase,
  startIndex: number,
  context: ReadContext,
): DecodedModel | null {
  const readings = repairs.map(({ match }) => ({
    match,
    values: listTypedValues(match, phrase, startIndex),
  }));
  const reading =
    readings.find(({ values }) => hasListedFamily(values)) ??
    readings.find(
      ({ match, values }) =>
        values[0]?.code.isUnlisted &&
        (isBrandNamed(match, context) || countListedCharacters(values) >= MIN_BRAND_EVIDENCE_LENGTH),
    );
  if (!reading) return null;
  return buildModel(
    reading.match.position.format,
    reading.values.filter(({ text }) => text !== ''),
  );
}
