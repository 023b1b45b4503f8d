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
