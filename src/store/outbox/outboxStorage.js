import pLimit from 'p-limit';
import {appendEntry} from './entryRevisions';
import {
  createUnreadableEntry,
  parseOutbox,
  serializeOutbox,
} from './outboxFormat';

// Every format version uses this key, so that a migration is one atomic write.
const STORAGE_KEY_PREFIX = 'outbox.v1.';

// Stands for the whole outbox while `getItem` rejects.
const READ_FAILURE_ENTRY = createUnreadableEntry(null);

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
  return entries
    .flatMap(({photos, savedDraft}) => [
      ...photos,
      ...(savedDraft?.photos ?? []),
    ])
    .flatMap(photo => photo.fileName ?? []);
}

// A read can fail only briefly, so nothing but a discard may overwrite the outbox.
function assertNoReadFailure(entries) {
  if (entries.includes(READ_FAILURE_ENTRY)) {
    throw new Error(
      'This phone cannot read its outbox. Try again, or open the outbox from Home.',
    );
  }
}

/** Stores entries and their photo files. `onChange(employeeId, entries)` follows each read and write. */
export function createOutboxStorage({keyValueStorage, fileStorage, onChange}) {
  const runSerially = pLimit(1);

  function loadEntries(employeeId) {
    return keyValueStorage.getItem(STORAGE_KEY_PREFIX + employeeId).then(
      text => (text == null ? [] : parseOutbox(text)),
      () => {
        onChange(employeeId, [READ_FAILURE_ENTRY]);
        return [READ_FAILURE_ENTRY];
      },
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
      const previousEntries = await loadEntries(employeeId);
      const entries = dropOldSentEntries(transform(previousEntries));
      assertNoReadFailure(entries);
      await keyValueStorage.setItem(
        STORAGE_KEY_PREFIX + employeeId,
        serializeOutbox(entries),
      );
      onChange(employeeId, entries);
      const usedFileNames = new Set(listFileNames(entries));
      await deleteFiles(
        listFileNames(previousEntries).filter(name => !usedFileNames.has(name)),
      );
    });
  }

  return {
    readEntries: employeeId =>
      runSerially(async () => {
        const entries = await loadEntries(employeeId);
        assertNoReadFailure(entries);
        onChange(employeeId, entries);
        return entries;
      }),
    updateEntries,

    eraseEntries: employeeId =>
      runSerially(async () => {
        await deleteFiles(listFileNames(await loadEntries(employeeId)));
        await keyValueStorage.removeItem(STORAGE_KEY_PREFIX + employeeId);
      }),

    /** Queues an entry, with a durable copy of each picked `{uri}`, which is temporary. */
    async addEntry(employeeId, {photos, ...fields}) {
      const entry = {
        ...fields,
        photos: [...(photos ?? [])],
        hasPhotoField: Boolean(photos),
        status: 'waiting',
      };
      const copiedFileNames = [];
      try {
        for (const [photoIndex, {uri}] of entry.photos.entries()) {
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
