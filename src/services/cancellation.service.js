import {api} from './api';
import {REQUEST_DEPENDENT_TAGS} from './requests.service';

export const {endpoints: cancellationEndpoints} = api.injectEndpoints({
  endpoints: builder => ({
    // Returns no `meta`, so that an outdated effect is never shown from a snapshot.
    getCancellationEffect: builder.query({
      async queryFn({id, ...params}, queryApi, options, sendQuery) {
        const {data, error} = await sendQuery({
          url: `/requests/${id}/cancellation-effect`,
          params,
        });
        return error ? {error} : {data};
      },
      keepUnusedDataFor: 0,
    }),
    cancelRequest: builder.mutation({
      query: ({id, ...data}) => ({
        method: 'POST',
        url: `/requests/${id}/cancel`,
        data,
      }),
      invalidatesTags: REQUEST_DEPENDENT_TAGS,
    }),
  }),
});
