import path from 'node:path';
import {createFairLimiter} from '../../lib/concurrency.js';
import {createProcessPool} from '../../lib/poolOfProcesses.js';

const PROCESS_COUNT = 2;

export function createImagePool(logger) {
  const pool = createProcessPool({
    filename: path.join(import.meta.dirname, 'imageWorker.js'),
    processCount: PROCESS_COUNT,
    logger,
  });
  const limitLargeImages = createFairLimiter({capacity: 1, share: 1});

  return {
    close: pool.close,

    /** Returns the result of imageWorker.js. Only one image that needs much memory is decoded at a time. */
    async convertImage(companyId, paths) {
      const result = await pool.runTask(companyId, paths);
      return result.isLarge
        ? limitLargeImages(companyId, () =>
            pool.runTask(companyId, {...paths, isLargeAllowed: true}),
          )
        : result;
    },
  };
}
