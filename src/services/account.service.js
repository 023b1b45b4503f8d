import {api} from './api';

function createAuthRequest(path, data) {
  return {method: 'POST', url: `/auth/${path}`, data, isPublic: true};
}

// The tokens go to the HTTP client and never into the store.
function defineSignInEndpoint(builder, path) {
  return builder.mutation({
    async queryFn(input, {extra}, options, sendQuery) {
      const {data, error} = await sendQuery(createAuthRequest(path, input));
      if (error) {
        return {error};
      }
      await extra.httpClient.startSession(data);
      return {data: null};
    },
  });
}

function definePostEndpoint(builder, url, invalidatedTags = []) {
  return builder.mutation({
    query: data => ({method: 'POST', url, data}),
    invalidatesTags: invalidatedTags,
  });
}

export const {endpoints: accountEndpoints} = api.injectEndpoints({
  endpoints: builder => ({
    signIn: defineSignInEndpoint(builder, 'login'),
    registerCompany: defineSignInEndpoint(builder, 'register-company'),
    setPassword: defineSignInEndpoint(builder, 'set-password'),
    requestPasswordReset: builder.mutation({
      query: input => createAuthRequest('forgot-password', input),
    }),
    getLocaleOptions: builder.query({
      query: () => ({url: '/locale-options', isPublic: true}),
    }),
    getProfile: builder.query({
      query: () => ({url: '/me'}),
      providesTags: ['Person', 'Settings'],
    }),
    getAccount: builder.query({
      query: () => ({url: '/me/account'}),
      providesTags: ['Person'],
    }),
    changePassword: definePostEndpoint(builder, '/me/password'),
    requestEmailChange: definePostEndpoint(builder, '/me/email', ['Person']),
    confirmEmailChange: definePostEndpoint(builder, '/me/email/confirm', [
      'Person',
    ]),
    endOtherSessions: builder.mutation({
      query: () => ({method: 'DELETE', url: '/me/other-sessions'}),
    }),
    deleteAccount: definePostEndpoint(builder, '/me/delete'),
    deleteCompany: definePostEndpoint(builder, '/admin/company/delete'),
    getHome: builder.query({
      query: () => ({url: '/home'}),
      providesTags: ['Attendance', 'Notification', 'Request'],
    }),
  }),
});
