import type { OrderLine, ProductSummary, SubstituteQuote } from '@coilside/domain';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { findReplacements } from '../crossReference';

type SubstituteFit = Pick<SubstituteQuote, 'fit' | 'exclusionReasons'>;

function createExclusion(...exclusionReasons: string[]): SubstituteFit {
  return { fit: null, exclusionReasons };
}

/** Grades a compressor against the old one that `line` was chosen for, or else against the line's own model. */
export async function checkSubstituteFit(
  database: Database,
  line: OrderLine,
  product: ProductSummary,
): Promise<SubstituteFit> {
  if (product.id === line.productId) return createExclusion('This is the part that was ordered');
  if (line.compressorModel === null) {
    return product.kind === 'compressor'
      ? createExclusion('A compressor can only replace a compressor')
      : { fit: null, exclusionReasons: [] };
  }
  if (product.kind !== 'compressor') return createExclusion('Only a compressor can replace a compressor');
  const query = line.lookup ?? { model: line.compressorModel };
  const result = await findReplacements({ database } as ServerContext, { viewer: null, query });
  const match = result.matches.find(({ productId }) => productId === product.id);
  if (!match) return createExclusion('The cross-reference does not list it as a replacement');
  return {
    fit: { compatibility: match.compatibility, changeSummary: match.changeSummary },
    exclusionReasons: [],
  };
}
