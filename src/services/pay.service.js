import {api, defineListEndpoint} from './api';
import {shareCsvExport} from './export.service';

const PAY_RUNS_URL = '/admin/pay-runs';
const ADJUSTMENTS_URL = '/admin/pay-adjustments';

// A retry after a lost answer finds the record gone, which is success.
function defineDeletion(builder, url) {
  return builder.mutation({
    async queryFn(id, queryApi, options, sendQuery) {
      const {error} = await sendQuery({method: 'DELETE', url: `${url}/${id}`});
      return error && error.code !== 'not_found' ? {error} : {data: null};
    },
    invalidatesTags: ['Pay'],
  });
}

export const {endpoints: payEndpoints} = api.injectEndpoints({
  endpoints: builder => ({
    listPayslips: defineListEndpoint(builder, {
      query: () => ({url: '/payslips'}),
      providesTags: ['Pay'],
    }),
    // With `payRunId` the line is read as HR, which includes drafts.
    getPayLine: builder.query({
      query: ({id, payRunId}) => ({
        url: payRunId
          ? `${PAY_RUNS_URL}/${payRunId}/lines/${id}`
          : `/payslips/${id}`,
      }),
      providesTags: ['Pay'],
    }),
    listPayRuns: defineListEndpoint(builder, {
      query: () => ({url: PAY_RUNS_URL}),
      providesTags: ['Pay'],
    }),
    // Returns `{run}`, which is null for a month that has not been run.
    getPayMonth: builder.query({
      async queryFn(month, queryApi, options, sendQuery) {
        const listResult = await sendQuery({
          url: PAY_RUNS_URL,
          params: {month},
        });
        const id = listResult.data?.items[0]?.id;
        const {data, error, meta} = id
          ? await sendQuery({url: `${PAY_RUNS_URL}/${id}`})
          : {...listResult, data: null};
        return error ? {error} : {data: {run: data}, meta};
      },
      providesTags: ['Pay'],
    }),
    // The run's `version` is part of the argument only as a cache key: a rerun
    // replaces every line.
    listPayLines: defineListEndpoint(builder, {
      query: ({payRunId, search, flag}) => ({
        url: `${PAY_RUNS_URL}/${payRunId}/lines`,
        params: {search, flag},
      }),
    }),
    runPayMonth: builder.mutation({
      query: month => ({
        method: 'POST',
        url: `${PAY_RUNS_URL}/run`,
        data: {month},
      }),
      invalidatesTags: ['Pay'],
    }),
    discardPayRun: defineDeletion(builder, PAY_RUNS_URL),
    addPayAdjustment: builder.mutation({
      query: data => ({method: 'POST', url: ADJUSTMENTS_URL, data}),
    }),
    editPayAdjustment: builder.mutation({
      query: ({id, ...data}) => ({
        method: 'PATCH',
        url: `${ADJUSTMENTS_URL}/${id}`,
        data,
      }),
    }),
    removePayAdjustment: defineDeletion(builder, ADJUSTMENTS_URL),
    lockPayRun: builder.mutation({
      query: ({id, version}) => ({
        method: 'POST',
        url: `${PAY_RUNS_URL}/${id}/lock`,
        data: {version},
      }),
      invalidatesTags: ['Notification', 'Pay', 'Request', 'Settings'],
    }),
  }),
});

export function sharePayRunCsv(services, {id, month, status}) {
  return shareCsvExport(services, {
    url: `${PAY_RUNS_URL}/${id}/export`,
    fileName: `pay-run-${month}-${status}.csv`,
  });
}
