import {NativeModules, Platform} from 'react-native';
import {files} from '../test/fileSystemModule';
import {documentExporter} from './documentExporter';

const {HtmlToPdf, RNShare} = NativeModules;
const CSV_FILE = {fileName: 'trips.csv', mimeType: 'text/csv', content: 'a,b'};

function expectSharedFile(url, type) {
  expect(RNShare.open.mock.lastCall[0]).toMatchObject({
    ...Platform.select({android: {url}, ios: {urls: [url]}}),
    type,
  });
}

beforeEach(() => {
  files.clear();
  RNShare.open.mockResolvedValue({success: true});
});

test('shares a text file from the cache directory', async () => {
  await documentExporter.shareTextFile(CSV_FILE);
  expect(files.get('/cache/exports/trips.csv')).toBe('a,b');
  expectSharedFile('file:///cache/exports/trips.csv', 'text/csv');
});

test('shares an A4 PDF under a valid file name', async () => {
  files.set('/cache/PDF_123.pdf', '%PDF');
  HtmlToPdf.convert.mockResolvedValue({filePath: '/cache/PDF_123.pdf'});
  await documentExporter.sharePdf({fileName: 'Ravi a/l Raj.pdf', html: '<p>'});
  expect(HtmlToPdf.convert.mock.lastCall[0]).toMatchObject({
    html: '<p>',
    width: 595,
    height: 842,
  });
  expect(files.get('/cache/exports/Ravi a-l Raj.pdf')).toBe('%PDF');
  expectSharedFile(
    'file:///cache/exports/Ravi%20a-l%20Raj.pdf',
    'application/pdf',
  );
});

test('deletes the previous export', async () => {
  await documentExporter.shareTextFile(CSV_FILE);
  await documentExporter.shareTextFile({...CSV_FILE, fileName: 'pay.csv'});
  expect([...files.keys()]).toEqual([
    '/cache/exports',
    '/cache/exports/pay.csv',
  ]);
});

test('resolves when the share sheet is cancelled', async () => {
  RNShare.open.mockResolvedValue({success: false});
  await expect(
    documentExporter.shareTextFile(CSV_FILE),
  ).resolves.toBeUndefined();
});

test('rejects when the share sheet fails', async () => {
  RNShare.open.mockRejectedValue(new Error('not_available'));
  await expect(documentExporter.shareTextFile(CSV_FILE)).rejects.toThrow(
    'not_available',
  );
});

describe('downloadFile', () => {
  const {fetchBlob, cancelRequest} = NativeModules.ReactNativeBlobUtil;
  const headers = {Authorization: 'Bearer token'};
  const url = 'https://api.example.com/admin/export';

  const downloadFile = ({signal} = new AbortController()) =>
    documentExporter.downloadFile({url, headers, signal, fileName: 'all.zip'});

  function mockResponse({status, contentType, content, error = null}) {
    fetchBlob.mockImplementation(({path}, ...callArguments) => {
      files.set(path, content);
      setTimeout(callArguments.at(-1), 0, error, 'path', path, {
        status,
        headers: {'Content-Type': contentType},
      });
    });
  }

  test('has native code write the body to a file that can be shared', async () => {
    mockResponse({status: 200, contentType: 'application/zip', content: 'PK'});
    await documentExporter.shareDownloadedFile((await downloadFile()).file);
    expect(fetchBlob.mock.lastCall.slice(2, 5)).toEqual(['GET', url, headers]);
    expectSharedFile('file:///cache/exports/all.zip', 'application/zip');
  });

  test('gives the text of an error instead of a file', async () => {
    const response = {status: 401, contentType: 'application/json'};
    mockResponse({...response, content: '{}'});
    expect(await downloadFile()).toEqual({...response, errorText: '{}'});
  });

  test('deletes an interrupted download', async () => {
    mockResponse({content: 'P', error: 'Download interrupted.'});
    await expect(downloadFile()).rejects.toThrow('Download interrupted.');
    expect([...files.keys()]).toEqual(['/cache/exports']);
  });

  test('cancels the native request when its signal aborts', async () => {
    const controller = new AbortController();
    fetchBlob.mockImplementation(() => setTimeout(() => controller.abort()));
    await expect(downloadFile(controller)).rejects.toThrow('canceled');
    expect(cancelRequest).toHaveBeenCalledTimes(1);
  });
});
