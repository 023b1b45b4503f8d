import {api} from './api';

export const {endpoints: commentEndpoints} = api.injectEndpoints({
  endpoints: builder => ({
    addComment: builder.mutation({
      query: ({id, ...data}) => ({
        method: 'POST',
        url: `/requests/${id}/comments`,
        data,
      }),
      invalidatesTags: ['Request'],
    }),
  }),
});
