import type { List, MatchDecision, MatchDecisionQuery, MatchDecisionRequest } from '@coilside/domain';
import { findSource, gradeCatalogEntry, type IdentifiedSource } from '@coilside/domain/matching';
import { ApiError, createNotFoundError } from '../ApiError';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { createSqlCompressorCatalog, selectEntryByPartNo } from '../models/compressorCatalog';
import { deleteMatchDecision, selectMatchDecisions, upsertMatchDecision } from '../models/matchDecisions';
import { createPage } from './pagination';

type DecisionContext = Pick<ServerContext, 'database' | 'clock'>;

/** Reads `model` as a lookup does. A spelling that a lookup would ask about is taken as typed. */
async function identifyModel(
  database: Database,
  model: string,
): Promise<{ identification: IdentifiedSource; sourceModel: string }> {
  const catalog = createSqlCompressorCatalog(database);
  const foundSource = await findSource(catalog, { model });
  const { identification } = foundSource.isRecognized
    ? foundSource
    : await findSource(catalog, { model, asTyped: true });
  return {
    identification,
    sourceModel: identification.source.listedNumber ?? identification.source.plate.model,
  };
}

/** Approves, adds or blocks a pair. A pair that breaks a hard exclusion cannot be approved. */
export async function saveMatchDecision(
  { database, clock }: DecisionContext,
  { body: { partNo, decision, reason, version, ...body } }: { body: MatchDecisionRequest },
): Promise<MatchDecision> {
  const replacement = await selectEntryByPartNo(database, partNo);
  if (!replacement) throw createNotFoundError('Product', partNo);
  const { identification, sourceModel } = await identifyModel(database, body.sourceModel);
  const { exclusions, changeSummary } = gradeCatalogEntry(
    { ...identification, listedPairs: [] },
    { model: sourceModel },
    null,
    replacement,
  );
  if (decision === 'approved' && exclusions.length > 0) {
    throw new ApiError(
      409,
      'match_excluded',
      `${replacement.partNo} cannot replace ${sourceModel}. ${changeSummary}`,
      {
        reasons: exclusions.map((exclusion) => exclusion.reason),
      },
    );
  }
  return database.transaction().execute(async (transaction) => {
    const values = {
      sourceModel,
      replacementId: replacement.productId,
      decision,
      reason,
      updatedAt: clock.getTime(),
    };
    const matchDecision = await upsertMatchDecision(transaction, values);
    const storedVersion = matchDecision.version - 1;
    if (version !== undefined && version !== storedVersion)
      throw new ApiError(
        409,
        'version_conflict',
        `version is ${version}, but the decision is at version ${storedVersion}`,
      );
    return matchDecision;
  });
}

/** Returns the pair to what the rules and the imported list say. */
export async function removeMatchDecision(
  { database }: DecisionContext,
  { params }: { params: { id: string } },
): Promise<MatchDecision> {
  const matchDecision = await deleteMatchDecision(database, params.id);
  if (!matchDecision) throw createNotFoundError('Match decision', params.id);
  return matchDecision;
}

export async function listMatchDecisions(
  { database }: DecisionContext,
  { query }: { query: MatchDecisionQuery },
): Promise<List<MatchDecision>> {
  const sourceModel = query.sourceModel && (await identifyModel(database, query.sourceModel)).sourceModel;
  return createPage(await selectMatchDecisions(database, query, sourceModel), query.limit);
}
