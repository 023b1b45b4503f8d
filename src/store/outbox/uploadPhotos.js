import {UNKNOWN_UPLOAD_MESSAGE} from '@tallyday/domain/uploads/upload';
import {FILE_TRANSFER_TIMEOUT_MS} from '../../config/constants';
import {HttpError} from '../../services/http.service';

const MISSING_PHOTO = {
  statusCode: 422,
  code: 'validation_failed',
  message: 'A photo is no longer on this phone. Remove it and add it again.',
};

export async function uploadPhoto({fileName}, photoIndex, transport) {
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

/** Each `url` is saved at once, so a retry sends an identical body. */
async function uploadPhotos(localPhotos, transport) {
  const photos = [...localPhotos];
  for (const [photoIndex, photo] of localPhotos.entries()) {
    if (!photo.url) {
      photos[photoIndex] = await uploadPhoto(photo, photoIndex, transport);
      await transport.saveChanges({photos: [...photos]});
    }
  }
  return photos;
}

function isUnknownUploadError({body}) {
  return Object.values(body?.fields ?? {}).includes(UNKNOWN_UPLOAD_MESSAGE);
}

/**
 * Uploads `photos`, and returns the result of `sendPhotos(uploadedPhotos)`. The
 * server removes an upload that stays unattached, so that one is uploaded again.
 */
export async function sendWithUploads(photos, transport, sendPhotos) {
  try {
    return await sendPhotos(await uploadPhotos(photos, transport));
  } catch (error) {
    if (!isUnknownUploadError(error)) {
      throw error;
    }
  }
  const localPhotos = photos.map(photo =>
    photo.fileName ? {fileName: photo.fileName} : photo,
  );
  return sendPhotos(await uploadPhotos(localPhotos, transport));
}
