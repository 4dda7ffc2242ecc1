import { type CrossRefQuery, crossRefQuerySchema, normalizePartNumber } from '@coilside/domain';
import { omit, pick } from 'es-toolkit';
import type { CrossRefParams } from '../../navigation/routes';

const UNIT_PARAM_NAMES = ['equipmentId', 'serial', 'serialModel'] as const;

/** Returns null when `params` identify no compressor or hold an invalid value. */
export function parseCrossRefQuery(params: CrossRefParams, isUnderWarranty = false): CrossRefQuery | null {
  return (
    crossRefQuerySchema.safeParse({ ...params, underWarranty: isUnderWarranty || undefined }).data ?? null
  );
}

/** True if `params` hold a plate or a search by specs. */
export function hasLookup({ model, capacityBtuh }: CrossRefParams): boolean {
  return Boolean(model || capacityBtuh);
}

/** Keeps the params that identify the unit that the compressor is in. */
export function pickUnitParams(params: CrossRefParams = {}): CrossRefParams {
  return pick(params, UNIT_PARAM_NAMES);
}

export function omitUnitParams(params: CrossRefParams): CrossRefParams {
  return omit(params, UNIT_PARAM_NAMES);
}

/** Returns the model number as it was entered, before any answer replaced it. It is empty in a search by specs. */
export function getPlateText({ model = '', typedModel = model }: CrossRefParams): string {
  return typedModel;
}

/** Identifies one plate in one unit. Answers and measurements do not change it. */
export function getLookupKey(params: CrossRefParams): string {
  return [normalizePartNumber(getPlateText(params)), params.equipmentId, params.serial].join('|');
}
