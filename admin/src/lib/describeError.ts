import { formatDistanceStrict } from 'date-fns';
import { ApiError } from './api';

/** An error whose message is written for the manager. */
export class InputError extends Error {}

const MESSAGES_BY_CODE: Record<string, string> = {
  invalid_code: 'That code is wrong or has expired. Check it, or send a new one.',
  mail_unavailable: 'The email could not be sent. Try again in a few minutes.',
  manager_required: 'You are no longer a manager.',
  not_found: 'This no longer exists.',
  unauthenticated: 'You were signed out before this finished. Try again.',
  version_conflict: 'Someone else, or an import, changed this a moment ago. Check it and try again.',
};

export function describeError(error: unknown): string {
  if (error instanceof InputError) return error.message;
  if (!(error instanceof ApiError)) return 'Something went wrong. Reload the page and try again.';
  const { status, problem } = error;
  const message = problem && MESSAGES_BY_CODE[problem.code];
  if (message) return message;
  if (status === undefined) return 'The server did not answer. Check your connection and try again.';
  if (status === 429) {
    const delayMs = Number(problem?.retryAfterSeconds ?? 60) * 1000;
    return `Too many tries. Wait ${formatDistanceStrict(delayMs, 0, { roundingMethod: 'ceil' })}.`;
  }
  if (problem && status < 500) return problem.detail;
  if (status === 413) return 'The proxy in front of the server refused a file of this size.';
  return 'The server had a problem. Try again in a moment.';
}
