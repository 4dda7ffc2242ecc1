import { decodeExactModel, normalizePartNumber, parseScannedCode, type ScanResult } from '@coilside/domain';
import type { ServerContext } from '../context';
import { findListedCompressorModel, findProductByCode } from '../models/productLookup';
import { findNumberMatches } from '../search/findMatches';
import { completeResults, createListScope } from './search/results';
import type { Viewer } from './viewer';

const MAX_SUGGESTION_COUNT = 5;

/** Resolves `code` to a catalog product, else to a compressor model, else to a serial. Only an exact number resolves. */
export async function resolveScannedCode(
  { database }: ServerContext,
  viewer: Viewer | null,
  code: string,
): Promise<ScanResult> {
  const { gtin, partNumbers, model, serial } = parseScannedCode(code);
  // An unlabelled code is read both ways; once it is known as a number, it is no serial.
  const unitSerial = partNumbers.map(normalizePartNumber).some((key) => key === serial) ? null : serial;
  // A scanner makes no typos, so a number that decodes only after a repair is not a compressor model.
  const decodedModel = partNumbers.map(decodeExactModel).find(Boolean);
  const row = await findProductByCode(database, viewer, gtin, partNumbers);
  // Another compressor's model that is listed as an alias must pass the cross-reference's checks.
  if (row && !(decodedModel && row.matchedNumber && row.matchedNumber.type !== 'manufacturer')) {
    const { matchedNumber, ...product } = row;
    return { kind: 'product', product, matchedNumber: matchedNumber ?? undefined, serial: unitSerial };
  }
  // This also brings the index up to date for findListedCompressorModel.
  const matches = decodedModel ? [] : await findNumberMatches(database, partNumbers, MAX_SUGGESTION_COUNT);
  const compressorModel = decodedModel?.model ?? (await findListedCompressorModel(database, partNumbers));
  if (compressorModel) return { kind: 'compressor_model', model: compressorModel, serial: unitSerial };
  const scope = createListScope(database, viewer, {});
  const suggestions = await completeResults(scope, matches);
  if (serial) return { kind: 'serial', serial, model, suggestions };
  return { kind: 'unrecognized', searchText: partNumbers[0] ?? gtin ?? '', suggestions };
}
