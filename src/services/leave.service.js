import {api} from './api';
import {REQUEST_DEPENDENT_TAGS} from './requests.service';

export const {endpoints: leaveEndpoints} = api.injectEndpoints({
  endpoints: builder => ({
    grantLeave: builder.mutation({
      query: fields => ({
        method: 'POST',
        url: '/requests',
        data: {...fields, type: 'leave'},
      }),
      invalidatesTags: REQUEST_DEPENDENT_TAGS,
    }),
  }),
});
