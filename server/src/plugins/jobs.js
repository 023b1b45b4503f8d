import fastifyPlugin from 'fastify-plugin';
import {Logger, run as startWorker} from 'graphile-worker';
import {createPool} from '../lib/database.js';
import {deleteExpiredCredentials} from '../modules/auth/session.repository.js';

const JOB_CONCURRENCY = 2;

/** Adapts a pino `logger`. Job metadata is dropped: a mail payload holds a code. */
export function createJobLogger(logger) {
  return new Logger(() => (level, message) => {
    logger[level === 'warning' ? 'warn' : level](message);
  });
}

export const jobsPlugin = fastifyPlugin(
  async (server, {config, clock, mailer}) => {
    // One more connection listens for new jobs.
    const pool = createPool(config.databaseUrl, server.log, {
      max: JOB_CONCURRENCY + 1,
    });
    const worker = await startWorker({
      pgPool: pool,
      concurrency: JOB_CONCURRENCY,
      logger: createJobLogger(server.log),
      noHandleSignals: true,
      crontab: '0 * * * * deleteExpiredCredentials',
      taskList: {
        async sendMail(message) {
          await mailer.sendMail({from: config.mailFrom, ...message});
        },
        deleteExpiredCredentials: () =>
          deleteExpiredCredentials(server.database, clock.now()),
      },
    });
    server.addHook('onClose', async () => {
      await worker.stop();
      await pool.end();
    });
  },
);
