import {FILE_TRANSFER_TIMEOUT_MS} from '../../config/constants';
import {HttpError} from '../../services/http.service';

const RETRYABLE_CODES = [
  'unauthenticated',
  'rate_limited',
  'unexpected_response',
];

const MISSING_PHOTO = {
  statusCode: 422,
  code: 'validation_failed',
  message: 'A photo is no longer on this phone. Remove it and add it again.',
};

/** Whether sending the same entry again would fail with `error` again. */
export function isNonRetryableError(error) {
  const {statusCode, code} = error.body ?? {};
  // A reverse proxy answers 413 itself, without the API's error code.
  return (
    statusCode === 413 ||
    (statusCode >= 400 && statusCode < 500 && !RETRYABLE_CODES.includes(code))
  );
}

async function uploadPhoto({fileName}, photoIndex, transport) {
  const {fileStorage, sendRequest, reportProgress} = transport;
  const filePart = await fileStorage.getUploadPart(fileName);
  if (!filePart) {
    throw new HttpError(MISSING_PHOTO);
  }
  const data = new FormData();
  data.append('file', filePart);
  reportProgress({photoIndex, fraction: 0});
  const {url} = await sendRequest({
    method: 'POST',
    url: '/uploads',
    data,
    headers: {'Content-Type': 'multipart/form-data'},
    timeout: FILE_TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({progress = 0}) =>
      reportProgress({photoIndex, fraction: progress}),
  }).finally(() => reportProgress(null));
  return {fileName, url};
}

// Each url is saved before the next step, so a retry sends an identical body.
async function uploadPhotos(entry, transport) {
  const photos = [...entry.photos];
  for (const [photoIndex, photo] of entry.photos.entries()) {
    if (!photo.url) {
      photos[photoIndex] = await uploadPhoto(photo, photoIndex, transport);
      await transport.saveChanges({photos: [...photos]});
    }
  }
  return photos.map(photo => photo.url);
}

async function sendPunch(entry, transport) {
  const postPunch = photoUrl =>
    transport.sendRequest({
      method: 'POST',
      url: '/attendance',
      data: {...entry.body, photoUrl, idempotencyKey: entry.id},
    });
  let photoUrls;
  try {
    photoUrls = await uploadPhotos(entry, transport);
    return await postPunch(photoUrls[0]);
  } catch (error) {
    const isPhotoRefused =
      isNonRetryableError(error) && (!photoUrls || error.body.fields?.photoUrl);
    if (!isPhotoRefused) {
      throw error;
    }
  }
  // The photo is optional, so its refusal must not cost the punch.
  await transport.saveChanges({photos: []});
  transport.reportDroppedPhoto();
  return postPunch();
}

async function sendEmployeeRequest(entry, transport) {
  const {sendRequest, saveChanges} = transport;
  const data =
    entry.body.type === 'claim'
      ? {...entry.body, attachments: await uploadPhotos(entry, transport)}
      : entry.body;
  if (!entry.draftId) {
    return sendRequest({
      method: 'POST',
      url: '/requests',
      data: {...data, idempotencyKey: entry.id},
    });
  }
  const url = `/requests/${entry.draftId}`;
  if (!entry.isDraftUpdated) {
    const draft = await sendRequest({method: 'PATCH', url, data});
    if (data.isDraft) {
      return draft;
    }
    // If the response to /submit is lost, a second PATCH would be refused.
    await saveChanges({isDraftUpdated: true});
  }
  return sendRequest({method: 'POST', url: `${url}/submit`, data: {}});
}

/** Sends `entry` with its photos and returns the stored record. Safe to repeat. */
export function sendEntry(entry, transport) {
  return entry.kind === 'punch'
    ? sendPunch(entry, transport)
    : sendEmployeeRequest(entry, transport);
}
