import type { List, Synonym, SynonymInput } from '@coilside/domain';
import { ApiError, createNotFoundError } from '../../ApiError';
import {
  deleteSynonym,
  findSynonym,
  insertSynonym,
  selectSynonyms,
  updateSynonym,
} from '../../models/synonyms';
import type { AdminContext } from './context';

// Synonyms apply to the query, so a change takes effect with the next search, in every server process.

export async function listSynonyms({ database }: AdminContext): Promise<List<Synonym>> {
  return { items: await selectSynonyms(database) };
}

export function createSynonym({ database }: AdminContext, input: SynonymInput): Promise<Synonym> {
  return insertSynonym(database, input);
}

/** Rejects with 409 when the synonym changed after `synonym.version` was read. */
export async function editSynonym({ database }: AdminContext, synonym: Synonym): Promise<Synonym> {
  const editedSynonym = await updateSynonym(database, synonym);
  if (editedSynonym) return editedSynonym;
  const storedSynonym = await findSynonym(database, synonym.id);
  if (!storedSynonym) throw createNotFoundError('Synonym', synonym.id);
  const detail = `version must be ${storedSynonym.version}, received ${synonym.version}`;
  throw new ApiError(409, 'version_conflict', detail, { synonym: storedSynonym });
}

export function removeSynonym({ database }: AdminContext, synonymId: string): Promise<void> {
  return deleteSynonym(database, synonymId);
}
