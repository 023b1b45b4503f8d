import {api, defineListEndpoint} from './api';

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
    listMileageTotals: defineListEndpoint(builder, {
      query: params => ({url: '/mileage/report', params}),
      providesTags,
    }),
    listOpeningDistances: builder.query({
      query: employeeId => ({
        url: `/admin/people/${employeeId}/opening-distances`,
      }),
      providesTags,
    }),
    previewOpeningDistance: builder.query({
      query: ({employeeId, ...data}) => ({
        method: 'POST',
        url: `/admin/people/${employeeId}/opening-distances/preview`,
        data,
      }),
    }),
    setOpeningDistance: builder.mutation({
      query: ({employeeId, ...data}) => ({
        method: 'PUT',
        url: `/admin/people/${employeeId}/opening-distances`,
        data,
      }),
      invalidatesTags: ['Request', 'Pay', 'Person'],
    }),
    saveRateTable: builder.mutation({
      query: ({vehicleTypeId, ...data}) => ({
        method: 'POST',
        url: `/admin/vehicle-types/${vehicleTypeId}/rates`,
        data,
      }),
      invalidatesTags: ['Settings', 'Request'],
    }),
    deleteRateTable: builder.mutation({
      query: ({vehicleTypeId, effectiveDate}) => ({
        method: 'DELETE',
        url: `/admin/vehicle-types/${vehicleTypeId}/terms/tiers/${effectiveDate}`,
      }),
      invalidatesTags: ['Settings', 'Request'],
    }),
  }),
});

/** Always asks the server: a statement must not come from the cache. */
export async function fetchMileageStatement({httpClient}, params) {
  return (await httpClient.sendRequest({url: '/mileage/statement', params}))
    .data;
}
