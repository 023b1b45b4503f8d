import {FILE_TRANSFER_TIMEOUT_MS} from '../config/constants';
import {api} from './api';

function readDataUri(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const {endpoints: uploadEndpoints} = api.injectEndpoints({
  endpoints: builder => ({
    // Returns no `meta`, which keeps the image bytes out of the snapshots.
    downloadImage: builder.query({
      async queryFn(url, queryApi, options, sendQuery) {
        const {data, error} = await sendQuery({
          url,
          responseType: 'blob',
          timeout: FILE_TRANSFER_TIMEOUT_MS,
        });
        return error ? {error} : {data: await readDataUri(data)};
      },
    }),
  }),
});
