import { hash } from 'node:crypto';
import { ApiError } from '../../ApiError';

/**
 * Adds a `version` that is a hash of `values`, the editable values of a record. So any writer, such as an import,
 * changes the version without knowing of it.
 */
export function addVersion<Values extends object>(values: Values): Values & { version: string } {
  return { ...values, version: hash('sha256', JSON.stringify(values), 'base64url') };
}

/** Throws a 409 that carries `current` unless it has `version`. Read `current` FOR UPDATE, in the write's transaction. */
export function assertVersion<Version>(current: { version: Version }, version: Version): void {
  if (current.version === version) return;
  throw new ApiError(409, 'version_conflict', `version must be ${current.version}, received ${version}`, {
    current,
  });
}
