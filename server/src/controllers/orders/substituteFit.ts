import type { OrderLine, ProductSummary, SubstituteQuote } from '@coilside/domain';
import type { Database } from '../../database/connection';
import { gradeReplacement } from '../crossReference';

type SubstituteFit = Pick<SubstituteQuote, 'fit' | 'exclusionReasons'>;

function createExclusion(...exclusionReasons: string[]): SubstituteFit {
  return { fit: null, exclusionReasons };
}

/** Grades a compressor against the old one that `line` was chosen for, or else against the ordered one. */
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
  const query = line.lookup ?? { model: line.partNo };
  const { compatibility, changeSummary, exclusions } = await gradeReplacement(database, query, product.id);
  return compatibility
    ? { fit: { compatibility, changeSummary }, exclusionReasons: [] }
    : createExclusion(...exclusions.map(({ reason }) => reason));
}
