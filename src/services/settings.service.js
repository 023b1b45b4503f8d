import {api} from './api';

// Day statuses, leave balances and pay lines derive from settings.
export const SETTINGS_DEPENDENT_TAGS = [
  'Settings',
  'Attendance',
  'Request',
  'Pay',
];

export const {endpoints: settingsEndpoints} = api.injectEndpoints({
  endpoints: builder => ({
    updateSettings: builder.mutation({
      query: data => ({method: 'PATCH', url: '/admin/settings', data}),
      invalidatesTags: SETTINGS_DEPENDENT_TAGS,
    }),
    saveCatalogEntry: builder.mutation({
      query: ({path, id, ...data}) =>
        id
          ? {method: 'PATCH', url: `${path}/${id}`, data}
          : {method: 'POST', url: path, data},
      invalidatesTags: SETTINGS_DEPENDENT_TAGS,
    }),
    removeDatedValue: builder.mutation({
      query: ({path, field, effectiveDate}) => ({
        method: 'DELETE',
        url: `${path}/terms/${field}/${effectiveDate}`,
      }),
      invalidatesTags: ['Person', ...SETTINGS_DEPENDENT_TAGS],
    }),
    deleteCatalogEntry: builder.mutation({
      query: ({path, id}) => ({method: 'DELETE', url: `${path}/${id}`}),
      invalidatesTags: SETTINGS_DEPENDENT_TAGS,
    }),
  }),
});
