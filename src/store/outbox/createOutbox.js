import pLimit from 'p-limit';
import {OUTBOX_COMMANDS} from './commands';
import {createOutboxStorage} from './outboxStorage';
import {isNonRetryableError} from './retryPolicy';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Creates the queue that runs the commands of `OUTBOX_COMMANDS`. It sends the
 * signed-in employee's entries one at a time, in order, and retries until the
 * server stores or refuses each.
 *
 * `listener` has `onEntriesChange(entries)`, `onUploadProgress(progress)`,
 * `onEntrySent(entry)` and `onWarning(message)`.
 */
export function createOutbox({
  keyValueStorage,
  fileStorage,
  httpClient,
  listener,
}) {
  let activeEmployeeId = null;
  let isOnline = true;
  let retryTimer;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  const outcomeResolvers = new Map();
  const runSerially = pLimit(1);

  function publishEntries(employeeId, entries) {
    if (employeeId === activeEmployeeId) {
      listener.onEntriesChange(entries);
    }
  }

  const storage = createOutboxStorage({
    keyValueStorage,
    fileStorage,
    onChange: publishEntries,
  });

  function resolveOutcome(entryId, outcome) {
    outcomeResolvers.get(entryId)?.(outcome);
    outcomeResolvers.delete(entryId);
  }

  function resolveAllAsWaiting(error) {
    for (const entryId of [...outcomeResolvers.keys()]) {
      resolveOutcome(entryId, {status: 'waiting', error});
    }
  }

  async function deliverEntry(employeeId, entry) {
    const saveChanges = changes =>
      storage.updateEntries(employeeId, entries =>
        entries.map(stored =>
          stored.id === entry.id ? {...stored, ...changes} : stored,
        ),
      );
    let outcome;
    try {
      const record = await OUTBOX_COMMANDS[entry.kind].sendEntry(entry, {
        fileStorage,
        saveChanges,
        sendRequest: async config =>
          (await httpClient.sendRequest({...config, employeeId})).data,
        reportProgress: progress =>
          listener.onUploadProgress(
            progress && {...progress, entryId: entry.id},
          ),
        reportWarning: listener.onWarning,
      });
      outcome = {status: 'sent', record, sentAt: Date.now(), photos: []};
    } catch (error) {
      if (!isNonRetryableError(error)) {
        throw error;
      }
      outcome = {status: 'refused', error: error.body};
    }
    await saveChanges(outcome);
    if (outcome.status === 'sent') {
      listener.onEntrySent(entry);
    }
    resolveOutcome(entry.id, outcome);
  }

  async function deliverWaitingEntries() {
    clearTimeout(retryTimer);
    const employeeId = activeEmployeeId;
    // A change of employee resolves the outcomes and queues a flush of its own.
    const isActive = () => employeeId && employeeId === activeEmployeeId;
    try {
      while (isActive()) {
        const entries = await storage.readEntries(employeeId);
        const entry = entries.find(({status}) => status === 'waiting');
        if (!entry) {
          return;
        }
        await deliverEntry(employeeId, entry);
        retryDelayMs = FIRST_RETRY_DELAY_MS;
      }
    } catch (error) {
      if (isActive()) {
        resolveAllAsWaiting(error);
        // Retries continue while offline, because the monitor can be wrong.
        retryTimer = setTimeout(flushEntries, retryDelayMs);
        retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      }
      return error;
    }
  }

  /** Sends the waiting entries. Resolves when none is left, or with the error that stopped it. */
  function flushEntries() {
    return runSerially(deliverWaitingEntries);
  }

  return {
    flushEntries,

    /** `flushEntries` for a button: it rejects if an entry is still waiting. */
    async retryNow() {
      const error = await flushEntries();
      if (error) {
        throw error;
      }
    },

    /** Switches to the outbox of `employeeId`; null pauses sending. */
    async setEmployeeId(employeeId) {
      activeEmployeeId = employeeId;
      resolveAllAsWaiting();
      listener.onEntriesChange([]);
      flushEntries();
      if (employeeId) {
        // The flush can be queued behind a slow call. It retries a failed read.
        await storage.readEntries(employeeId).catch(() => {});
      }
    },

    setIsOnline(value) {
      if (value && !isOnline) {
        retryDelayMs = FIRST_RETRY_DELAY_MS;
        flushEntries();
      }
      isOnline = value;
    },

    /**
     * Stores `{id, kind, body, photos?, draftId?}`, then waits for the first
     * attempt: `{status: 'sent', record}`, `{status: 'refused', error}` or
     * `{status: 'waiting', error?}`. Rejects if the entry could not be stored.
     * An `id` can be reused only after a refusal: until then the server may hold
     * the earlier body.
     */
    async submitEntry(entry) {
      const employeeId = activeEmployeeId;
      if (!employeeId) {
        throw new Error('This was not saved. Sign in and try again.');
      }
      await storage.addEntry(employeeId, entry);
      flushEntries();
      return isOnline && employeeId === activeEmployeeId
        ? new Promise(resolve => outcomeResolvers.set(entry.id, resolve))
        : {status: 'waiting'};
    },

    /** Removes a refused entry. A waiting one stays, as the server may hold it. */
    discardEntry: entryId =>
      storage.updateEntries(activeEmployeeId, entries =>
        entries.filter(
          ({id, status}) => id !== entryId || status !== 'refused',
        ),
      ),
  };
}
