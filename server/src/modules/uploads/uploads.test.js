import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {createUploadForm} from '@tallyday/dev/apiClient.js';
import {
  expectError,
  expectFieldError,
} from '@tallyday/dev/testing/assertions.js';
import {createTeam} from '@tallyday/dev/testing/company.js';
import {createImage, createJpeg} from '@tallyday/dev/testing/images.js';
import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import sharp from 'sharp';
import {beforeAll, expect, test} from 'vitest';

const backend = useTestServer();
let team;

beforeAll(async () => {
  team = await createTeam(backend);
});

const sendUpload = content =>
  team.staff.send('POST', '/uploads', createUploadForm(content));

test.each(['jpeg', 'png', 'webp'])(
  'a %s photo is stored upright without metadata',
  async format => {
    const content = await createImage({width: 64, height: 48})
      .withMetadata({orientation: 6})
      .toFormat(format)
      .toBuffer();
    const response = await team.staff.send(
      'GET',
      await team.staff.uploadImage(content),
    );
    const {width, height, exif} = await sharp(response.rawBody).metadata();
    expect({width, height, exif}).toEqual({
      width: 48,
      height: 64,
      exif: undefined,
    });
    expect(response.headers['content-type']).toBe('image/jpeg');
  },
);

test.each([
  ['a rotated progressive 48-megapixel photo', [8000, 6000], 6, [1732, 2309]],
  ['a long receipt', [1000, 16_000], 1, [500, 8000]],
  ["the app's largest photo", [1800, 1800], 1, [1800, 1800]],
])(
  '%s is stored with 4 megapixels at most',
  async (_, [width, height], orientation, expectedSize) => {
    const content = await createImage({width, height})
      .withMetadata({orientation})
      .jpeg({progressive: true})
      .toBuffer();
    const response = await team.staff.send(
      'GET',
      await team.staff.uploadImage(content),
    );
    const stored = await sharp(response.rawBody).metadata();
    expect([stored.width, stored.height]).toEqual(expectedSize);
  },
);

test('an unattached upload is visible to its uploader only', async () => {
  const url = await team.staff.uploadImage(await createJpeg());
  expectError(await team.supervisor.send('GET', url), 404, 'not_found');
  expectError(await team.hr.send('GET', url), 404, 'not_found');
});

test.each([
  ['an empty file', () => ''],
  [
    'SVG',
    () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  ],
  ['GIF', () => createImage().gif().toBuffer()],
  [
    'a truncated JPEG',
    async () => (await createJpeg({width: 900, height: 900})).subarray(0, 1000),
  ],
  ['over 50 megapixels', () => createJpeg({width: 7100, height: 7100})],
])('refuses %s', async (_, createContent) => {
  expectFieldError(await sendUpload(await createContent()), 'file');
});

test('refuses a body without a file, and a file over 10 MB', async () => {
  expectFieldError(await team.staff.send('POST', '/uploads', {}), 'file');
  expectError(
    await sendUpload(Buffer.alloc(10 * 1024 * 1024 + 1)),
    413,
    'payload_too_large',
  );
});

test('a refused upload leaves no file behind', async () => {
  const {staff} = await createTeam(backend);
  const truncatedBody =
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc';
  const headers = {'content-type': 'multipart/form-data; boundary=x'};
  expectFieldError(
    await staff.send('POST', '/uploads', truncatedBody, {headers}),
    'file',
  );
  expectFieldError(
    await staff.send('POST', '/uploads', createUploadForm('text')),
    'file',
  );
  for (const name of [staff.companyId, 'tmp']) {
    expect(
      await readdir(path.join(backend.config.uploadDirectory, name)),
    ).toEqual([]);
  }
});
