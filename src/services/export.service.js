import axios, {AxiosError} from 'axios';
import {FILE_TRANSFER_TIMEOUT_MS} from '../config/constants';

const BYTE_ORDER_MARK = '\uFEFF';

/** Downloads the CSV at `url` and opens the share sheet with it. */
export async function shareCsvExport(
  {httpClient, platform},
  {url, params, fileName},
) {
  const {data} = await httpClient.sendRequest({
    url,
    params,
    responseType: 'text',
    timeout: FILE_TRANSFER_TIMEOUT_MS,
  });
  await platform.documentExporter.shareTextFile({
    fileName,
    mimeType: 'text/csv',
    // Decoding the response drops the mark that makes spreadsheets read UTF-8.
    content: data.replace(/^\uFEFF?/, BYTE_ORDER_MARK),
  });
}

/** An axios adapter whose response `data` is the file that the platform wrote the body to. */
function createDownloadAdapter(documentExporter, fileName) {
  return async config => {
    const {status, contentType, file, errorText} =
      await documentExporter.downloadFile({
        url: axios.getUri(config),
        headers: config.headers.toJSON(),
        signal: config.signal,
        fileName,
      });
    const response = {status, headers: {'content-type': contentType}, config};
    if (!file) {
      throw new AxiosError(
        `The download failed with status ${status}.`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        {...response, data: errorText},
      );
    }
    return {...response, data: file};
  };
}

/** Downloads the company's ZIP, which can be larger than memory, and opens the share sheet. */
export async function shareCompanyExport(
  {httpClient, platform: {documentExporter}},
  {fileName, signal},
) {
  const {data: file} = await httpClient.sendRequest({
    url: '/admin/export',
    responseType: 'blob',
    adapter: createDownloadAdapter(documentExporter, fileName),
    signal,
  });
  await documentExporter.shareDownloadedFile(file);
}
