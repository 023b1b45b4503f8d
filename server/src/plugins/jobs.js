import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import fastifyPlugin from 'fastify-plugin';
import {Logger, run as startWorker} from 'graphile-worker';
import sql from 'sql-template-tag';
import {createPool} from '../lib/database.js';
import {deleteExpiredCredentials} from '../modules/credentials/session.repository.js';

const JOB_CONCURRENCY = 2;
const WORKER_RESTART_DELAY_MS = 1000;
const JOB_RECOVERY_INTERVAL_MS = 30_000;

/** Adapts a pino `logger`. Job metadata is dropped: a mail payload holds a code. */
export function createJobLogger(logger) {
  return new Logger(() => (level, message) => {
    logger[level === 'warning' ? 'warn' : level](message);
  });
}

/**
 * Unlocks the jobs of a worker that died, which graphile-worker does only after
 * 4 hours, and deletes those with no attempt left, whose payload holds a code.
 */
async function recoverJobs(database) {
  await database.queryRows(sql`
    SELECT graphile_worker.force_unlock_workers(ARRAY(
      SELECT locked_by FROM graphile_worker.jobs WHERE locked_at < now() - interval '2 minutes'
    ))`);
  await database.queryRows(sql`
    SELECT FROM graphile_worker.complete_jobs(ARRAY(
      SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts AND locked_at IS NULL
    ))`);
}

/** Runs a worker until `signal` aborts, and replaces one that stops before that. */
async function superviseWorker(createWorker, signal, logger) {
  const aborted = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      const worker = await createWorker();
      await Promise.race([worker.promise, aborted]);
      if (signal.aborted) {
        return await worker.stop();
      }
    } catch (error) {
      logger.warn(error, 'Job worker failed');
    }
    await sleep(WORKER_RESTART_DELAY_MS);
  }
}

export const jobsPlugin = fastifyPlugin(
  async (server, {config, clock, mailer}) => {
    const {database, log} = server;
    // One more connection listens for new jobs.
    const pool = createPool(config.databaseUrl, log, {
      max: JOB_CONCURRENCY + 1,
    });
    const createWorker = () =>
      startWorker({
        pgPool: pool,
        concurrency: JOB_CONCURRENCY,
        logger: createJobLogger(log),
        noHandleSignals: true,
        // Without batching, a failure to record a job's result is an unhandled
        // rejection that ends the process. With it, only the worker stops.
        preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
        crontab: '0 * * * * deleteExpiredCredentials',
        taskList: {
          async sendMail(message) {
            await mailer.sendMail({from: config.mailFrom, ...message});
          },
          deleteExpiredCredentials: () =>
            deleteExpiredCredentials(database, clock.now()),
        },
      });

    await recoverJobs(database);
    const recoveryTimer = setInterval(() => {
      recoverJobs(database).catch(error =>
        log.warn(error, 'Job recovery failed'),
      );
    }, JOB_RECOVERY_INTERVAL_MS);
    const shutdown = new AbortController();
    const supervision = superviseWorker(createWorker, shutdown.signal, log);

    server.addHook('onClose', async () => {
      clearInterval(recoveryTimer);
      shutdown.abort();
      await supervision;
      await pool.end();
    });
  },
);
