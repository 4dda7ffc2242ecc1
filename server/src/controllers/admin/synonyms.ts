import type { List, Synonym, SynonymInput } from '@coilside/domain';
import { isEqual } from 'es-toolkit';
import { createNotFoundError } from '../../ApiError';
import {
  deleteSynonym,
  findEqualSynonym,
  insertSynonym,
  lockSynonym,
  selectSynonyms,
  updateSynonym,
} from '../../models/synonyms';
import { runAuditedChange } from './audit';
import type { AdminContext } from './context';
import { assertVersion } from './versions';

// Synonyms apply to the query, so a change takes effect with the next search, in every server process.

export async function listSynonyms({ database }: AdminContext): Promise<List<Synonym>> {
  return { items: await selectSynonyms(database) };
}

function describeSynonym({ phrase, alternatives, isTwoWay }: SynonymInput): string {
  return `"${phrase}" finds "${alternatives.join(', ')}"${isTwoWay ? ' both ways' : ''}`;
}

/** Returns the stored synonym if there is an equal one, so that a repeated request adds nothing. */
export async function createSynonym(context: AdminContext, input: SynonymInput): Promise<Synonym> {
  return (
    (await findEqualSynonym(context.database, input)) ??
    runAuditedChange(
      context,
      (transaction) => insertSynonym(transaction, input),
      () => `Added synonym ${describeSynonym(input)}`,
    )
  );
}

/** Rejects with 409 when the synonym changed after `synonym.version` was read. */
export async function editSynonym(context: AdminContext, synonym: Synonym): Promise<Synonym> {
  const { edited } = await runAuditedChange(
    context,
    async (transaction) => {
      const stored = await lockSynonym(transaction, synonym.id);
      if (!stored) throw createNotFoundError('Synonym', synonym.id);
      assertVersion(stored, synonym.version);
      return { stored, edited: await updateSynonym(transaction, synonym) };
    },
    ({ stored }) =>
      isEqual(stored, synonym)
        ? null
        : `Changed synonym ${describeSynonym(stored)} to ${describeSynonym(synonym)}`,
  );
  return edited;
}

export async function removeSynonym(context: AdminContext, synonymId: string): Promise<void> {
  await runAuditedChange(
    context,
    (transaction) => deleteSynonym(transaction, synonymId),
    (synonym) => (synonym ? `Removed synonym ${describeSynonym(synonym)}` : null),
  );
}
