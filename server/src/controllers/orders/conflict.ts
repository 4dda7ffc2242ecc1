import type { OrderConflict } from '@coilside/domain';
import { ApiError } from '../../ApiError';

export function createConflictError({ code, ...extensions }: OrderConflict, detail: string): ApiError {
  return new ApiError(409, code, detail, extensions);
}
