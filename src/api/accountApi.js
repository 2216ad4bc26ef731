/** @import { DeviceSession, User } from './schema' */
import { discardSelfHarmAnswers } from '../store/selfHarmAnswerQueue';
import { updateSessionUser } from '../store/sessionThunks';
import { api, CACHE_TAGS } from './api';
import { dispatchOnSuccess } from './endpointOptions';

const storeReturnedUser = dispatchOnSuccess(updateSessionUser);

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {User} */
    getAccount: build.query({
      query: () => ({ url: '/account' }),
      onQueryStarted: storeReturnedUser,
      // Saving the profile can change the time zone.
      providesTags: ['Account', 'Profile'],
    }),
    /** @returns {User} */
    updateAccount: build.mutation({
      query: body => ({ url: '/account', method: 'PATCH', body }),
      onQueryStarted: storeReturnedUser,
      // The server words and dates many responses by the user's language and time zone.
      invalidatesTags: user => (user ? CACHE_TAGS : []),
    }),
    /** @returns {User} */
    changePassword: build.mutation({
      query: body => ({ url: '/account/password', method: 'PUT', body }),
      onQueryStarted: storeReturnedUser,
    }),
    requestVerificationCode: build.mutation({
      query: body => ({ url: '/account/email/request', method: 'POST', body }),
    }),
    /** @returns {User} */
    verifyEmail: build.mutation({
      query: body => ({ url: '/account/email/verify', method: 'POST', body }),
      onQueryStarted: storeReturnedUser,
    }),
    /** @returns {DeviceSession[]} */
    getDevices: build.query({
      query: () => ({ url: '/account/devices' }),
      providesTags: ['Account'],
    }),
    signOutDevice: build.mutation({
      query: id => ({ url: `/account/devices/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Account'],
    }),
    signOutOtherDevices: build.mutation({
      query: () => ({ url: '/account/devices', method: 'DELETE' }),
      invalidatesTags: ['Account'],
    }),
    deleteAccount: build.mutation({
      query: body => ({ url: '/account/delete', method: 'POST', body }),
      onQueryStarted: dispatchOnSuccess(discardSelfHarmAnswers),
    }),
  }),
});

export const {
  useChangePasswordMutation,
  useDeleteAccountMutation,
  useGetAccountQuery,
  useGetDevicesQuery,
  useRequestVerificationCodeMutation,
  useSignOutDeviceMutation,
  useSignOutOtherDevicesMutation,
  useUpdateAccountMutation,
  useVerifyEmailMutation,
} = accountApi;
