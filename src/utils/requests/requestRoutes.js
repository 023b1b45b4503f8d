import {REQUEST_TYPE_DETAILS} from '../../config/requestLabels';

/** Returns the `navigate` arguments of the form of `request`, filled with its fields. */
export function getFormRoute(request, params) {
  const initialFields = {
    ...request,
    photos: request.attachments?.map(url => ({url})),
  };
  return [
    REQUEST_TYPE_DETAILS[request.type].formRouteName,
    {initialFields, ...params},
  ];
}

/** A draft or a queued request opens in its form, and any other in the detail screen. */
export function getRequestRoute(request) {
  if (request.outboxEntry) {
    return [
      REQUEST_TYPE_DETAILS[request.type].formRouteName,
      {entryId: request.outboxEntry.id},
    ];
  }
  return request.status === 'draft'
    ? getFormRoute(request, {draftId: request.id})
    : ['RequestDetail', {id: request.id}];
}
