import { maxBy } from 'es-toolkit';
import { parseScannedCode } from '../catalog/scannedCode';
import { decodeExactModel } from '../compressor/parser';
import { crossRefQuerySchema } from '../schemas/crossrefQuery';
import type { NameplateField } from '../schemas/nameplate';
import { MAX_MODEL_NUMBER_LENGTH } from '../schemas/warranty';
import { normalizeSerial } from '../warranty/serial';
import { MODEL_LABEL, SERIAL_LABEL } from './labels';
import { createRectangle } from './quad';
import { findRatings } from './ratings';

/** Returns the text between `label` and `otherLabel`, or all that precedes `otherLabel` when `label` is absent. */
function extractValue(text: string, label: RegExp, otherLabel: RegExp): string {
  const pieces = (text.split(label).at(-1) ?? '').split(otherLabel);
  return pieces.find((piece) => /\d/.test(piece))?.trim() ?? '';
}

/** Returns what each field would hold if the user assigned it the recognized line or barcode `text`. */
export function readLineValues(text: string): Partial<Record<NameplateField, string>> {
  const line = { text: text.toUpperCase(), characters: [], corners: createRectangle(0, 0, 1, 1) };
  const ratings = findRatings([line]);
  const code = parseScannedCode(text);
  const modelText = (code.model ?? extractValue(line.text, MODEL_LABEL, SERIAL_LABEL)).toUpperCase();
  const decodedWord = maxBy(
    [modelText, ...modelText.split(' ')].filter(decodeExactModel),
    ({ length }) => length,
  );
  // The value of a table stands alone in its line, without the label or unit that `findRatings` needs.
  const readRating = (field: keyof typeof ratings): string | undefined =>
    (
      ratings[field]?.value ??
      crossRefQuerySchema.shape[field].safeParse(line.text.replace(/(?<=\d) ?A$/, '')).data
    )?.toString();
  return {
    model: (decodedWord ?? modelText).slice(0, MAX_MODEL_NUMBER_LENGTH) || undefined,
    serial: normalizeSerial(extractValue(line.text, SERIAL_LABEL, MODEL_LABEL)) ?? code.serial ?? undefined,
    voltage: readRating('voltage'),
    phase: readRating('phase'),
    refrigerant:
      ratings.refrigerant?.value ?? findRatings([{ ...line, text: `R-${line.text}` }]).refrigerant?.value,
    lra: readRating('lra'),
  };
}
