import { type ReviewedModel, reviewedModelSchema } from '@coilside/domain/admin';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useApiList } from '../../lib/queries';

export function useReviewedModels(): UseInfiniteQueryResult<ReviewedModel[]> {
  return useApiList('/admin/match-review/models', reviewedModelSchema);
}
