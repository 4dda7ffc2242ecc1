import type { ScanResult } from '@coilside/domain';
import { classifyText, findSerialBeside } from '@coilside/domain/lookup';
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
  const classification = classifyText(code, 'scanned');
  const { gtins, partNumbers, compressor, serial, searchText } = classification;
  const row = await findProductByCode(database, viewer, gtins, partNumbers);
  // Another compressor's model that is listed as an alias must pass the cross-reference's checks.
  if (row && !(compressor && row.matchedNumber && row.matchedNumber.type !== 'manufacturer')) {
    const { matchedNumber, ...product } = row;
    return {
      kind: 'product',
      product,
      matchedNumber: matchedNumber ?? undefined,
      serial: findSerialBeside(classification, matchedNumber?.number ?? product.partNo),
    };
  }
  // This also brings the index up to date for findListedCompressorModel.
  const matches = compressor ? [] : await findNumberMatches(database, partNumbers, MAX_SUGGESTION_COUNT);
  const model = compressor?.model ?? (await findListedCompressorModel(database, partNumbers));
  if (model)
    return {
      kind: 'compressor_model',
      model,
      serial: findSerialBeside(classification, compressor?.text ?? model),
    };
  const suggestions = await completeResults(createListScope(database, viewer, {}), matches);
  // Without a label, a barcode number or a number close to a product's is more likely a product than a serial.
  const isLikelyProduct = gtins.length > 0 || suggestions.length > 0;
  if (serial && (serial.isLabelled || serial.model || !isLikelyProduct)) {
    const { isLabelled, model: unitModel = null, ...serials } = serial;
    return { kind: 'serial', ...serials, model: unitModel, suggestions };
  }
  return { kind: 'unrecognized', searchText, suggestions };
}
