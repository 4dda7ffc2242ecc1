import { foldLookalikes } from '../catalog/lookalikes';
import { normalizePartNumber } from '../catalog/partNumber';
import { decodeExactModel } from '../compressor/parser';
import type { ProductSummary } from '../schemas';

/**
 * Returns true if the warranty record is for another model than the one entered. Separators, lookalike characters
 * and a revision suffix are no difference: `nac-14o36a` agrees with `NAC14036A01`, and so does an empty model.
 */
export function isOtherUnitModel(enteredModel: string, recordModel: string): boolean {
  const enteredKey = foldLookalikes(normalizePartNumber(enteredModel));
  const recordKey = foldLookalikes(normalizePartNumber(recordModel));
  return !enteredKey.startsWith(recordKey) && !recordKey.startsWith(enteredKey);
}

function getCompressorKey(text: string): string {
  return decodeExactModel(text)?.modelKey ?? normalizePartNumber(text);
}

/**
 * Returns the one of a unit's `compressors` that `plateText` names. `ZP31K5E-PFV` names `ZP31K5E-PFV-830`;
 * `ZP31K5E`, which lacks the electrical code, does not.
 */
export function findNamedCompressor<Compressor extends Pick<ProductSummary, 'partNo' | 'compressorModel'>>(
  compressors: readonly Compressor[],
  plateText: string,
): Compressor | undefined {
  const plateKey = getCompressorKey(plateText);
  return compressors.find(({ partNo, compressorModel }) =>
    [partNo, compressorModel ?? partNo].map(getCompressorKey).includes(plateKey),
  );
}
