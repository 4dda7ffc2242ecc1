import {
  MAX_PAGE_SIZE,
  MAX_UNREAD_COUNT,
  type NotificationRange,
  type NotificationTarget,
  type PageQuery,
  type UserNotification,
} from '@coilside/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection';

export const NOTIFICATION_CHANNEL = 'user_notifications';

const NOTIFICATION_COLUMNS = ['id', 'title', 'body', 'target', 'read', 'createdAt'] as const;

/** Hides the notifications of an order for as long as its customer has no access to the order's account. */
const IS_VISIBLE = sql<boolean>`CASE WHEN target->>'kind' = 'order' THEN (
  SELECT account_id IN (SELECT account_id FROM account_access WHERE user_id = notifications.user_id)
  FROM orders WHERE id = (target->>'id')::bigint) END IS NOT FALSE`;

const IS_OUTDATED = sql<boolean>`CASE
  WHEN order_state IS NULL THEN EXISTS (
    SELECT FROM notifications newer
    WHERE newer.user_id = notifications.user_id AND newer.id > notifications.id AND newer.target = notifications.target)
  ELSE order_state IS DISTINCT FROM (SELECT state FROM orders WHERE id = (target->>'id')::bigint) END`;

/** Selects each of `userIds` as `user_id`, and locks it until commit. The sorted order prevents deadlocks. */
function buildRecipientLockQuery(userIds: readonly string[]): RawBuilder<unknown> {
  return sql`
    SELECT user_id::bigint, pg_advisory_xact_lock(hashtextextended('notifications:' || user_id, 0))
    FROM unnest((SELECT ${userIds.toSorted()}::text[])) user_id`;
}

/** Takes the locks of `insertNotifications` in advance, for a transaction that sends several messages. */
export async function lockRecipients(transaction: DatabaseTransaction, userIds: string[]): Promise<void> {
  await buildRecipientLockQuery(userIds).execute(transaction);
}

/** Stores a notification for each of `userIds` who has not been deleted, and returns the ids. */
export async function insertNotifications(
  transaction: DatabaseTransaction,
  userIds: readonly string[],
  {
    title,
    body,
    target,
    createdAt,
  }: { title: string; body: string; target?: NotificationTarget; createdAt: Date },
): Promise<string[]> {
  const orderId = target?.kind === 'order' || target?.kind === 'staff_order' ? target.id : null;
  // Without the lock, id 12 could commit before id 11, and a poll whose cursor moved to 12 would never return 11.
  // OFFSET 0 makes PostgreSQL lock a recipient before it takes the next id from the sequence.
  // FOR KEY SHARE also detects a deletion that committed while this statement waited for the lock.
  const { rows } = await sql<{ id: string }>`
    INSERT INTO notifications (user_id, title, body, target, order_state, created_at)
    SELECT user_id, ${title}, ${body}, ${target ? JSON.stringify(target) : null},
      (SELECT state FROM orders WHERE id = ${orderId}), ${createdAt}
    FROM (${buildRecipientLockQuery(userIds)} OFFSET 0) recipients
    WHERE (SELECT true FROM users WHERE id = user_id FOR KEY SHARE)
    RETURNING id, pg_notify(${NOTIFICATION_CHANNEL}, user_id::text)
  `.execute(transaction);
  return rows.map((row) => row.id);
}

/**
 * Moves the id sequence forward to the current time in microseconds. A restored backup would otherwise reuse ids:
 * an open app would wait for ids above its cursor, and a push relay would ignore ids that it has seen.
 */
export function advanceNotificationIds(database: Database): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    // Without the lock, a server that starts at the same moment could set an earlier time afterwards.
    await sql`SELECT pg_advisory_xact_lock(hashtextextended('notification_ids', 0))`.execute(transaction);
    await sql`
      SELECT setval('notifications_id_seq', microseconds)
      FROM notifications_id_seq, CAST(extract(epoch FROM clock_timestamp()) * 1e6 AS bigint) microseconds
      WHERE last_value < microseconds
    `.execute(transaction);
  });
}

/** Returns up to `limit + 1` rows, newest first. */
export function selectNotificationPage(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<UserNotification[]> {
  const query = database
    .selectFrom('notifications')
    .select(NOTIFICATION_COLUMNS)
    .where(IS_VISIBLE)
    .where('userId', '=', userId);
  return (cursor ? query.where('id', '<', cursor) : query)
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
}

export function selectNotificationsAfter(
  database: Database,
  userId: string,
  afterId: string,
): Promise<UserNotification[]> {
  return database
    .selectFrom('notifications')
    .select(NOTIFICATION_COLUMNS)
    .where(IS_VISIBLE)
    .where('userId', '=', userId)
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(MAX_PAGE_SIZE)
    .execute();
}

/** Stops at `MAX_UNREAD_COUNT`: counter staff who never open the list have tens of thousands of unread rows. */
export async function countUnreadNotifications(database: Database, userId: string): Promise<number> {
  const unreadQuery = database
    .selectFrom('notifications')
    .select('id')
    .where(IS_VISIBLE)
    .where('userId', '=', userId)
    // A parameter in place of the literal would keep a prepared statement from using the partial index.
    .where('read', '=', sql.lit(false))
    .orderBy('id', 'desc')
    .limit(sql.lit(MAX_UNREAD_COUNT));
  const { unreadCount } = await database
    .selectFrom(unreadQuery.as('unread'))
    .select(sql<number>`count(*)::integer`.as('unreadCount'))
    .executeTakeFirstOrThrow();
  return unreadCount;
}

export async function updateNotificationsRead(
  database: Database,
  userId: string,
  { fromId = '0', throughId }: NotificationRange,
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ read: true })
    .where('userId', '=', userId)
    .where('id', '>=', fromId)
    .where('id', '<=', throughId)
    .where('read', '=', sql.lit(false))
    .execute();
}

export interface NotificationDelivery extends Pick<UserNotification, 'id' | 'title' | 'body' | 'target'> {
  userId: string;
  email: string;
  pushTokens: string[];
  /** True when its order has changed state since, or when another kind of target has a newer notification. */
  isOutdated: boolean;
}

/** Resolves to undefined when the recipient was deleted after the job was queued. */
export function findNotificationDelivery(
  database: Database,
  notificationId: string,
): Promise<NotificationDelivery | undefined> {
  return database
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .select(['notifications.id', 'title', 'body', 'target', 'userId', 'email', IS_OUTDATED.as('isOutdated')])
    .select(
      sql<
        string[]
      >`ARRAY(SELECT push_token FROM sessions WHERE user_id = users.id AND push_token IS NOT NULL)`.as(
        'pushTokens',
      ),
    )
    .where('notifications.id', '=', notificationId)
    .where(IS_VISIBLE)
    .executeTakeFirst();
}

export async function deleteNotificationsBefore(database: Database, cutoff: Date): Promise<void> {
  await database.deleteFrom('notifications').where('createdAt', '<', cutoff.toISOString()).execute();
}

/**
 * Deletes what staff were told about the orders of `customerId`, which names that user. It skips rows that are
 * being written, because waiting for a concurrent deletion of their recipient could deadlock.
 */
export async function deleteStaffOrderNotifications(database: Database, customerId: string): Promise<void> {
  await sql`
    DELETE FROM notifications WHERE id IN (
      SELECT id FROM notifications
      WHERE target->>'kind' = 'staff_order'
        AND target->>'id' = ANY (ARRAY(SELECT id::text FROM orders WHERE user_id = ${customerId}))
      FOR UPDATE SKIP LOCKED)
  `.execute(database);
}
