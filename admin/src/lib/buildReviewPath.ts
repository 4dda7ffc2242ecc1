import type { CountedModel } from '@coilside/domain/admin';

/** Returns the URL of the page that reviews the matches of `model`. */
export function buildReviewPath({
  model,
  answers,
}: Pick<CountedModel, 'model'> & Partial<CountedModel>): string {
  return `/cross-reference/review?${new URLSearchParams({ model, ...answers })}`;
}
