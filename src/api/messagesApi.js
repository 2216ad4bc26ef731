/** @import { Message, PaginatedInboxThreadList, PaginatedMessageList, Thread, UnreadCount } from './schema' */
import { api } from './api';
import { PAGINATED, PERSISTED } from './endpointOptions';

export const messagesApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {PaginatedInboxThreadList} */
    getInbox: build.infiniteQuery({
      ...PAGINATED,
      ...PERSISTED,
      query: ({ pageParam }) => ({
        url: '/threads',
        params: { cursor: pageParam },
      }),
      providesTags: ['Messages'],
    }),
    /** @returns {UnreadCount} */
    getUnreadMessageCount: build.query({
      ...PERSISTED,
      query: () => ({ url: '/threads/unread-count' }),
      providesTags: ['Messages'],
    }),
    /** @returns {Thread} */
    getThread: build.query({
      ...PERSISTED,
      query: patientId => ({ url: `/threads/${patientId}` }),
      providesTags: ['Messages'],
    }),
    /** @returns {PaginatedMessageList} */
    getMessages: build.infiniteQuery({
      ...PAGINATED,
      ...PERSISTED,
      query: ({ queryArg: patientId, pageParam }) => ({
        url: `/threads/${patientId}/messages`,
        params: { cursor: pageParam },
      }),
      providesTags: ['Messages'],
    }),
    /** @returns {Message} */
    sendMessage: build.mutation({
      query: ({ patientId, body, idempotencyKey }) => ({
        url: `/threads/${patientId}/messages`,
        method: 'POST',
        body: { body, idempotencyKey },
      }),
      invalidatesTags: ['Messages'],
    }),
    markMessagesRead: build.mutation({
      query: ({ patientId, lastMessageId }) => ({
        url: `/threads/${patientId}/read`,
        method: 'POST',
        body: { lastMessageId },
      }),
      invalidatesTags: (result, error) =>
        error ? [] : ['Messages', 'Notifications'],
    }),
    resolveThread: build.mutation({
      query: patientId => ({
        url: `/threads/${patientId}/resolve`,
        method: 'POST',
      }),
      invalidatesTags: ['Messages'],
    }),
  }),
});

export const {
  useGetInboxInfiniteQuery,
  useGetMessagesInfiniteQuery,
  useGetThreadQuery,
  useGetUnreadMessageCountQuery,
  useMarkMessagesReadMutation,
  useResolveThreadMutation,
  useSendMessageMutation,
} = messagesApi;
