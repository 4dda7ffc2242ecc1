import type { CounterQuestion, CounterQuestionSummary, List, ProposedPart } from '@coilside/domain';
import { subDays } from 'date-fns/subDays';
import { ApiError, createNotFoundError } from '../../ApiError';
import { BinaryContent } from '../../BinaryContent';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import {
  findQuestion,
  findQuestionPhoto,
  selectStoreQuestions,
  selectUserQuestions,
  type StoredQuestion,
} from '../../models/counterQuestions';
import { selectStockedProducts } from '../../models/productAvailability';
import { gradeReplacement } from '../crossReference';
import type { StaffViewer, Viewer } from '../viewer';

type Party = 'customer' | 'staff';

/** An answered question stays in the lists for this long. Its notification still opens it afterwards. */
const ANSWER_LISTING_DAYS = 3;

function isParty({ user }: Viewer, { userId, summary }: StoredQuestion, party: Party): boolean {
  return party === 'customer' ? user.id === userId : user.staffStoreId === summary.store.id;
}

/** Rejects with 404 unless `viewer` is one of `parties` to the question. */
export async function loadQuestion(
  { database, clock }: Pick<ServerContext, 'database' | 'clock'>,
  viewer: Viewer,
  id: string,
  parties: readonly Party[] = ['customer', 'staff'],
): Promise<StoredQuestion> {
  const question = await findQuestion(database, id, clock.getTime());
  if (question && parties.some((party) => isParty(viewer, question, party))) return question;
  throw createNotFoundError('Question', id);
}

/** Grades at each read, so that a later catalog correction or block also reaches a reply that was already sent. */
export async function gradeProposedPart(
  database: Database,
  viewer: Viewer,
  question: StoredQuestion,
  productId: string,
): Promise<ProposedPart> {
  const { store, lookup } = question.summary;
  const pricedViewer = isParty(viewer, question, 'staff')
    ? { ...viewer, accountId: question.accountId }
    : viewer;
  const [product] = await selectStockedProducts(database, pricedViewer, [productId], store.id);
  if (!product) throw new ApiError(422, 'unknown_product', `productId ${productId} is not a product`);
  const { compatibility, changeSummary, exclusions, failsRefrigerantOrSupply } = await gradeReplacement(
    database,
    lookup,
    productId,
  );
  const fit = compatibility && { compatibility, changeSummary };
  return { product, fit, failsRefrigerantOrSupply, exclusionReasons: exclusions.map(({ reason }) => reason) };
}

export async function getQuestion(
  context: ServerContext,
  viewer: Viewer,
  id: string,
): Promise<CounterQuestion> {
  const question = await loadQuestion(context, viewer, id);
  const { summary, replyProductId } = question;
  const replyPart = replyProductId
    ? await gradeProposedPart(context.database, viewer, question, replyProductId)
    : null;
  return { ...summary, replyPart };
}

export async function getQuestionPhoto(
  context: ServerContext,
  viewer: Viewer,
  id: string,
): Promise<BinaryContent> {
  const { summary } = await loadQuestion(context, viewer, id);
  const photo = summary.hasPhoto && (await findQuestionPhoto(context.database, id));
  if (!photo) throw createNotFoundError('The photo of question', id);
  return new BinaryContent('image/jpeg', photo);
}

export async function listOwnQuestions(
  { database, clock }: ServerContext,
  { user }: Viewer,
): Promise<List<CounterQuestionSummary>> {
  const now = clock.getTime();
  const questions = await selectUserQuestions(database, user.id, subDays(now, ANSWER_LISTING_DAYS), now);
  return { items: questions.map(({ summary }) => summary) };
}

export async function listStoreQuestions(
  { database, clock }: ServerContext,
  { user }: StaffViewer,
): Promise<List<CounterQuestionSummary>> {
  const now = clock.getTime();
  const questions = await selectStoreQuestions(
    database,
    user.staffStoreId,
    subDays(now, ANSWER_LISTING_DAYS),
    now,
  );
  return { items: questions.map(({ summary }) => summary) };
}
