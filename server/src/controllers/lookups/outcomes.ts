import { type CrossRefQuery, type FactOrigin, normalizePartNumber } from '@coilside/domain';
import {
  classifyText,
  type CrossRefResult,
  findSource,
  hasPrivateText,
  listPossibleSerials,
  lookUpReplacements,
} from '@coilside/domain/lookup';
import type { LookupOutcome } from '@coilside/domain/admin';
import { mapValues, pick } from 'es-toolkit';
import type { ServerContext } from '../../context';
import { createSqlCompressorCatalog } from '../../models/compressorCatalog';
import { selectEquipmentModel } from '../../models/crossReferences';
import type { CountedLookup } from '../../models/lookupCounts';
import { getSourceKey } from '../../models/matchDecisions';
import { listDocuments } from '../documents';
import { getSourceModel } from '../matchDecisions';
import { searchProducts } from '../search/products';

const MIN_SEARCH_KEY_LENGTH = 3;
const ANSWER_ORIGINS: FactOrigin[] = ['answer', 'text', 'equipment'];
const CONFIRMATION_FIELDS = [
  'asTyped',
  'confirmedRefrigerant',
  'confirmedVoltage',
  'confirmedPhase',
] as const;

interface EvaluatedLookup extends CountedLookup {
  /** The unknown numbers in `text` that could be serials. */
  possibleSerials: string[];
}

/** The fields of a lookup that counts only toward the totals. */
export const WITHOUT_TEXT = { key: '', text: '', answers: {}, possibleSerials: [] };

/** Runs the search `q`. Resolves to null if it finds a product or a document, or leads to another tool. */
export async function evaluateSearch(context: ServerContext, q: string): Promise<EvaluatedLookup | null> {
  const { searchText, compressor } = classifyText(q, 'typed');
  const key = normalizePartNumber(searchText);
  if (key.length < MIN_SEARCH_KEY_LENGTH || compressor || hasPrivateText(q)) return null;
  const query = { q: searchText, limit: 1 };
  if ((await searchProducts(context, null, query)).items.length > 0) return null;
  if ((await listDocuments(context, query)).items.length > 0) return null;
  const text = searchText.replace(/\s+/g, ' ');
  return {
    kind: 'search',
    key,
    text,
    answers: {},
    outcome: 'no_match',
    possibleSerials: listPossibleSerials(q),
  };
}

/** Returns null while the outcome depends on the answer to an open question, such as the voltage. */
function getOutcome(
  { status, matchCount, questions }: CrossRefResult,
  isRecognized: boolean,
): LookupOutcome | null {
  if (status === 'resolved' && questions.length === 0) return matchCount > 0 ? 'matched' : 'no_match';
  const openFields = questions.map(({ field }) => field);
  if (openFields.includes('model')) return null;
  if (!isRecognized) return 'unrecognized';
  return openFields.includes('capacityBtuh') ? 'missing_specs' : null;
}

/** Returns the query parameters that repeat the lookup from its model alone: without the unit and measurements. */
function listAnswers(query: CrossRefQuery, { facts }: CrossRefResult): Record<string, string> {
  const answeredFacts = facts.flatMap(({ field, value, origin }) =>
    value !== null && ANSWER_ORIGINS.includes(origin) ? [[field, value] as const] : [],
  );
  return { ...Object.fromEntries(answeredFacts), ...mapValues(pick(query, CONFIRMATION_FIELDS), String) };
}

/** Runs the cross-reference `query`. Resolves to null if it has no outcome yet. */
export async function evaluateCrossReference(
  { database }: ServerContext,
  query: CrossRefQuery,
): Promise<(EvaluatedLookup & { refrigerant: string | null }) | null> {
  const catalog = createSqlCompressorCatalog(database);
  const equipment = query.equipmentId ? await selectEquipmentModel(database, query.equipmentId) : null;
  const result = await lookUpReplacements(catalog, query, equipment ?? null);
  const { identification, isRecognized } = await findSource(catalog, query);
  const outcome = getOutcome(result, isRecognized);
  if (!outcome) return null;
  const refrigerant = result.sourceCompressor?.refrigerant ?? query.refrigerant ?? null;
  const model = getSourceModel(identification);
  const isModelNumber = /\d/.test(model) && (isRecognized || !hasPrivateText(query.model ?? ''));
  const possibleSerials = isRecognized ? [] : listPossibleSerials(query.model ?? '');
  const fields = isModelNumber
    ? { key: getSourceKey(model), text: model, answers: listAnswers(query, result), possibleSerials }
    : WITHOUT_TEXT;
  return { kind: 'compressor', outcome, refrigerant, ...fields };
}
