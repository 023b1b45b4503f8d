import {api, defineListEndpoint} from './api';

export const {endpoints: notificationEndpoints} = api.injectEndpoints({
  endpoints: builder => ({
    listNotifications: defineListEndpoint(builder, {
      query: () => ({url: '/notifications'}),
      providesTags: ['Notification'],
    }),
    markNotificationsRead: builder.mutation({
      query: ids => ({method: 'POST', url: '/notifications/read', data: {ids}}),
      invalidatesTags: ['Notification'],
    }),
  }),
});
