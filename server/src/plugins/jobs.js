import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import fastifyPlugin from 'fastify-plugin';
import {Logger, run as startWorker} from 'graphile-worker';
import sql from 'sql-template-tag';
import {recurringJobs} from '../composition/recurringJobs.js';
import {createPool} from '../lib/connectionPool.js';
import {resumeMail, sendMail} from '../modules/mail/mailDelivery.service.js';

// Twice the share that mailPolicy.js gives one company.
const JOB_CONCURRENCY = 6;
const WORKER_RESTART_DELAY_MS = 1000;
const JOB_RECOVERY_INTERVAL_MS = 30_000;

/** Adapts a pino `logger`. */
export function createJobLogger(logger) {
  return new Logger(() => (level, message) => {
    logger[level === 'warning' ? 'warn' : level](message);
  });
}

/**
 * Unlocks the jobs of a worker that died with a mail job, which graphile-worker
 * does only after 4 hours. A recurring job can run this long in a live worker.
 */
async function recoverJobs(database) {
  await database.queryRows(sql`
    SELECT graphile_worker.force_unlock_workers(ARRAY(
      SELECT locked_by FROM graphile_worker.jobs
      WHERE locked_at < now() - interval '2 minutes' AND task_identifier <> ALL (${Object.keys(recurringJobs)})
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
  async (server, {config, clock, mailer, composition}) => {
    const {database, log} = server;
    const shutdown = new AbortController();
    const createContext = () => ({
      ...composition,
      database,
      config,
      mailer,
      logger: log,
      shutdownSignal: shutdown.signal,
      now: clock.now(),
    });
    async function runRecurringJob(name) {
      await recurringJobs[name].run(createContext());
    }
    server.decorate('runRecurringJob', runRecurringJob);

    const pool = createPool(config.databaseUrl, log, {
      max: JOB_CONCURRENCY,
      timeoutMs: config.databaseTimeoutMs,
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
        crontab: Object.entries(recurringJobs)
          .map(([name, {schedule}]) => `${schedule} ${name}`)
          .join('\n'),
        taskList: {
          sendMail: payload => sendMail(createContext(), payload),
          resumeMail: payload => resumeMail(createContext(), payload),
          ...Object.fromEntries(
            Object.keys(recurringJobs).map(name => [
              name,
              () => runRecurringJob(name),
            ]),
          ),
        },
      });

    await recoverJobs(database);
    const recoveryTimer = setInterval(() => {
      recoverJobs(database).catch(error =>
        log.warn(error, 'Job recovery failed'),
      );
    }, JOB_RECOVERY_INTERVAL_MS);

    const supervision = superviseWorker(createWorker, shutdown.signal, log);

    server.addHook('onClose', async () => {
      clearInterval(recoveryTimer);
      shutdown.abort();
      await supervision;
      await pool.end();
    });
  },
);
