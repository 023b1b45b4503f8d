import {useRef} from 'react';
import {uploadPhoto} from '../../store/outbox/uploadPhotos';
import {useServices} from '../common/useServices';

/**
 * For a form that does not use the outbox, returns `uploadPhoto({uri})`, which
 * gives the photo's URL. Each is uploaded once, so a retry sends an identical body.
 */
export function usePhotoUpload() {
  const {platform, httpClient} = useServices();
  const {fileStorage} = platform;
  const urlsByUri = useRef(new Map()).current;
  const transport = {
    fileStorage,
    sendRequest: async config => (await httpClient.sendRequest(config)).data,
    reportProgress() {},
  };
  return async function uploadPickedPhoto({uri}) {
    if (!urlsByUri.has(uri)) {
      const fileName = await fileStorage.storeFile(uri);
      const {url} = await uploadPhoto({fileName}, 0, transport).finally(() =>
        fileStorage.deleteFile(fileName),
      );
      urlsByUri.set(uri, url);
    }
    return urlsByUri.get(uri);
  };
}
