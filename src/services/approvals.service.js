import {api, defineListEndpoint} from './api';

const providesTags = ['Request'];

export const {endpoints: approvalEndpoints} = api.injectEndpoints({
  endpoints: builder => ({
    listApprovals: defineListEndpoint(builder, {
      query: filter => ({
        url: '/approvals/groups',
        params: {...filter, limit: 200},
      }),
      providesTags,
    }),
    listPersonApprovals: defineListEndpoint(builder, {
      query: filter => ({url: '/approvals', params: {...filter, limit: 25}}),
      providesTags,
    }),
    listApprovers: builder.query({
      query: () => ({url: '/admin/approvers'}),
      providesTags,
    }),
    // One batch of `useBulkApproval`, which invalidates the tags after the last.
    approveRequests: builder.mutation({
      query: data => ({method: 'POST', url: '/approvals/approve', data}),
    }),
    saveReminderSetting: builder.mutation({
      query: data => ({method: 'PUT', url: '/me/approval-reminders', data}),
      invalidatesTags: ['Person'],
    }),
  }),
});
