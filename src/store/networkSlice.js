import {createSlice} from '@reduxjs/toolkit';

export const networkSlice = createSlice({
  name: 'isOnline',
  initialState: true,
  reducers: {setIsOnline: (state, {payload}) => payload},
});

export const {setIsOnline} = networkSlice.actions;
export const selectIsOnline = networkSlice.selectSlice;
