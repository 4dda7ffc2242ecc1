import { type CrossRefQuery, crossRefQuerySchema } from '@coilside/domain';
import { pick } from 'es-toolkit';
import type { CrossRefParams } from '../../navigation/routes';

/** Returns null when `params` identify no compressor or hold an invalid value. */
export function parseCrossRefQuery(params: CrossRefParams): CrossRefQuery | null {
  return crossRefQuerySchema.safeParse(params).data ?? null;
}

/** Keeps the params that identify the unit, which still apply when the compressor is entered again. */
export function pickUnitParams(params: CrossRefParams = {}): CrossRefParams {
  return pick(params, ['equipmentId', 'serial', 'serialModel']);
}
