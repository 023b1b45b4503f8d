// The last successful response of each query, persisted for offline use. RTK
// Query's own cache evicts unused entries and cannot restore one that was saved
// while it was being refetched.
import {createSlice, isFulfilled, isRejectedWithValue} from '@reduxjs/toolkit';
import {defaultSerializeQueryArgs} from '@reduxjs/toolkit/query/react';
import {setEmployeeId} from './authSlice';

const MAX_EVICTABLE_SNAPSHOTS = 30;

// Opening the app and logging a trip offline rely on these.
const PINNED_ENDPOINTS = [
  'getProfile',
  'getHome',
  'listMileageRoutes',
  'getMileageSuggestions',
];

/** Whether `error` means that the caller may no longer see the data. */
export function isAccessError(error) {
  return error?.code === 'forbidden' || error?.code === 'not_found';
}

function isPersistableResponse(action) {
  return (
    isFulfilled(action) &&
    action.meta.arg.type === 'query' &&
    Boolean(action.meta.baseQueryMeta?.isPersistable)
  );
}

function saveSnapshot(state, {payload, meta}) {
  const {entries} = state;
  // Reinserting keeps the keys in order of last use.
  state.entries = Object.fromEntries([
    ...Object.entries(entries).filter(
      ([key]) => key !== meta.arg.queryCacheKey,
    ),
    [
      meta.arg.queryCacheKey,
      {
        data: payload.pages ? {pages: payload.pages.slice(0, 1)} : payload,
        requestedAt: meta.baseQueryMeta.requestedAt,
        isPinned: PINNED_ENDPOINTS.includes(meta.arg.endpointName),
      },
    ],
  ]);
  Object.keys(state.entries)
    .filter(key => !state.entries[key].isPinned)
    .slice(0, -MAX_EVICTABLE_SNAPSHOTS)
    .forEach(key => delete state.entries[key]);
}

export const snapshotsSlice = createSlice({
  name: 'snapshots',
  initialState: {employeeId: null, entries: {}},
  reducers: {
    dropUnpinnedSnapshots(state) {
      state.entries = Object.fromEntries(
        Object.entries(state.entries).filter(([, {isPinned}]) => isPinned),
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(setEmployeeId, (state, {payload}) =>
        payload === state.employeeId
          ? state
          : {employeeId: payload, entries: {}},
      )
      .addMatcher(isPersistableResponse, saveSnapshot)
      .addMatcher(isRejectedWithValue, (state, {payload, meta}) => {
        if (isAccessError(payload)) {
          delete state.entries[meta.arg.queryCacheKey];
        }
      }),
});

export const {dropUnpinnedSnapshots} = snapshotsSlice.actions;

export function selectSnapshot(state, endpointName, queryArgs) {
  return state.snapshots.entries[
    defaultSerializeQueryArgs({endpointName, queryArgs})
  ];
}
