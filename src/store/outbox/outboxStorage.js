// Format 1 is a JSON array of entries, oldest first, under one key per employee:
//   id       the idempotency key
//   kind     'punch' or 'request'
//   body     the API body, without its photos
//   photos   [{fileName?, url?}]: the durable copy, and the upload once it is made
//   draftId  the saved draft that a request updates; `isDraftUpdated` after that
//   status   'waiting', 'refused' (with `error`) or 'sent' (with `record`, `sentAt`)
const STORAGE_KEY_PREFIX = 'outbox.v1.';

// A sent entry stays on screen until its list is refetched.
const MAX_SENT_ENTRIES = 20;

function dropOldSentEntries(entries) {
  const oldEntries = new Set(
    entries
      .filter(entry => entry.status === 'sent')
      .slice(0, -MAX_SENT_ENTRIES),
  );
  return entries.filter(entry => !oldEntries.has(entry));
}

function listFileNames(entries) {
  return entries.flatMap(entry =>
    entry.photos.flatMap(photo => photo.fileName ?? []),
  );
}

/** Stores entries and their photo files. `onChange(employeeId, entries)` follows each write. */
export function createOutboxStorage({keyValueStorage, fileStorage, onChange}) {
  let lastOperation = Promise.resolve();

  function runSerially(operation) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }

  async function readEntries(employeeId) {
    return JSON.parse(
      (await keyValueStorage.getItem(STORAGE_KEY_PREFIX + employeeId)) ?? '[]',
    );
  }

  return {
    readEntries: employeeId => runSerially(() => readEntries(employeeId)),

    /** Replaces the entries with `transform(entries)`; resolves once they are stored. */
    updateEntries: (employeeId, transform) =>
      runSerially(async () => {
        const previousEntries = await readEntries(employeeId);
        const entries = dropOldSentEntries(transform(previousEntries));
        await keyValueStorage.setItem(
          STORAGE_KEY_PREFIX + employeeId,
          JSON.stringify(entries),
        );
        onChange(employeeId, entries);
        const usedFileNames = new Set(listFileNames(entries));
        await Promise.allSettled(
          listFileNames(previousEntries)
            .filter(fileName => !usedFileNames.has(fileName))
            .map(fileName => fileStorage.deleteFile(fileName)),
        );
      }),

    /** Copies each newly picked `{uri}`, which is temporary, to a durable file. */
    storePhotos: photos =>
      Promise.all(
        photos.map(async photo =>
          photo.uri
            ? {fileName: await fileStorage.storeFile(photo.uri)}
            : photo,
        ),
      ),
  };
}
