import {isNonRetryableError} from '../retryPolicy';

/** Returns the API body of a request entry whose `photos` are uploaded. */
export function buildRequestData({body, photos, hasPhotoField}) {
  return hasPhotoField
    ? {...body, attachments: photos.map(photo => photo.url)}
    : body;
}

export function postRequest(entry, {sendRequest}, data) {
  return sendRequest({
    method: 'POST',
    url: '/requests',
    data: {...data, idempotencyKey: entry.id},
  });
}

/** A `catch` handler that returns null for the API's 404. */
export function ignoreNotFound(error) {
  if (error.body?.code !== 'not_found') {
    throw error;
  }
  return null;
}

/**
 * Returns the id of the server's draft for `entry`, if it has one. Repeating an
 * unconfirmed creation returns that id, whether or not the first call arrived.
 */
export async function resolveDraftId(entry, transport) {
  if (!entry.unconfirmedDraft) {
    return entry.draftId;
  }
  let draftId = null;
  try {
    draftId = (await postRequest(entry, transport, entry.unconfirmedDraft)).id;
  } catch (error) {
    if (!isNonRetryableError(error)) {
      throw error;
    }
  }
  await transport.saveChanges({draftId, unconfirmedDraft: null});
  return draftId;
}
