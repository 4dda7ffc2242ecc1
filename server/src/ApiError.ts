/** A refusal that reaches the client as problem JSON. `extensions` become members of that JSON. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly extensions: Record<string, unknown> = {},
  ) {
    super(detail);
  }
}

export function createNotFoundError(resource: string, id: string): ApiError {
  return new ApiError(404, 'not_found', `${resource} ${id} does not exist`);
}
