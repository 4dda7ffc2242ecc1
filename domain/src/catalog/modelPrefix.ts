import { range } from 'es-toolkit';

/** A shorter prefix would match unrelated product lines. */
const MIN_MODEL_PREFIX_LENGTH = 4;
const MAX_MODEL_PREFIX_LENGTH = 60;

/** Returns `key` and those of its prefixes that could be a model number without a revision suffix. */
export function listModelKeyPrefixes(key: string): string[] {
  const lengths = range(MIN_MODEL_PREFIX_LENGTH, Math.min(key.length, MAX_MODEL_PREFIX_LENGTH));
  return [key, ...lengths.map((length) => key.slice(0, length))];
}
