import path from 'node:path';
import fastifyPlugin from 'fastify-plugin';
import {runMigrations as migrateJobSchema} from 'graphile-worker';
import {runner as migrateSchema} from 'node-pg-migrate';
import {ConfigError} from '../config.js';
import {createPool} from '../lib/connectionPool.js';
import {Database} from '../lib/database.js';
import {createJobLogger} from './jobs.js';

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

async function connectFirstClient(pool) {
  try {
    // pg parses the URL here, and throws synchronously if it is invalid.
    return await pool.connect();
  } catch (error) {
    throw new ConfigError(
      `DATABASE_URL does not reach a database: ${error.message || error.code}.`,
    );
  }
}

// One session lock covers both schemas, so processes that start together
// migrate one after the other. Closing the pool releases it.
async function migrateDatabase({databaseUrl, databaseTimeoutMs}, logger) {
  const pool = createPool(databaseUrl, logger, {
    max: 2,
    connectionTimeoutMillis: databaseTimeoutMs,
  });
  const client = await connectFirstClient(pool);
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('migrations'), 0)");
    await migrateSchema({
      dbClient: client,
      dir: MIGRATION_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migration',
      noLock: true,
      log: message => logger.debug(message),
    });
    await migrateJobSchema({pgPool: pool, logger: createJobLogger(logger)});
  } finally {
    client.release();
    await pool.end();
  }
}

export const databasePlugin = fastifyPlugin(async (server, {config}) => {
  await migrateDatabase(config, server.log);
  server.decorate(
    'database',
    new Database(config.databaseUrl, server.log, {
      poolSize: config.databasePoolSize,
      timeoutMs: config.databaseTimeoutMs,
    }),
  );
  server.addHook('onClose', () => server.database.close());
});
