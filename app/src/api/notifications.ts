import {
  type NotificationList,
  notificationListSchema,
  type NotificationRange,
  type UserNotification,
} from '@coilside/domain';
import {
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../context/RuntimeContext';
import type { ApiError } from './ApiError';
import { noContentSchema } from './client';
import { useApiInfiniteQuery, useApiQuery } from './useApiQuery';

export const NOTIFICATIONS_KEY = ['notifications'] as const;
const UNREAD_COUNT_KEY = [...NOTIFICATIONS_KEY, 'unreadCount'];

function selectUnreadCount(list: NotificationList): number {
  return list.unreadCount;
}

/** Lists the user's notifications, newest first. */
export function useNotificationsQuery(): UseInfiniteQueryResult<UserNotification[]> {
  return useApiInfiniteQuery({
    queryKey: [...NOTIFICATIONS_KEY, 'list'],
    path: '/notifications',
    schema: notificationListSchema,
    access: 'signed_in',
    staleTime: 0,
  });
}

export function useUnreadCountQuery(): UseQueryResult<number> {
  return useApiQuery({
    queryKey: UNREAD_COUNT_KEY,
    path: '/notifications',
    params: { limit: 1 },
    schema: notificationListSchema,
    select: selectUnreadCount,
    access: 'signed_in',
  });
}

/** The list is not refetched, so the open screen keeps its unread marks. */
export function useMarkNotificationsReadMutation(): UseMutationResult<
  undefined,
  ApiError,
  NotificationRange
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.post('/notifications/read', noContentSchema, { body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: UNREAD_COUNT_KEY }),
  });
}
