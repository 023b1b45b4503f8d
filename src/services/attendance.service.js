import {api} from './api';

export const {endpoints: attendanceEndpoints} = api.injectEndpoints({
  endpoints: builder => ({
    getAttendanceMonth: builder.query({
      query: params => ({url: '/attendance', params}),
      providesTags: ['Attendance'],
    }),
    addMissedPunch: builder.mutation({
      query: data => ({method: 'POST', url: '/attendance/corrections', data}),
      invalidatesTags: ['Attendance'],
    }),
    voidPunch: builder.mutation({
      query: ({id, ...data}) => ({
        method: 'POST',
        url: `/attendance/${id}/void`,
        data,
      }),
      invalidatesTags: ['Attendance'],
    }),
  }),
});
