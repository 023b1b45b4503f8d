import {OUTBOX_COMMANDS} from './commands';
import {createQueue} from './createQueue';
import {createSender} from './createSender';
import {removeEntry} from './entryRevisions';
import {createOutboxStorage} from './outboxStorage';

const QUEUE_NAMES = [
  ...new Set(Object.values(OUTBOX_COMMANDS).map(({queue}) => queue)),
];

/**
 * Creates the outbox, which runs the commands of `OUTBOX_COMMANDS` for the
 * signed-in employee, and retries until the server stores or refuses each entry.
 *
 * `listener` has `onEntriesChange(entries)`, `onUploadProgress(progress)`,
 * `onEntrySent(entry)`, `onNotice(message)` and `onWarning(message)`.
 */
export function createOutbox({
  keyValueStorage,
  fileStorage,
  httpClient,
  listener,
  readClock = () => new Date(),
}) {
  let activeEmployeeId = null;
  let isOnline = true;

  const storage = createOutboxStorage({
    keyValueStorage,
    fileStorage,
    onChange(employeeId, entries) {
      if (employeeId === activeEmployeeId) {
        listener.onEntriesChange(entries);
      }
    },
  });
  const sender = createSender({
    storage,
    fileStorage,
    httpClient,
    listener,
    readClock,
    onEntryQueued: entry => getQueue(entry).flushQueue(),
  });
  const queues = QUEUE_NAMES.map(name =>
    createQueue(name, {storage, sender, getEmployeeId: () => activeEmployeeId}),
  );

  function getQueue({kind}) {
    return queues[QUEUE_NAMES.indexOf(OUTBOX_COMMANDS[kind].queue)];
  }

  /** Sends the waiting entries. Resolves when none is left, or with an error that kept one waiting. */
  async function flushEntries() {
    const errors = await Promise.all(queues.map(queue => queue.flushQueue()));
    return errors.find(Boolean);
  }

  return {
    flushEntries,
    readEntries: storage.readEntries,

    /** Removes every entry and photo of a signed-out `employeeId`. */
    eraseEntries: storage.eraseEntries,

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
      queues.forEach(queue => queue.resolveAllAsWaiting());
      listener.onEntriesChange([]);
      flushEntries();
      if (employeeId) {
        // The flush can be queued behind a slow call. It retries a failed read.
        await storage.readEntries(employeeId).catch(() => {});
      }
    },

    setIsOnline(value) {
      if (value && !isOnline) {
        queues.forEach(queue => queue.resetRetryDelay());
        flushEntries();
      }
      isOnline = value;
    },

    /**
     * Stores `{id, kind, body, photos?, draftId?}`, or rejects. While online it then
     * waits for the first attempt, for at most `timeoutMs`. It returns
     * `{status: 'sent', kind, record}`, `{status: 'refused', error}` or
     * `{status: 'waiting'}`, which has the `error` of a failed attempt or `isSending`.
     * An `id` can be reused only after a refused entry or a draft.
     */
    async submitEntry(entry, {timeoutMs} = {}) {
      const employeeId = activeEmployeeId;
      if (!employeeId) {
        throw new Error('This was not saved. Sign in and try again.');
      }
      await storage.addEntry(employeeId, entry);
      const queue = getQueue(entry);
      queue.flushQueue();
      return isOnline && employeeId === activeEmployeeId
        ? queue.waitForOutcome(entry.id, timeoutMs)
        : {status: 'waiting'};
    },

    /** Removes a refused or failing entry. Any other stays, as the server may hold it. */
    async discardEntry(entryId) {
      await storage.updateEntries(activeEmployeeId, entries =>
        removeEntry(entries, entryId),
      );
      flushEntries();
    },
  };
}
