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

function buildRecipientLock(userId: string): RawBuilder<unknown> {
  return sql`pg_advisory_xact_lock(hashtextextended(${`notifications:${userId}`}, 0))`;
}

/** Takes the locks of `insertNotification` in advance, for a transaction that sends several messages. */
export async function lockRecipients(transaction: DatabaseTransaction, userIds: string[]): Promise<void> {
  for (const userId of userIds.toSorted())
    await sql`SELECT ${buildRecipientLock(userId)}`.execute(transaction);
}

export async function insertNotification(
  transaction: DatabaseTransaction,
  {
    userId,
    title,
    body,
    target,
    createdAt,
  }: { userId: string; title: string; body: string; target?: NotificationTarget; createdAt: string },
): Promise<string> {
  // Without this lock, id 12 could commit before id 11, and a poll whose cursor moved to 12 would never return 11.
  const lockQuery = sql`SELECT ${buildRecipientLock(userId)}, pg_notify(${NOTIFICATION_CHANNEL}, ${userId})`;
  const orderId = target?.kind === 'order' || target?.kind === 'staff_order' ? target.id : null;
  const orderState = sql`(SELECT state FROM orders WHERE id = ${orderId})`;
  const values = [userId, title, body, target ? JSON.stringify(target) : null, orderState, createdAt];
  const { id } = await transaction
    .insertInto('notifications')
    .columns(['userId', 'title', 'body', 'target', 'orderState', 'createdAt'])
    // OFFSET 0 makes PostgreSQL run `lockQuery` before it takes the next id from the sequence.
    .expression(sql`SELECT ${sql.join(values)} FROM (${lockQuery} OFFSET 0) locked`)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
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
