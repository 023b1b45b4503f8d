import {FILE_TRANSFER_TIMEOUT_MS} from '../config/constants';
import {api} from './api';
import {shareCsvExport} from './export.service';
import {PERSON_DEPENDENT_TAGS} from './people.service';

export const {endpoints: importEndpoints} = api.injectEndpoints({
  endpoints: builder => ({
    getInvitationSummary: builder.query({
      query: () => ({url: '/admin/invitations'}),
      providesTags: ['Person'],
    }),
    inviteEveryone: builder.mutation({
      query: () => ({
        method: 'POST',
        url: '/admin/invitations',
        data: {},
        timeout: FILE_TRANSFER_TIMEOUT_MS,
      }),
      invalidatesTags: ['Person'],
    }),
  }),
});

/** A file and its thousands of rows stay out of the store, so this is not an endpoint. */
export async function sendPeopleFile({httpClient}, file, params) {
  const requestedAt = Date.now();
  const data = new FormData();
  data.append('file', file.uploadPart);
  const response = await httpClient.sendRequest({
    method: 'POST',
    url: '/admin/imports/people',
    params,
    data,
    headers: {'Content-Type': 'multipart/form-data'},
    timeout: FILE_TRANSFER_TIMEOUT_MS,
  });
  return {...response.data, requestedAt};
}

export const invalidatePeople = () =>
  api.util.invalidateTags(PERSON_DEPENDENT_TAGS);

export function sharePeopleTemplate(services) {
  return shareCsvExport(services, {
    url: '/admin/imports/people/template',
    fileName: 'people-template.csv',
  });
}
