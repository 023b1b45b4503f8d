import NativeFormData from 'react-native/Libraries/Network/FormData';
import {files} from '../test/fileSystemModule';
import {fileStorage} from './fileStorage';

let fileName;

beforeEach(async () => {
  files.clear();
  files.set('/cache/picked photo.jpg', 'bytes');
  fileName = await fileStorage.storeFile('file:///cache/picked%20photo.jpg');
});

test('copies a photo to the document directory under a relative name', async () => {
  expect(fileName).toMatch(/^photo-[\w-]+\.jpg$/);
  expect(files.get(`/documents/${fileName}`)).toBe('bytes');
  expect(await fileStorage.getFileUri(fileName)).toBe(
    `file:///documents/${fileName}`,
  );
});

test("returns a part that React Native's FormData sends as a file", async () => {
  const formData = new NativeFormData();
  formData.append('file', await fileStorage.getUploadPart(fileName));
  expect(formData.getParts()).toMatchObject([
    {
      uri: `file:///documents/${fileName}`,
      headers: {
        'content-disposition': `form-data; name="file"; filename="${fileName}"`,
        'content-type': 'image/jpeg',
      },
    },
  ]);
});

test('returns null for a deleted file, and deletes idempotently', async () => {
  await fileStorage.deleteFile(fileName);
  await fileStorage.deleteFile(fileName);
  expect(await fileStorage.getFileUri(fileName)).toBeNull();
  expect(await fileStorage.getUploadPart(fileName)).toBeNull();
});

test('rejects when the source file is missing', async () => {
  await expect(
    fileStorage.storeFile('file:///cache/missing.jpg'),
  ).rejects.toThrow('does not exist');
});
