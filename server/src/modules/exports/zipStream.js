import ZipStream from 'zip-stream';

/** Settles once the entry is written, or the reader has destroyed `archive`. */
function appendEntry(archive, {name, stream, isCompressed}, date) {
  return new Promise((resolve, reject) => {
    archive.once('close', resolve);
    archive.entry(stream, {name, date, store: isCompressed}, error => {
      archive.off('close', resolve);
      return error ? reject(error) : resolve();
    });
  });
}

async function writeEntries(archive, entries, date) {
  for await (const entry of entries) {
    if (!archive.destroyed) {
      await appendEntry(archive, entry, date);
    }
    if (archive.destroyed) {
      entry.stream.destroy();
      return;
    }
  }
  archive.finish();
}

/**
 * Returns a ZIP of `entries`, an async iterable of `{name, stream, isCompressed}`
 * that is consumed only as fast as the ZIP is read. A failure destroys the ZIP,
 * so an incomplete one never ends like a valid one.
 */
export function createZipStream(entries, date) {
  const archive = new ZipStream();
  writeEntries(archive, entries, date).catch(error => archive.destroy(error));
  return archive;
}
