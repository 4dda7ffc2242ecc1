import * as lookupRules from '@coilside/domain/lookup';
import type { LookupRules } from '../session/offlineCatalogManager';

export async function loadLookupRules(): Promise<LookupRules> {
  return lookupRules;
}
