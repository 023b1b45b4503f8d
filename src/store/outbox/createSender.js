import {OUTBOX_COMMANDS} from './commands';
import {isNonRetryableError} from './retryPolicy';

// A call that succeeds whenever the session, the server and its database work.
const PROBE_REQUEST = {url: '/me', timeout: 5000};

/** The entry was replaced or discarded while it was being sent. */
class StaleEntryError extends Error {}

/** Creates the functions that make one attempt at an entry of `employeeId`, and store its result. */
export function createSender({
  storage,
  fileStorage,
  httpClient,
  listener,
  readClock,
  onEntryQueued,
}) {
  async function sendRequest(employeeId, config) {
    return (await httpClient.sendRequest({...config, employeeId})).data;
  }

  /** Stores `changes` and any `nextEntry` in one write, and returns the changed entry. */
  async function saveChanges(employeeId, {id, revision}, changes, nextEntry) {
    let changedEntry;
    await storage.updateEntries(employeeId, entries => {
      const stored = entries.find(
        entry => entry.id === id && entry.revision === revision,
      );
      if (!stored) {
        throw new StaleEntryError(
          `Outbox entry ${id} has no revision ${revision}.`,
        );
      }
      changedEntry = {...stored, ...changes};
      return entries
        .map(entry => (entry === stored ? changedEntry : entry))
        .concat(nextEntry ?? []);
    });
    return changedEntry;
  }

  async function runCommand(employeeId, entry) {
    const {record, nextEntry, notice, warning} = await OUTBOX_COMMANDS[
      entry.kind
    ].sendEntry(entry, {
      fileStorage,
      readClock,
      saveChanges: changes => saveChanges(employeeId, entry, changes),
      sendRequest: config => sendRequest(employeeId, config),
      reportProgress: progress =>
        listener.onUploadProgress(progress && {...progress, entryId: entry.id}),
    });
    const changes = {
      status: 'sent',
      record,
      sentAt: Date.now(),
      savedDraft: null,
      // A draft keeps its files, because an open form may refer to them.
      ...(!entry.body.isDraft && {photos: []}),
    };
    const sentEntry = await saveChanges(employeeId, entry, changes, nextEntry);
    listener.onEntrySent(sentEntry);
    if (nextEntry) {
      onEntryQueued(nextEntry);
    }
    if (notice) {
      listener.onNotice(notice);
    }
    if (warning) {
      listener.onWarning(warning);
    }
    return sentEntry;
  }

  function markEntryRefused(employeeId, entry, error) {
    if (!isNonRetryableError(error)) {
      throw error;
    }
    return saveChanges(employeeId, entry, {
      status: 'refused',
      error: error.body,
    });
  }

  return {
    /** Returns the sent or refused entry, or null if it is stale. Rejects with a retryable error. */
    async deliverEntry(employeeId, entry) {
      try {
        return await runCommand(employeeId, entry).catch(error =>
          markEntryRefused(employeeId, entry, error),
        );
      } catch (error) {
        if (error instanceof StaleEntryError) {
          return null;
        }
        throw error;
      }
    },

    /**
     * Counts `error` against `entry` if the server answers another call, and returns
     * the changed entry. Otherwise the entry is not the cause, and it rejects with `error`.
     */
    async recordFailure(employeeId, entry, error) {
      try {
        await sendRequest(employeeId, PROBE_REQUEST);
        return await saveChanges(employeeId, entry, {
          failureCount: (entry.failureCount ?? 0) + 1,
          lastFailure: error.body,
        });
      } catch {
        throw error;
      }
    },
  };
}
