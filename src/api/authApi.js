/** @import { Session } from './schema' */
import { Platform } from 'react-native';

import { i18n } from '../i18n/i18n';
import { getDeviceTimeZone } from '../utils/timeFormat';
import { api } from './api';

const PUBLIC_POST = { method: 'POST', isPublic: true };

/** The name labels the session in Settings. The other fields are a new account's defaults. */
function describeDevice() {
  return {
    deviceName: Platform.select({
      ios: Platform.isPad ? 'iPad' : 'iPhone',
      android: Platform.constants?.Model,
    }),
    language: i18n.language,
    timeZone: getDeviceTimeZone(),
  };
}

const authApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {Session} */
    signUp: build.mutation({
      query: body => ({
        url: '/auth/signup',
        ...PUBLIC_POST,
        body: { ...body, ...describeDevice() },
      }),
    }),
    /** @returns {Session} */
    signInWithPassword: build.mutation({
      query: body => ({
        url: '/auth/login',
        ...PUBLIC_POST,
        body: { ...body, ...describeDevice() },
      }),
    }),
    requestSignInCode: build.mutation({
      query: ({ email }) => ({
        url: '/auth/code/request',
        ...PUBLIC_POST,
        body: { email, language: i18n.language },
      }),
    }),
    checkSignInCode: build.mutation({
      query: body => ({ url: '/auth/code/check', ...PUBLIC_POST, body }),
    }),
    /** @returns {Session} */
    signInWithCode: build.mutation({
      query: body => ({
        url: '/auth/code/verify',
        ...PUBLIC_POST,
        body: { ...body, ...describeDevice() },
      }),
    }),
    /** @returns {Session} */
    resetPassword: build.mutation({
      query: body => ({
        url: '/auth/password/reset',
        ...PUBLIC_POST,
        body: { ...body, ...describeDevice() },
      }),
    }),
  }),
});

export const {
  useCheckSignInCodeMutation,
  useRequestSignInCodeMutation,
  useResetPasswordMutation,
  useSignInWithCodeMutation,
  useSignInWithPasswordMutation,
  useSignUpMutation,
} = authApi;
