import {getEpochMinute} from '@tallyday/domain/attendance/punches';
import {selectSnapshot} from '../store/snapshotsSlice';
import {api, defineListEndpoint} from './api';

const NOT_MODIFIED = 304;

// Responses are `no-store`, so the ETag is kept with the data that it describes.
async function fetchDashboard(params, {getState}, options, sendQuery) {
  const snapshot = selectSnapshot(getState(), 'getDashboard', params);
  const {data, error, meta} = await sendQuery({
    url: '/dashboard',
    params,
    headers: {'If-None-Match': snapshot?.data.etag},
    validateStatus: status => status === 200 || status === NOT_MODIFIED,
  });
  if (error) {
    return {error};
  }
  if (meta.statusCode !== NOT_MODIFIED) {
    return {data: {...data, etag: meta.etag}, meta};
  }
  // Only "Last updated" changes, and it shows minutes: one write a minute is enough.
  const isPersistable =
    getEpochMinute(meta.requestedAt) !== getEpochMinute(snapshot.requestedAt);
  return {data: snapshot.data, meta: {...meta, isPersistable}};
}

export const {endpoints: dashboardEndpoints} = api.injectEndpoints({
  endpoints: builder => ({
    getDashboard: builder.query({
      queryFn: fetchDashboard,
      providesTags: ['Attendance', 'Request'],
    }),
    listMonthReport: defineListEndpoint(builder, {
      query: params => ({url: '/timesheet', params}),
      providesTags: ['Attendance', 'Person'],
    }),
    listExceptions: defineListEndpoint(builder, {
      query: params => ({url: '/timesheet/exceptions', params}),
      providesTags: ['Attendance', 'Person'],
    }),
    listTeam: defineListEndpoint(builder, {
      query: params => ({url: '/team', params}),
      providesTags: ['Attendance', 'Person'],
    }),
  }),
});
