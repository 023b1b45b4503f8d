import {createSlice, isFulfilled} from '@reduxjs/toolkit';

/**
 * The employee whose deletion was sent but not answered, kept across a restart.
 * If the server then revokes their session, the deletion succeeded.
 */
export const accountDeletionSlice = createSlice({
  name: 'accountDeletion',
  initialState: {pending: null},
  reducers: {
    /** `payload` is `{employeeId, timeoutAt}`, or null. */
    setPendingDeletion(state, {payload}) {
      state.pending = payload;
    },
  },
  // An authenticated response after that call's timeout proves that the account still exists.
  extraReducers: builder =>
    builder.addMatcher(isFulfilled, (state, {meta: {baseQueryMeta}}) => {
      if (
        baseQueryMeta?.isPersistable &&
        baseQueryMeta.requestedAt > state.pending?.timeoutAt
      ) {
        state.pending = null;
      }
    }),
  selectors: {selectDeletingEmployeeId: state => state.pending?.employeeId},
});

export const {setPendingDeletion} = accountDeletionSlice.actions;
export const {selectDeletingEmployeeId} = accountDeletionSlice.selectors;
