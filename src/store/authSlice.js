import {createSlice} from '@reduxjs/toolkit';

export const authSlice = createSlice({
  name: 'auth',
  initialState: {isRestored: false, employeeId: null},
  reducers: {
    setEmployeeId: (state, {payload}) => ({
      isRestored: true,
      employeeId: payload,
    }),
  },
});

export const {setEmployeeId} = authSlice.actions;
export const selectAuth = authSlice.selectSlice;
