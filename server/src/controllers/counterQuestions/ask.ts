import { hash } from 'node:crypto';
import { type AskCounterQuery, type CounterQuestion, crossRefQuerySchema } from '@coilside/domain';
import { formatQuestionSubject } from '@coilside/domain/lookup';
import { subHours } from 'date-fns/subHours';
import { ApiError } from '../../ApiError';
import type { ServerContext } from '../../context';
import { assertPhoto, stripPhoto } from '../../integrations/photoFile';
import {
  deleteQuestion,
  findRepeatedQuestion,
  insertQuestion,
  updateQuestion,
} from '../../models/counterQuestions';
import { hasStaffMember } from '../../models/staffMembers';
import { selectStaffUserIds } from '../../models/users';
import { notifyUsers } from '../notifications';
import { loadOrderStore } from '../orders/lines';
import { lockViewer } from '../sessions';
import type { CustomerViewer, Viewer } from '../viewer';
import { getQuestion, loadQuestion } from './read';

const REPEAT_WINDOW_HOURS = 24;

/**
 * Sends a lookup and an optional photo to a store. Within REPEAT_WINDOW_HOURS the same question returns the first
 * one, so a retry needs no key that a restart or a second device could lose.
 */
export async function askCounter(
  context: ServerContext,
  viewer: CustomerViewer,
  query: AskCounterQuery,
  file: Buffer,
): Promise<CounterQuestion> {
  const { storeId, warrantySerial, ...lookup } = query;
  const {
    accountId,
    user: { id: userId },
  } = viewer;
  const hasPhoto = file.length > 0;
  const namesCompressor = crossRefQuerySchema.safeParse(lookup).success;
  if (!namesCompressor && !hasPhoto) {
    throw new ApiError(400, 'invalid_request', 'A question needs model, capacityBtuh or a photo as its body');
  }
  if (hasPhoto) await assertPhoto(file);
  await context.requestLimiter.countRequest({ counter_questions_per_user: userId });
  const photo = hasPhoto ? await stripPhoto(file) : null;
  const requestHash = hash('sha256', JSON.stringify([query, namesCompressor || hash('sha256', file)]));

  const id = await context.database.transaction().execute(async (transaction) => {
    await lockViewer(transaction, viewer);
    const now = context.clock.getTime();
    const since = subHours(now, REPEAT_WINDOW_HOURS);
    const repeated = (await findRepeatedQuestion(transaction, { userId, requestHash, since }, now))?.summary;
    if (repeated) {
      if (photo && !repeated.repliedAt) await updateQuestion(transaction, repeated.id, { photo });
      return repeated.id;
    }
    await loadOrderStore(transaction, storeId);
    if (!(await hasStaffMember(transaction, storeId))) {
      throw new ApiError(409, 'store_unstaffed', `Store ${storeId} has no staff who could answer`);
    }
    const values = { userId, accountId, storeId, requestHash, lookup, warrantySerial, photo, createdAt: now };
    const newId = await insertQuestion(transaction, values);
    const staffIds = (await selectStaffUserIds(transaction, storeId)).filter((staffId) => staffId !== userId);
    await notifyUsers(context, transaction, staffIds, {
      title: `Question: ${formatQuestionSubject(lookup)}`,
      // It names no person, since it outlives a deleted user.
      body: 'A technician asks which compressor replaces it.',
      target: { kind: 'staff_question', id: newId },
    });
    return newId;
  });
  return getQuestion(context, viewer, id);
}

export function withdrawQuestion(context: ServerContext, viewer: Viewer, id: string): Promise<void> {
  return context.database.transaction().execute(async (database) => {
    await lockViewer(database, viewer);
    await loadQuestion({ ...context, database }, viewer, id, ['customer']);
    await deleteQuestion(database, id);
  });
}
