import type {
  CrossRefQuery,
  List,
  MatchDecision,
  MatchDecisionQuery,
  MatchDecisionRequest,
} from '@coilside/domain';
import { findSource, gradeCatalogEntry, type IdentifiedSource } from '@coilside/domain/lookup';
import type { RemovalQuery } from '@coilside/domain/admin';
import { upperFirst } from 'es-toolkit';
import { ApiError, createNotFoundError } from '../ApiError';
import type { Database } from '../database/connection';
import { createSqlCompressorCatalog, selectEntryByPartNo } from '../models/compressorCatalog';
import { deleteMatchDecision, selectMatchDecisions, upsertMatchDecision } from '../models/matchDecisions';
import { runAuditedChange } from './admin/audit';
import type { ManagerContext } from './admin/context';
import { assertVersion } from './admin/versions';
import { createPage } from './pagination';

type DecisionContext = Pick<ManagerContext, 'database' | 'clock' | 'actor'>;

/** Returns the canonical model, or the number itself when only a listed replacement is known. */
export function getSourceModel({ source }: IdentifiedSource): string {
  return source.listedNumber ?? source.plate.model;
}

/** Reads `query.model` as a lookup does. A spelling that a lookup would ask about is taken as typed. */
export async function identifyModel(
  database: Database,
  query: CrossRefQuery,
): Promise<{ identification: IdentifiedSource; sourceModel: string }> {
  const catalog = createSqlCompressorCatalog(database);
  const foundSource = await findSource(catalog, query);
  const { identification } = foundSource.isRecognized
    ? foundSource
    : await findSource(catalog, { ...query, asTyped: true });
  return { identification, sourceModel: getSourceModel(identification) };
}

function describeDecision({ decision, partNo, sourceModel, reason }: MatchDecision): string {
  return `${upperFirst(decision)} ${partNo} for ${sourceModel}${reason && `: ${reason}`}`;
}

/** Approves, adds or blocks a pair. A pair that breaks a hard exclusion cannot be approved. */
export async function saveMatchDecision(
  context: DecisionContext,
  { body: { partNo, decision, reason, version, ...body } }: { body: MatchDecisionRequest },
): Promise<MatchDecision> {
  const { database, clock } = context;
  const replacement = await selectEntryByPartNo(database, partNo);
  if (!replacement) throw createNotFoundError('Product', partNo);
  const { identification, sourceModel } = await identifyModel(database, {
    model: body.sourceModel,
    asTyped: body.asTyped,
  });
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
  return runAuditedChange(
    context,
    async (transaction) => {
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
    },
    describeDecision,
  );
}

/** Returns the pair to what the rules and the imported list say. */
export async function removeMatchDecision(
  context: DecisionContext,
  { params, query }: { params: { id: string }; query: RemovalQuery },
): Promise<void> {
  await runAuditedChange(
    context,
    async (transaction) => {
      const matchDecision = await deleteMatchDecision(transaction, params.id);
      if (!matchDecision) throw createNotFoundError('Match decision', params.id);
      if (query.version !== undefined) assertVersion(matchDecision, query.version);
      return matchDecision;
    },
    (matchDecision) => `Undid the decision: ${describeDecision(matchDecision)}`,
  );
}

export async function listMatchDecisions(
  { database }: DecisionContext,
  { query }: { query: MatchDecisionQuery },
): Promise<List<MatchDecision>> {
  const sourceModel =
    query.sourceModel && (await identifyModel(database, { model: query.sourceModel })).sourceModel;
  return createPage(await selectMatchDecisions(database, query, sourceModel), query.limit);
}
