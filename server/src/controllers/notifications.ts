import { setTimeout } from 'node:timers/promises';
import type {
  NotificationList,
  NotificationPoll,
  NotificationPollQuery,
  NotificationRange,
  PageQuery,
} from '@coilside/domain';
import { noop } from 'es-toolkit';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../database/connection';
import { runInSavepoint } from '../database/savepoint';
import type { PushOptions } from '../integrations/pushChannel';
import {
  countUnreadNotifications,
  selectNotificationPage,
  selectNotificationsAfter,
  updateNotificationsRead,
} from '../models/notifications';
import { createPage } from './pagination';
import type { Viewer } from './viewer';

/** After a restart, 5,000 open apps reconnect over 20 s. All at once, they would queue ahead of an order's request. */
const RECONNECTS_PER_SECOND = 250;

export type NotificationMessage = { title: string; body: string } & Omit<PushOptions, 'transaction'>;

/**
 * Sends `message` inside `transaction`. A failing channel is logged and leaves the transaction usable.
 * Call it last: it locks each recipient until commit, in id order so that two calls cannot deadlock.
 */
export async function notifyUsers(
  { pushChannel, logger }: ServerContext,
  transaction: DatabaseTransaction,
  userIds: readonly string[],
  { title, body, ...options }: NotificationMessage,
): Promise<void> {
  if (userIds.length === 0) return;
  await runInSavepoint(
    transaction,
    () => pushChannel.send(userIds, title, body, { transaction, ...options }),
    (error) => logger.error({ err: error, userIds }, 'PushChannel.send failed'),
  );
}

export async function listNotifications(
  { database }: ServerContext,
  { user }: Viewer,
  query: PageQuery,
): Promise<NotificationList> {
  const [rows, unreadCount] = await Promise.all([
    selectNotificationPage(database, user.id, query),
    countUnreadNotifications(database, user.id),
  ]);
  return { ...createPage(rows, query.limit), unreadCount };
}

/** Long poll: answers as soon as a notification newer than `after` exists, or after `waitSeconds`. */
export async function pollNotifications(
  { database, notificationListener }: ServerContext,
  { user }: Viewer,
  { after, waitSeconds }: NotificationPollQuery,
): Promise<NotificationPoll> {
  if (after === undefined) {
    const [newest] = await selectNotificationPage(database, user.id, { limit: 0 });
    return { items: [], cursor: newest?.id ?? '0' };
  }
  const openPollCount = notificationListener.getSubscriberCount();
  const waitController = new AbortController();
  const unsubscribe = notificationListener.subscribe(user.id, (reason) => waitController.abort(reason));
  try {
    let items = await selectNotificationsAfter(database, user.id, after);
    if (items.length === 0) {
      await setTimeout(waitSeconds * 1000, undefined, { signal: waitController.signal }).catch(noop);
      if (waitController.signal.reason === 'close') {
        return {
          items,
          cursor: after,
          delaySeconds: (Math.random() * openPollCount) / RECONNECTS_PER_SECOND,
        };
      }
      if (waitController.signal.aborted) items = await selectNotificationsAfter(database, user.id, after);
    }
    return { items, cursor: items.at(-1)?.id ?? after };
  } finally {
    unsubscribe();
  }
}

export function markNotificationsRead(
  { database }: ServerContext,
  { user }: Viewer,
  range: NotificationRange,
): Promise<void> {
  return updateNotificationsRead(database, user.id, range);
}
