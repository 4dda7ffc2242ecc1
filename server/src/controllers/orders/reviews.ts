import { getBusinessDayCutoff } from '@coilside/domain';
import { subWeeks } from 'date-fns/subWeeks';
import { groupBy } from 'es-toolkit';
import type { ServerContext } from '../../context';
import {
  recordAccessChange,
  recordReminder,
  selectOrderIdsWithAccessChange,
  selectStockHolds,
} from '../../models/orderReviews';
import { getStoreSchedule } from '../../models/stores';
import { processOpenOrder } from './change';
import { composeReminderNotices, composeRevocationNotice } from './messages';

const REMINDER_BUSINESS_DAY_COUNT = 5;

/** Reminds both parties of each order that has held stock for five business days, and then weekly. */
export async function sendPickupReminders(context: ServerContext): Promise<void> {
  const now = context.clock.getTime();
  const lastReminderCutoff = subWeeks(now, 1);
  const holds = await selectStockHolds(context.database, lastReminderCutoff);
  for (const [storeId, storeHolds] of Object.entries(groupBy(holds, (hold) => hold.storeId))) {
    const schedule = await getStoreSchedule(context.database, storeId);
    const cutoff = getBusinessDayCutoff(schedule, now, REMINDER_BUSINESS_DAY_COUNT);
    for (const { id, stockHeldSince } of storeHolds.filter(
      (hold) => new Date(hold.stockHeldSince) < cutoff,
    )) {
      await processOpenOrder(context, id, async ({ transaction, order, notices }) => {
        if (await recordReminder(transaction, id, { now, lastReminderCutoff })) {
          notices.push(...composeReminderNotices(order, stockHeldSince));
        }
      });
    }
  }
}

/**
 * Tells the store once of each open order whose user has lost access to its account, whatever removed it.
 * With `userId`, it checks only that user's orders.
 */
export async function reportRevokedOrders(context: ServerContext, userId?: string): Promise<void> {
  for (const orderId of await selectOrderIdsWithAccessChange(context.database, userId)) {
    await processOpenOrder(context, orderId, async ({ transaction, order, notices }) => {
      const isNew = await recordAccessChange(transaction, orderId, order.accessRevoked);
      if (isNew && order.accessRevoked) notices.push(composeRevocationNotice(order));
    });
  }
}
