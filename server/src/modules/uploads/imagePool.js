import path from 'node:path';
import {createKeyedLimiter, createLimiter} from '../../lib/concurrency.js';
import {createProcessPool} from '../../lib/poolOfProcesses.js';

const PROCESS_COUNT = 2;

export function createImagePool(logger) {
  const pool = createProcessPool({
    filename: path.join(import.meta.dirname, 'imageWorker.js'),
    processCount: PROCESS_COUNT,
    logger,
    execArgv: [
      '--require',
      path.join(import.meta.dirname, 'lowerPriority.cjs'),
    ],
    // With a fixed threshold, glibc returns each freed image buffer to the system.
    env: {MALLOC_MMAP_THRESHOLD_: '131072'},
  });
  const limitCompany = createKeyedLimiter({capacity: 1});
  const limitMemory = createLimiter({capacity: PROCESS_COUNT});

  // It has the memory of every process, so the idle ones exit first.
  async function convertLargeImage(companyId, paths) {
    await pool.stopIdleProcesses();
    return pool.runTask(companyId, {...paths, isLargeAllowed: true});
  }

  return {
    close: pool.close,

    /** Returns the result of imageWorker.js. The companies are served round-robin. */
    convertImage: (companyId, paths) =>
      limitCompany(companyId, async () => {
        const result = await limitMemory(() => pool.runTask(companyId, paths));
        return result.isLarge
          ? limitMemory(
              () => convertLargeImage(companyId, paths),
              PROCESS_COUNT,
            )
          : result;
      }),
  };
}
