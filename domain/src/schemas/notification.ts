import { z } from 'zod';
import { createListSchema, idSchema, timestampSchema } from './common';

/** What a tap on the notification opens. */
export const notificationTargetSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum(['order', 'staff_order', 'promotion', 'question', 'staff_question']),
    id: idSchema,
  }),
  z.object({ kind: z.enum(['account', 'account_requests']) }),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

const notificationSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    body: z.string(),
    target: notificationTargetSchema.nullable(),
    read: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Notification' });
export type UserNotification = z.infer<typeof notificationSchema>;

export const MAX_UNREAD_COUNT = 100;

export const notificationListSchema = createListSchema(notificationSchema).extend({
  unreadCount: z.int().describe(`${MAX_UNREAD_COUNT} means ${MAX_UNREAD_COUNT} or more`),
});
export type NotificationList = z.infer<typeof notificationListSchema>;

export const MAX_NOTIFICATION_WAIT_SECONDS = 25;

export const notificationPollQuerySchema = z.object({
  /** The `cursor` of the previous response. Without it the response is immediate and holds only a cursor. */
  after: z
    .string()
    .regex(/^\d{1,18}$/)
    .optional(),
  waitSeconds: z.coerce
    .number()
    .min(0)
    .max(MAX_NOTIFICATION_WAIT_SECONDS)
    .default(MAX_NOTIFICATION_WAIT_SECONDS),
});
export type NotificationPollQuery = z.infer<typeof notificationPollQuerySchema>;

/** `items` are oldest first. */
export const notificationPollSchema = z.object({
  items: z.array(notificationSchema),
  cursor: z.string(),
  delaySeconds: z
    .number()
    .optional()
    .describe('Sent by a server that is stopping: wait this long before the next poll'),
});
export type NotificationPoll = z.infer<typeof notificationPollSchema>;

export const markNotificationsReadSchema = z.object({ fromId: idSchema.optional(), throughId: idSchema });
export type NotificationRange = z.infer<typeof markNotificationsReadSchema>;
