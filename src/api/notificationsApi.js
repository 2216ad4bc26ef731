/** @import { NotificationPreferences, PaginatedNotificationList, UnreadCount } from './schema' */
import { api } from './api';
import { PAGINATED, PERSISTED } from './endpointOptions';

export const notificationsApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {PaginatedNotificationList} */
    getNotifications: build.infiniteQuery({
      ...PAGINATED,
      ...PERSISTED,
      query: ({ pageParam }) => ({
        url: '/notifications',
        params: { cursor: pageParam },
      }),
      providesTags: ['Notifications'],
    }),
    /** @returns {UnreadCount} */
    getUnreadNotificationCount: build.query({
      ...PERSISTED,
      query: () => ({ url: '/notifications/unread-count' }),
      providesTags: ['Notifications'],
    }),
    markNotificationsRead: build.mutation({
      query: target => ({
        url: '/notifications/read',
        method: 'POST',
        body: target,
      }),
      invalidatesTags: ['Notifications'],
    }),
    markAllNotificationsRead: build.mutation({
      query: () => ({ url: '/notifications/read-all', method: 'POST' }),
      invalidatesTags: ['Notifications'],
    }),
    /** @returns {NotificationPreferences} */
    getNotificationPreferences: build.query({
      ...PERSISTED,
      query: () => ({ url: '/notifications/preferences' }),
      providesTags: ['Account'],
    }),
    /** @returns {NotificationPreferences} */
    updateNotificationPreferences: build.mutation({
      query: changes => ({
        url: '/notifications/preferences',
        method: 'PATCH',
        body: changes,
      }),
      invalidatesTags: ['Account'],
      onQueryStarted(changes, { dispatch, queryFulfilled }) {
        const optimisticUpdate = dispatch(
          notificationsApi.util.updateQueryData(
            'getNotificationPreferences',
            undefined,
            preferences => ({ ...preferences, ...changes }),
          ),
        );
        queryFulfilled.catch(optimisticUpdate.undo);
      },
    }),
  }),
});

export const {
  useGetNotificationPreferencesQuery,
  useGetNotificationsInfiniteQuery,
  useGetUnreadNotificationCountQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationsReadMutation,
  useUpdateNotificationPreferencesMutation,
} = notificationsApi;
