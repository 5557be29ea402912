import {
  type MarkNotificationsReadRequest,
  type NotificationPage,
  notificationPageSchema,
} from '@putlog/domain';
import { baseApi, CURSOR_PAGINATION_OPTIONS } from './baseApi';
import { noContentSchema } from './transport';

export const notificationsApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Notifications'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getNotifications: build.infiniteQuery<NotificationPage, undefined, string | null>({
        infiniteQueryOptions: CURSOR_PAGINATION_OPTIONS,
        query: ({ pageParam }) => ({
          url: '/notifications',
          params: { cursor: pageParam ?? undefined },
          schema: notificationPageSchema,
        }),
        providesTags: ['Notifications'],
      }),
      markNotificationsRead: build.mutation<unknown, MarkNotificationsReadRequest>({
        query: (data) => ({
          url: '/notifications/read',
          method: 'POST',
          data,
          schema: noContentSchema,
        }),
        invalidatesTags: ['Notifications'],
      }),
    }),
  });

export const { useGetNotificationsInfiniteQuery, useMarkNotificationsReadMutation } =
  notificationsApi;
