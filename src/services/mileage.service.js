import {api} from './api';

const RECENT_ROUTE_COUNT = 3;

const providesTags = ['Request'];

export const {endpoints: mileageEndpoints} = api.injectEndpoints({
  endpoints: builder => ({
    listMileageRoutes: builder.query({
      query: () => ({
        url: '/mileage/routes',
        params: {limit: RECENT_ROUTE_COUNT},
      }),
      providesTags,
    }),
    getMileageSuggestions: builder.query({
      query: () => ({url: '/mileage/suggestions'}),
      providesTags,
    }),
    getMileageSummary: builder.query({
      query: params => ({url: '/mileage/summary', params}),
      providesTags,
    }),
  }),
});
