import {api, defineListEndpoint} from './api';

// Headcounts, day statuses, approvers and pay lines derive from people.
export const PERSON_DEPENDENT_TAGS = ['Person', 'Attendance', 'Request', 'Pay'];

export const {endpoints: peopleEndpoints} = api.injectEndpoints({
  endpoints: builder => ({
    listPeople: defineListEndpoint(builder, {
      query: params => ({url: '/admin/people', params}),
      providesTags: ['Person'],
    }),
    getPerson: builder.query({
      query: id => ({url: `/admin/people/${id}`}),
      providesTags: ['Person'],
    }),
    savePerson: builder.mutation({
      query: ({id, ...data}) =>
        id
          ? {method: 'PATCH', url: `/admin/people/${id}`, data}
          : {method: 'POST', url: '/admin/people', data},
      invalidatesTags: PERSON_DEPENDENT_TAGS,
    }),
    resendInvitation: builder.mutation({
      query: id => ({
        method: 'POST',
        url: `/admin/people/${id}/invitation`,
        data: {},
      }),
      invalidatesTags: ['Person'],
    }),
    listPersonEntitlements: defineListEndpoint(builder, {
      query: params => ({url: '/leave-balances', params}),
      providesTags: ['Request', 'Settings'],
    }),
    setLeaveEntitlement: builder.mutation({
      query: ({employeeId, ...data}) => ({
        method: 'PUT',
        url: `/admin/people/${employeeId}/leave-entitlement`,
        data,
      }),
      // Every query that returns a leave balance provides this tag.
      invalidatesTags: ['Request'],
    }),
  }),
});
