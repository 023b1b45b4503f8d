import {FILE_TRANSFER_TIMEOUT_MS} from '../../config/constants';
import {HttpError} from '../../services/http.service';

const MISSING_PHOTO = {
  statusCode: 422,
  code: 'validation_failed',
  message: 'A photo is no longer on this phone. Remove it and add it again.',
};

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

/** Returns the photos' urls. Each is saved at once, so a retry sends an identical body. */
export async function uploadPhotos(entry, transport) {
  const photos = [...entry.photos];
  for (const [photoIndex, photo] of entry.photos.entries()) {
    if (!photo.url) {
      photos[photoIndex] = await uploadPhoto(photo, photoIndex, transport);
      await transport.saveChanges({photos: [...photos]});
    }
  }
  return photos.map(photo => photo.url);
}
