import {getRequestDescriptor} from './requestDescriptors';

/** Returns the `navigate` arguments of the form of `request`, filled with its fields. */
export function getFormRoute(request, params) {
  const initialFields = {
    ...request,
    photos: request.attachments?.map(url => ({url})),
  };
  return ['RequestForm', {type: request.type, initialFields, ...params}];
}

/** A draft or a queued request opens in its form, if its type has one. */
export function getRequestRoute(request) {
  const {id, type, status, outboxEntry} = request;
  const hasForm = Boolean(getRequestDescriptor(type).Form);
  if (outboxEntry) {
    return hasForm && outboxEntry.kind === 'request'
      ? ['RequestForm', {type, entryId: outboxEntry.id}]
      : ['Outbox'];
  }
  return status === 'draft' && hasForm
    ? getFormRoute(request, {draftId: id})
    : ['RequestDetail', {id}];
}
