import {api, defineListEndpoint} from './api';
import {REQUEST_DEPENDENT_TAGS} from './requests.service';

export const {endpoints: leaveEndpoints} = api.injectEndpoints({
  endpoints: builder => ({
    listUpcomingLeave: defineListEndpoint(builder, {
      query: params => ({url: '/team/leave', params}),
      providesTags: ['Request', 'Person'],
    }),
    enterLeaveOnBehalf: builder.mutation({
      query: fields => ({
        method: 'POST',
        url: '/requests',
        data: {...fields, type: 'leave'},
      }),
      invalidatesTags: REQUEST_DEPENDENT_TAGS,
    }),
  }),
});
