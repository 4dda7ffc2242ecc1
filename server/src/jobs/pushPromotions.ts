import {
  getPromotionAudience,
  isPromotionPushTime,
  isPromotionVisible,
  type Promotion,
} from '@coilside/domain';
import { delay } from 'es-toolkit';
import type { ServerContext } from '../context';
import { notifyUsers } from '../controllers/notifications';
import { waitForSpareCapacity } from '../integrations/waitForSpareCapacity';
import { claimPromotionRecipients, selectCurrentPromotions } from '../models/promotions';
import { selectStores } from '../models/stores';

/** A transaction locks its recipients, so a small batch never delays their order notifications for long. */
const RECIPIENT_BATCH_SIZE = 50;
/** Each open app reacts with several requests. At most 100 recipients a second leave the server time for orders. */
const DELAY_PER_RECIPIENT_MS = 10;

/** Claims and notifies one batch in one transaction, and returns its size. */
function pushBatch(
  context: ServerContext,
  { id, title, body }: Promotion,
  storeId: string | null,
): Promise<number> {
  return context.database.transaction().execute(async (transaction) => {
    const userIds = await claimPromotionRecipients(transaction, id, storeId, RECIPIENT_BATCH_SIZE);
    await notifyUsers(context, transaction, userIds, { title, body, target: { kind: 'promotion', id } });
    return userIds.length;
  });
}

/**
 * Pushes each valid promotion to the opted-in users in its scope who have not received it.
 * It returns early when `signal` aborts, and the next run reaches the remaining users.
 */
export async function pushPromotions(context: ServerContext, signal?: AbortSignal): Promise<void> {
  const now = context.clock.getTime();
  const stores = await selectStores(context.database);
  const promotions = await selectCurrentPromotions(context.database, now);
  const audiences = [null, ...stores.map((store) => store.id)]
    .map((storeId) => getPromotionAudience(stores, storeId))
    .filter((audience) => isPromotionPushTime(audience, now));
  for (const promotion of promotions.toReversed()) {
    for (const { storeId } of audiences.filter((audience) => isPromotionVisible(promotion, audience, now))) {
      while (!signal?.aborted) {
        const recipientCount = await pushBatch(context, promotion, storeId);
        if (recipientCount === 0) break;
        await delay(recipientCount * DELAY_PER_RECIPIENT_MS);
        await waitForSpareCapacity();
      }
    }
  }
}
