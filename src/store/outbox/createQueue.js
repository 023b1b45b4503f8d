import pLimit from 'p-limit';
import {OUTBOX_COMMANDS} from './commands';
import {isEntryFailing} from './entryState';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** The oldest entry, except that a failing one that times out would delay the others on every pass. */
function selectNextEntry(entries) {
  return (
    entries.find(
      entry => !isEntryFailing(entry) || entry.lastFailure?.code !== 'timeout',
    ) ?? entries[0]
  );
}

/**
 * Creates the queue `name`, which sends its commands' entries one at a time, in
 * order. A failure ends a pass and schedules the next, unless `isEntryFailing`.
 */
export function createQueue(name, {storage, sender, getEmployeeId}) {
  let retryTimer;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  const outcomeResolvers = new Map();
  const runSerially = pLimit(1);

  function resolveOutcome(entryId, outcome) {
    outcomeResolvers.get(entryId)?.(outcome);
    outcomeResolvers.delete(entryId);
  }

  function resolveAllAsWaiting(error) {
    for (const entryId of [...outcomeResolvers.keys()]) {
      resolveOutcome(entryId, {status: 'waiting', error});
    }
  }

  function resetRetryDelay() {
    retryDelayMs = FIRST_RETRY_DELAY_MS;
  }

  async function listWaitingEntries(employeeId) {
    return (await storage.readEntries(employeeId)).filter(
      ({status, kind}) =>
        status === 'waiting' && OUTBOX_COMMANDS[kind].queue === name,
    );
  }

  /** Returns the error of a failing `entry`, and rejects with that of any other. */
  async function attemptEntry(employeeId, entry) {
    try {
      const outcome = await sender.deliverEntry(employeeId, entry);
      resetRetryDelay();
      if (outcome) {
        resolveOutcome(entry.id, outcome);
      }
    } catch (error) {
      if (
        isEntryFailing(await sender.recordFailure(employeeId, entry, error))
      ) {
        return error;
      }
      // The server answers, so later entries must not wait for a long backoff.
      resetRetryDelay();
      throw error;
    }
  }

  /** Attempts each entry once, and rejects if any is still waiting. */
  async function attemptEntries(employeeId) {
    const failingIds = new Set();
    let latestError;
    while (employeeId === getEmployeeId()) {
      const entries = await listWaitingEntries(employeeId);
      const entry = selectNextEntry(
        entries.filter(({id}) => !failingIds.has(id)),
      );
      if (!entry) {
        break;
      }
      const error = await attemptEntry(employeeId, entry);
      if (error) {
        failingIds.add(entry.id);
        latestError = error;
      }
    }
    if (latestError) {
      throw latestError;
    }
  }

  async function runPass() {
    clearTimeout(retryTimer);
    const employeeId = getEmployeeId();
    if (!employeeId) {
      return;
    }
    try {
      await attemptEntries(employeeId);
    } catch (error) {
      // A change of employee resolves the outcomes and queues a pass of its own.
      if (employeeId === getEmployeeId()) {
        resolveAllAsWaiting(error);
        // Retries continue while offline, because the monitor can be wrong.
        retryTimer = setTimeout(flushQueue, retryDelayMs);
        retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      }
      return error;
    }
  }

  /** Resolves when no entry is left, or with the error that kept one waiting. */
  function flushQueue() {
    return runSerially(runPass);
  }

  return {
    flushQueue,
    resetRetryDelay,
    resolveAllAsWaiting,

    /** Resolves after the next attempt at `entryId`, or as `waiting` after any `timeoutMs`. */
    waitForOutcome(entryId, timeoutMs) {
      const timer =
        timeoutMs &&
        setTimeout(
          () => resolveOutcome(entryId, {status: 'waiting', isSending: true}),
          timeoutMs,
        );
      return new Promise(resolve =>
        outcomeResolvers.set(entryId, resolve),
      ).finally(() => clearTimeout(timer));
    },
  };
}
