import type { Substitution } from '../../schemas/search';

/** How an offered part's ratings compare with the required ones. */
export type RatingFit =
  /** It has every required rating. */
  | { fit: 'same' }
  /** It differs in a way that the trade accepts. */
  | { fit: 'substitute'; substitution: Substitution }
  /** It contradicts nothing, but the catalog does not state one of the required ratings. */
  | { fit: 'unconfirmed' }
  | { fit: 'violation' };

/** True when the rating is not required or is met, false when it is contradicted, undefined when it is not stated. */
export function checkRating<Value>(
  required: Value | undefined,
  offered: Value | undefined,
  isMet: (required: Value, offered: Value) => boolean = Object.is,
): boolean | undefined {
  if (required === undefined) return true;
  return offered === undefined ? undefined : isMet(required, offered);
}

export function isNoLower(required: number, offered: number): boolean {
  return offered >= required;
}

/** Returns the fit that the results of `checkRating` lead to, or undefined when all of them are true. */
export function findFailedFit(...results: (boolean | undefined)[]): RatingFit | undefined {
  if (results.includes(false)) return { fit: 'violation' };
  return results.includes(undefined) ? { fit: 'unconfirmed' } : undefined;
}
