import {createSlice} from '@reduxjs/toolkit';

/** Choices that stay on this phone across sign-outs. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {hiddenChecklistCompanyIds: []},
  reducers: {
    hideChecklist(state, {payload: companyId}) {
      state.hiddenChecklistCompanyIds.push(companyId);
    },
  },
  selectors: {
    selectIsChecklistHidden: (state, companyId) =>
      state.hiddenChecklistCompanyIds.includes(companyId),
  },
});

export const {hideChecklist} = preferencesSlice.actions;
export const {selectIsChecklistHidden} = preferencesSlice.selectors;
