import {api, defineListEndpoint} from './api';

const providesTags = ['Request'];

// Approved leave changes attendance, and any decision a pay run's pending count.
export const REQUEST_DEPENDENT_TAGS = ['Request', 'Attendance', 'Pay'];
const invalidatesTags = REQUEST_DEPENDENT_TAGS;

export const {endpoints: requestEndpoints} = api.injectEndpoints({
  endpoints: builder => ({
    listRequests: defineListEndpoint(builder, {
      query: params => ({url: '/requests', params}),
      providesTags,
    }),
    getRequest: builder.query({
      query: id => ({url: `/requests/${id}`}),
      providesTags,
    }),
    listLeaveBalances: builder.query({
      query: params => ({
        url: '/leave-balances',
        params: {...params, limit: 200},
      }),
      providesTags,
    }),
    withdrawRequest: builder.mutation({
      query: id => ({
        method: 'POST',
        url: `/requests/${id}/withdraw`,
        data: {},
      }),
      invalidatesTags,
    }),
    decideRequest: builder.mutation({
      query: ({id, ...data}) => ({
        method: 'POST',
        url: `/requests/${id}/decide`,
        data,
      }),
      invalidatesTags,
    }),
  }),
});
