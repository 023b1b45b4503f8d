import {createSlice} from '@reduxjs/toolkit';

/**
 * The request forms with unsaved input, by outbox entry id, kept across a restart.
 * Each has its `employeeId`, route `params` and `values`, which are null once it
 * is closed, and `fileNames`: the durable copy of each picked photo, by uri.
 */
export const openFormsSlice = createSlice({
  name: 'openForms',
  initialState: {forms: {}},
  reducers: {
    saveOpenForm({forms}, {payload}) {
      forms[payload.entryId] = {
        fileNames: {},
        ...forms[payload.entryId],
        ...payload,
      };
    },
    addOpenFormFile({forms}, {payload: {entryId, uri, fileName}}) {
      forms[entryId] ??= {entryId, values: null, fileNames: {}};
      forms[entryId].fileNames[uri] = fileName;
    },
    closeOpenForm({forms}, {payload: entryId}) {
      if (forms[entryId]) {
        forms[entryId].values = null;
      }
    },
    removeOpenForm({forms}, {payload: entryId}) {
      delete forms[entryId];
    },
  },
  selectors: {selectOpenForms: state => state.forms},
});

export const {saveOpenForm, addOpenFormFile, closeOpenForm, removeOpenForm} =
  openFormsSlice.actions;
export const {selectOpenForms} = openFormsSlice.selectors;
