import {createSlice} from '@reduxjs/toolkit';

/** The monitor can be wrong, so the app is also online while the API answers. */
export const networkSlice = createSlice({
  name: 'network',
  initialState: {isMonitorOnline: true, isApiReachable: false},
  reducers: {
    setIsMonitorOnline(state, {payload}) {
      if (payload !== state.isMonitorOnline) {
        state.isMonitorOnline = payload;
        state.isApiReachable = false;
      }
    },
    setIsApiReachable(state, {payload}) {
      state.isApiReachable = payload;
    },
  },
  selectors: {
    selectIsMonitorOnline: state => state.isMonitorOnline,
    selectIsOnline: state => state.isMonitorOnline || state.isApiReachable,
  },
});

export const {setIsMonitorOnline, setIsApiReachable} = networkSlice.actions;
export const {selectIsMonitorOnline, selectIsOnline} = networkSlice.selectors;
