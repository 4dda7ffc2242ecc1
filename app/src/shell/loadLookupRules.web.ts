import type { LookupRules } from '../session/offlineCatalogManager';

export async function loadLookupRules(): Promise<LookupRules> {
  return (await import('./lazyChunk')).lookupRules;
}
