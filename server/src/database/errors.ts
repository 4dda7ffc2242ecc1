import pg from 'pg';

/** PostgreSQL is unreachable, restarting, overloaded or too slow. The same request may succeed later. */
export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    // A refused connection to a host with several addresses is an AggregateError with an empty message.
    const { message, code } = cause as NodeJS.ErrnoException;
    super(message || code, { cause });
  }
}

/** Connection, resource and operator errors, a read-only standby, and an idle transaction's timeout. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57|25006|25P03)/;

/** Classifies the rejection of a query. pg reports a lost connection or a read timeout without a SQLSTATE. */
export function isAvailabilityError(error: unknown): boolean {
  return error instanceof pg.DatabaseError
    ? UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '')
    : !(error instanceof TypeError);
}

const LOCK_NOT_AVAILABLE_SQLSTATE = '55P03';

export function isLockTimeout(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === LOCK_NOT_AVAILABLE_SQLSTATE;
}
