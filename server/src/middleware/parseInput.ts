import type { z } from 'zod';
import { ApiError } from '../ApiError';

const MAX_REPORTED_ISSUE_COUNT = 10;
const MAX_REPORTED_VALUE_LENGTH = 60;

function describeIssue({ message, input }: z.core.$ZodIssue): string {
  if (input === undefined || typeof input === 'object') return message;
  return `${message} (received ${JSON.stringify(input).slice(0, MAX_REPORTED_VALUE_LENGTH)})`;
}

/** Validates one part of a request, and throws a 400 that names each bad field and its value. */
export function parseInput(
  schema: z.ZodType,
  input: unknown,
  location: 'query' | 'headers' | 'body',
): unknown {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  const errors = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => ({ path: issue.path.join('.') || location, message: describeIssue(issue) }));
  const detail = errors.map(({ path, message }) => `${path}: ${message}`).join('; ');
  throw new ApiError(400, 'invalid_request', detail, { errors });
}
