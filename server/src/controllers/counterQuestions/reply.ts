import type { CounterQuestion, CounterReply, ProposedPart } from '@coilside/domain';
import { formatQuestionSubject } from '@coilside/domain/lookup';
import { compact } from 'es-toolkit';
import { ApiError } from '../../ApiError';
import type { ServerContext } from '../../context';
import { updateQuestion } from '../../models/counterQuestions';
import { lockUser } from '../../models/users';
import { notifyUsers } from '../notifications';
import type { StaffViewer } from '../viewer';
import { getQuestion, gradeProposedPart, loadQuestion } from './read';

export async function previewProposedPart(
  context: ServerContext,
  viewer: StaffViewer,
  id: string,
  productId: string,
): Promise<ProposedPart> {
  return gradeProposedPart(
    context.database,
    viewer,
    await loadQuestion(context, viewer, id, ['staff']),
    productId,
  );
}

function composeReplyBody(part: ProposedPart | null, note: string): string {
  return compact([
    part && `They suggest ${part.product.partNo}.`,
    part &&
      part.exclusionReasons.length > 0 &&
      `Our check ruled it out: ${part.exclusionReasons.join('. ')}.`,
    note,
  ]).join(' ');
}

/** Answers a question, or corrects its answer. Repeating the current answer changes nothing. */
export async function replyToQuestion(
  context: ServerContext,
  viewer: StaffViewer,
  id: string,
  { productId = null, note, version }: CounterReply,
): Promise<CounterQuestion> {
  const question = await loadQuestion(context, viewer, id, ['staff']);
  const part =
    productId === null ? null : await gradeProposedPart(context.database, viewer, question, productId);
  if (part?.failsRefrigerantOrSupply) {
    const detail = `productId ${productId} fails on refrigerant or supply: ${part.exclusionReasons.join('; ')}`;
    throw new ApiError(409, 'replacement_excluded', detail, { reasons: part.exclusionReasons });
  }

  await context.database.transaction().execute(async (database) => {
    // Every write to a question locks its customer first, as the deletion of that user does.
    await lockUser(database, question.userId);
    const { summary, replyProductId } = await loadQuestion({ ...context, database }, viewer, id, ['staff']);
    if (replyProductId === productId && summary.replyNote === note) return;
    if (summary.version !== version) {
      throw new ApiError(409, 'version_conflict', `version must be ${summary.version}, received ${version}`);
    }
    const repliedAt = context.clock.getTime();
    await updateQuestion(database, id, {
      replyProductId: productId,
      replyNote: note,
      repliedAt,
      version: version + 1,
    });
    const verb = summary.repliedAt ? 'changed its answer' : 'answered';
    await notifyUsers(context, database, [question.userId], {
      title: `${summary.store.name} ${verb}: ${formatQuestionSubject(summary.lookup)}`,
      body: composeReplyBody(part, note),
      target: { kind: 'question', id },
      emailCopy: true,
    });
  });
  return getQuestion(context, viewer, id);
}
