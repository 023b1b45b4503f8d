import {api, defineListEndpoint} from './api';

// The profile holds the delegation, and HR's queue depends on it.
const invalidatesTags = ['Person', 'Request'];

export const {endpoints: delegationEndpoints} = api.injectEndpoints({
  endpoints: builder => ({
    listColleagues: defineListEndpoint(builder, {
      query: params => ({url: '/me/colleagues', params}),
    }),
    setDelegation: builder.mutation({
      query: data => ({method: 'PUT', url: '/me/delegation', data}),
      invalidatesTags,
    }),
    endDelegation: builder.mutation({
      query: () => ({method: 'DELETE', url: '/me/delegation'}),
      invalidatesTags,
    }),
  }),
});
