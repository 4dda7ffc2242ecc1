import type { Problem } from '@coilside/domain';

/**
 * - `offline`: the device has no link, so the request was not sent.
 * - `network`, `timeout`: no response arrived; the server may have processed the request.
 * - `server`: a 5xx status, or a body that is not the API's.
 * - `outdated`: the request succeeded, but its response needs a newer version of the app.
 * - `problem`: the API refused the request with problem JSON; see `code`.
 * - `cancelled`: the request was aborted, or the viewer changed before its response arrived.
 */
export type ApiErrorKind =
  'offline' | 'network' | 'timeout' | 'server' | 'outdated' | 'problem' | 'cancelled';

/** The only error that the API client throws. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ApiErrorKind;
  /** Present when `kind` is `problem`. It includes the extension members of its `code`. */
  readonly problem: Problem | undefined;

  constructor(kind: ApiErrorKind, message: string, problem?: Problem) {
    super(message);
    this.kind = kind;
    this.problem = problem;
  }

  get code(): string | undefined {
    return this.problem?.code;
  }

  get status(): number | undefined {
    return this.problem?.status;
  }

  /** True for every failure that the app presents as "You're offline". */
  get isUnreachable(): boolean {
    return ['offline', 'network', 'timeout', 'server'].includes(this.kind);
  }

  /** True if the server may have processed the request, although the app has no result. */
  get isOutcomeUnknown(): boolean {
    return ['network', 'timeout', 'server', 'outdated'].includes(this.kind);
  }

  get needsUpdate(): boolean {
    return this.kind === 'outdated' || this.code === 'update_required';
  }
}
