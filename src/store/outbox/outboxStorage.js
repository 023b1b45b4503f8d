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

function appendEntry(entries, entry) {
  if (entries.some(({id, status}) => id === entry.id && status !== 'refused')) {
    throw new Error(`Outbox entry ${entry.id} is already queued.`);
  }
  return [...entries.filter(({id}) => id !== entry.id), entry];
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

  function deleteFiles(fileNames) {
    return Promise.allSettled(
      fileNames.map(fileName => fileStorage.deleteFile(fileName)),
    );
  }

  /** Replaces the entries with `transform(entries)`; resolves once they are stored. */
  function updateEntries(employeeId, transform) {
    return runSerially(async () => {
      const previousEntries = await readEntries(employeeId);
      const entries = dropOldSentEntries(transform(previousEntries));
      await keyValueStorage.setItem(
        STORAGE_KEY_PREFIX + employeeId,
        JSON.stringify(entries),
      );
      onChange(employeeId, entries);
      const usedFileNames = new Set(listFileNames(entries));
      await deleteFiles(
        listFileNames(previousEntries).filter(name => !usedFileNames.has(name)),
      );
    });
  }

  return {
    readEntries: employeeId => runSerially(() => readEntries(employeeId)),
    updateEntries,

    /** Queues an entry, with a durable copy of each picked `{uri}`, which is temporary. */
    async addEntry(employeeId, {photos = [], ...fields}) {
      const entry = {...fields, photos: [...photos], status: 'waiting'};
      const copiedFileNames = [];
      try {
        for (const [photoIndex, {uri}] of photos.entries()) {
          if (uri) {
            const fileName = await fileStorage.storeFile(uri);
            copiedFileNames.push(fileName);
            entry.photos[photoIndex] = {fileName};
          }
        }
        await updateEntries(employeeId, entries => appendEntry(entries, entry));
      } catch (error) {
        await deleteFiles(copiedFileNames);
        throw error;
      }
    },
  };
}
