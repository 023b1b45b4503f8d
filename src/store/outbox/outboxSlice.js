import {createSlice} from '@reduxjs/toolkit';

/** A read-only copy of the signed-in employee's outbox, for rendering. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: {entries: [], uploadProgress: null},
  reducers: {
    setOutboxEntries(state, {payload}) {
      state.entries = payload;
    },
    /** `payload` is `{entryId, photoIndex, fraction}`, or null between uploads. */
    setUploadProgress(state, {payload}) {
      state.uploadProgress = payload;
    },
  },
  selectors: {
    selectOutboxEntries: state => state.entries,
    selectUploadProgress: state => state.uploadProgress,
  },
});

export const {setOutboxEntries, setUploadProgress} = outboxSlice.actions;
export const {selectOutboxEntries, selectUploadProgress} =
  outboxSlice.selectors;
