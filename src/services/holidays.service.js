import {api} from './api';
import {SETTINGS_DEPENDENT_TAGS} from './settings.service';

export const {endpoints: holidayEndpoints} = api.injectEndpoints({
  endpoints: builder => ({
    listPublicHolidays: builder.query({
      query: params => ({url: '/admin/public-holidays', params}),
    }),
    addHolidays: builder.mutation({
      query: holidays => ({
        method: 'POST',
        url: '/admin/holidays/batch',
        data: {holidays},
      }),
      invalidatesTags: SETTINGS_DEPENDENT_TAGS,
    }),
  }),
});
