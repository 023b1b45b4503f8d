import path from 'node:path';
import Tinypool from 'tinypool';

const MAX_PROCESS_COUNT = 2;
const IDLE_TIMEOUT_MS = 30_000;

/**
 * Runs `imageWorker.js` in child processes that exit when idle. A decoder crash
 * then cannot stop the server, and the memory of libvips goes back to the system.
 */
export function createImagePool() {
  return new Tinypool({
    filename: path.join(import.meta.dirname, 'imageWorker.js'),
    runtime: 'child_process',
    execArgv: [],
    minThreads: 0,
    maxThreads: MAX_PROCESS_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
}
