import Tinypool from 'tinypool';
import {createFairLimiter} from './concurrency.js';
import {ServiceUnavailableError} from './errors.js';

const IDLE_TIMEOUT_MS = 30_000;
const TASK_TIMEOUT_MS = 60_000;

/** Both attempts at a task threw, timed out or lost their process. */
export class TaskFailedError extends ServiceUnavailableError {}

/**
 * Runs the default export of `filename` in child processes that exit when idle,
 * one task of a company at a time. A crash there cannot stop the server, and
 * their memory goes back to the system. A task that throws, times out or loses
 * its process is run once more, so it returns the errors that its input causes.
 * The other `options` are Tinypool's.
 */
export function createProcessPool({
  processCount,
  logger,
  taskTimeoutMs = TASK_TIMEOUT_MS,
  ...options
}) {
  const pool = new Tinypool({
    runtime: 'child_process',
    execArgv: [],
    minThreads: 0,
    maxThreads: processCount,
    idleTimeout: IDLE_TIMEOUT_MS,
    ...options,
  });
  const logError = error => logger.warn(error, 'Worker process failed');
  // The exit of an idle process. An `error` event without a listener would end the server.
  pool.on('error', logError);
  const limit = createFairLimiter({capacity: processCount, share: 1});
  const attemptTask = task =>
    pool.run(task, {signal: AbortSignal.timeout(taskTimeoutMs)});

  async function runWithRetry(task) {
    try {
      return await attemptTask(task);
    } catch (error) {
      logError(error);
    }
    return attemptTask(task).catch(error => {
      throw new TaskFailedError(error);
    });
  }

  return {
    runTask: (companyId, task) => limit(companyId, () => runWithRetry(task)),
    stopIdleProcesses: () => pool.recycleWorkers(),
    close: () => pool.destroy(),
  };
}
