import {api, defineListEndpoint} from './api';

export const {endpoints: auditEndpoints} = api.injectEndpoints({
  endpoints: builder => ({
    listAuditEvents: defineListEndpoint(builder, {
      query: params => ({url: '/admin/audit-events', params}),
      providesTags: ['Person', 'Settings', 'Pay'],
    }),
  }),
});
