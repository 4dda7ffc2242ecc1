import {
  markNotificationsReadSchema,
  notificationListSchema,
  notificationPollQuerySchema,
  notificationPollSchema,
  pageQuerySchema,
} from '@coilside/domain';
import { listNotifications, markNotificationsRead, pollNotifications } from '../controllers/notifications';
import { defineRoute } from './defineRoute';

export const notificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/notifications',
    summary: "List the user's notifications, newest first",
    access: 'signed_in',
    query: pageQuerySchema,
    response: notificationListSchema,
    handle: (context, { viewer, query }) => listNotifications(context, viewer, query),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications/poll',
    summary: 'Wait for notifications newer than a cursor',
    access: 'signed_in',
    query: notificationPollQuerySchema,
    response: notificationPollSchema,
    handle: (context, { viewer, query }) => pollNotifications(context, viewer, query),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark an inclusive range of notifications as read',
    access: 'signed_in',
    body: markNotificationsReadSchema,
    handle: (context, { viewer, body }) => markNotificationsRead(context, viewer, body),
  }),
];
