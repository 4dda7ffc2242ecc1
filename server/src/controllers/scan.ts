import { decodeExactModel, normalizePartNumber, parseScannedCode, type ScanResult } from '@coilside/domain';
import type { ServerContext } from '../context';
import { findListedCompressorModel, findProductByCode } from '../models/productLookup';
import type { Viewer } from './viewer';

/** Resolves `code` to a catalog product, else to a compressor model, else to a serial. */
export async function resolveScannedCode(
  { database }: ServerContext,
  viewer: Viewer | null,
  code: string,
): Promise<ScanResult> {
  const { gtin, partNumbers, model, serial } = parseScannedCode(code);
  // An unlabelled code is read both ways; once it is known as a number, it is no serial.
  const unitSerial = partNumbers.map(normalizePartNumber).some((key) => key === serial) ? null : serial;
  const product = await findProductByCode(database, viewer, gtin, partNumbers);
  if (product) return { kind: 'product', product, serial: unitSerial };
  // A scanner makes no typos, so a number that decodes only after a repair is not a compressor model.
  const decodedModel = partNumbers.map(decodeExactModel).find(Boolean);
  const compressorModel = decodedModel?.model ?? (await findListedCompressorModel(database, partNumbers));
  if (compressorModel) return { kind: 'compressor_model', model: compressorModel, serial: unitSerial };
  if (serial) return { kind: 'serial', serial, model };
  return { kind: 'unrecognized', searchText: partNumbers[0] ?? gtin ?? '' };
}
