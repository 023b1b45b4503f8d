import {randomBytes} from 'node:crypto';
import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {expect, test} from 'vitest';
import {createZipStream} from './zipStream.js';

const CHUNK_BYTES = 64 * 1024;

test('an unread ZIP stops reading its source, and destroying it closes the source', async () => {
  let chunkCount = 0;
  const stream = new Readable({
    read() {
      chunkCount += 1;
      this.push(randomBytes(CHUNK_BYTES));
    },
  });
  const archive = createZipStream([{name: 'endless', stream}], new Date());
  await expect
    .poll(() => archive.writableNeedDrain && stream.isPaused())
    .toBe(true);
  expect(chunkCount).toBeLessThan(20);

  archive.destroy();
  await expect.poll(() => stream.destroyed).toBe(true);
});

test('a source that fails makes the ZIP fail instead of ending', async () => {
  async function* iterateChunks() {
    yield 'first page';
    throw new Error('Query failed');
  }
  const entries = [{name: 'a.csv', stream: Readable.from(iterateChunks())}];
  await expect(buffer(createZipStream(entries, new Date()))).rejects.toThrow(
    'Query failed',
  );
});
