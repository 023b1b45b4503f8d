import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import pg from 'pg';

const ENVIRONMENT_FILE = path.join(import.meta.dirname, '../.env');
const EXAMPLE_URL = 'postgres://postgres:PASSWORD@localhost:5432/tallyday_dev';
const CONNECTION_TIMEOUT_MS = 10_000;
const UNDEFINED_DATABASE = '3D000';

/** Its message is one line that names the cause and shows a `DATABASE_URL`. */
export class DatabaseSetupError extends Error {
  constructor(cause) {
    super(
      `${cause} Set DATABASE_URL=${EXAMPLE_URL} in the environment or in .env.`,
    );
  }
}

function describeFailure(error, {host, port, user}) {
  if (error.code === '28P01' || /password/i.test(error.message)) {
    return `PostgreSQL refused the password of role "${user}".`;
  }
  if (error.code === '28000') {
    return `PostgreSQL has no role "${user}" that may connect (${error.message}).`;
  }
  if (error.code === '42501') {
    return `PostgreSQL role "${user}" lacks the CREATEDB right.`;
  }
  return error instanceof pg.DatabaseError
    ? `PostgreSQL answered: ${error.message}.`
    : `No PostgreSQL server answers at ${host}:${port} (${error.code ?? error.message}).`;
}

async function runStatement(databaseUrl, statement) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    throw Object.assign(
      new DatabaseSetupError(describeFailure(error, client)),
      {code: error.code},
    );
  } finally {
    await client.end();
  }
}

function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs `statement` in the server's `postgres` maintenance database. */
export function runMaintenanceStatement(databaseUrl, statement) {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

/** Returns `DATABASE_URL` from the environment or `.env`, else the local default. */
export function getDatabaseUrl() {
  if (existsSync(ENVIRONMENT_FILE)) {
    process.loadEnvFile(ENVIRONMENT_FILE);
  }

  const databaseUrl =
    process.env.DATABASE_URL?.trim() ||
    'postgres://localhost:5432/tallyday_dev';
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new DatabaseSetupError('DATABASE_URL is not a PostgreSQL address.');
  }
  const url = new URL(databaseUrl);
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', os.userInfo().username);
  }
  return url.href;
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNDEFINED_DATABASE) {
      throw error;
    }
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runMaintenanceStatement(
      databaseUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(name)}`,
    );
  }
}

/** Creates a database on the server of `DATABASE_URL`: empty, or a copy of `templateName`. */
export async function createTemporaryDatabase(templateName = 'template1') {
  const serverUrl = getDatabaseUrl();
  const name = `tallyday_test_${randomUUID().replaceAll('-', '')}`;
  await runMaintenanceStatement(
    serverUrl,
    `CREATE DATABASE ${name} TEMPLATE ${templateName}`,
  );
  return {
    name,
    url: replaceDatabaseName(serverUrl, name),
    // WITH (FORCE) fails for a role that may not terminate an autovacuum worker.
    async drop() {
      await runMaintenanceStatement(
        serverUrl,
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}' AND usename = current_user`,
      );
      await runMaintenanceStatement(serverUrl, `DROP DATABASE ${name}`);
    },
  };
}
