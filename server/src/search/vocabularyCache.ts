import type { Database } from '../database/connection';
import { selectIndexVersion, selectVocabularySource, tryLockSearchIndex } from '../models/searchIndex';
import { refreshSearchIndex } from './refreshSearchIndex';
import { CODE_TERM_PATTERN, MAX_OMITTED_CODE_TEXT_COUNT, Vocabulary } from './Vocabulary';

/** By connection pool. Requests that arrive during a reload wait for that one. */
const vocabularies = new WeakMap<Database, Vocabulary | Promise<Vocabulary>>();

async function loadVocabulary(database: Database, cached: Vocabulary | undefined): Promise<Vocabulary> {
  // Changes made in plain SQL are still queued. If an import holds the lock, they wait for a later search.
  await database.transaction().execute(async (transaction) => {
    if (await tryLockSearchIndex(transaction)) await refreshSearchIndex(transaction);
  });
  if (cached && [null, cached.version].includes(await selectIndexVersion(database))) return cached;
  return new Vocabulary(
    await selectVocabularySource(database, CODE_TERM_PATTERN, MAX_OMITTED_CODE_TEXT_COUNT),
  );
}

/** Brings the index and the cached vocabulary up to date. `database` must not be a transaction. */
export async function reloadVocabulary(database: Database): Promise<Vocabulary> {
  const cached = vocabularies.get(database);
  if (cached instanceof Promise) return cached;
  const pendingVocabulary = loadVocabulary(database, cached);
  vocabularies.set(database, pendingVocabulary);
  try {
    vocabularies.set(database, await pendingVocabulary);
  } catch {
    vocabularies.delete(database);
  }
  return pendingVocabulary;
}

/** Returns the cached vocabulary without asking the database whether it is current. */
export async function getCachedVocabulary(database: Database): Promise<Vocabulary> {
  return vocabularies.get(database) ?? reloadVocabulary(database);
}

export async function getCurrentVocabulary(database: Database): Promise<Vocabulary> {
  const vocabulary = await getCachedVocabulary(database);
  return vocabulary.version === (await selectIndexVersion(database))
    ? vocabulary
    : reloadVocabulary(database);
}
