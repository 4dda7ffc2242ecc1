import { chunk } from 'es-toolkit';
import type { Database } from '../database/connection';
import {
  finishSearchRefresh,
  hasQueuedChanges,
  lockSearchIndex,
  queueEverything,
  replaceDocumentEntries,
  replaceProductEntries,
  selectDocumentSources,
  selectProductSources,
  takeQueuedIds,
} from '../models/searchIndex';
import { buildDocumentLexemes, buildProductEntry } from './indexEntries';

const BATCH_SIZE = 2000;

/**
 * Indexes the products and documents that changed. Call it last in a transaction that changes many of them:
 * the next search indexes whatever is left, and waits for that.
 */
export async function refreshSearchIndex(transaction: Database): Promise<void> {
  if (!(await hasQueuedChanges(transaction))) return;
  await lockSearchIndex(transaction);
  const { productIds, documentIds } = await takeQueuedIds(transaction);
  for (const ids of chunk(productIds, BATCH_SIZE)) {
    const sources = await selectProductSources(transaction, ids);
    await replaceProductEntries(transaction, ids, sources.map(buildProductEntry));
  }
  for (const ids of chunk(documentIds, BATCH_SIZE)) {
    const sources = await selectDocumentSources(transaction, ids);
    const entries = sources.map((source) => ({
      document_id: source.id,
      lexemes: buildDocumentLexemes(source),
    }));
    await replaceDocumentEntries(transaction, ids, entries);
  }
  await finishSearchRefresh(transaction, productIds.length);
}

export async function rebuildSearchIndex(transaction: Database): Promise<void> {
  await queueEverything(transaction);
  await refreshSearchIndex(transaction);
}
