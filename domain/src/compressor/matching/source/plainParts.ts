import type { ProductSummary } from '../../../schemas';
import type { DecodedModel } from '../../decodedModel';
import { decodeExactModel, parseCompressorModel } from '../../parser';
import { buildCompressorProfile, type CompressorProfile } from '../attributes/profile';
import { type ProductSpecs, readSpec } from '../attributes/specs';

export type PlainPart = Pick<ProductSummary, 'kind' | 'partNo' | 'brand' | 'description' | 'category'> & {
  specs: ProductSpecs;
};

function decodePlainPart(part: PlainPart): DecodedModel | null {
  const decoded = decodeExactModel(part.partNo);
  if (part.kind !== 'compressor' && part.category !== 'compressor') {
    // A short part number can fit a pattern by chance, and a condensing unit is named after its compressor.
    return decoded?.supplies.length && !/condensing unit/i.test(part.description) ? decoded : null;
  }
  if (decoded) return decoded;
  const parsed = parseCompressorModel(readSpec(part.specs, 'Compressor model', 'Model') || part.description);
  return parsed.status === 'decoded' ? parsed.decoded : null;
}

/** Returns the profile of a product that has no compressor row, or null when it names no compressor model. */
export function buildPlainPartProfile(part: PlainPart): CompressorProfile | null {
  const decoded = decodePlainPart(part);
  return decoded && buildCompressorProfile({ model: decoded.model, brand: part.brand }, decoded);
}
