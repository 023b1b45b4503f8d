import {cp} from 'node:fs/promises';
import {runner as migrateSchema} from 'node-pg-migrate';
import pg from 'pg';
import {createApiClient} from '../apiClient.js';
import {createTestEnvironment, startTestServer} from '../testing/testServer.js';
import {
  getFixturePath,
  MIGRATION_DIRECTORY,
  readFixtureJson,
  readFixtureText,
} from './fixtureFiles.js';

export async function restoreDatabase(
  databaseUrl,
  release,
  migrationCount,
  setUpSql,
) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await migrateSchema({
      dbClient: client,
      dir: MIGRATION_DIRECTORY,
      direction: 'up',
      count: migrationCount,
      migrationsTable: 'migration',
      log() {},
    });
    const {rows} = await client.query(
      "SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public'",
    );
    const alterTables = action =>
      client.query(
        rows.map(({name}) => `ALTER TABLE ${name} ${action}`).join(';'),
      );
    // The triggers reject inserts into a locked pay run. Foreign keys stay enforced.
    await alterTables('DISABLE TRIGGER USER');
    await client.query(readFixtureText(release, 'database.sql') + setUpSql);
    await alterTables('ENABLE TRIGGER USER');
  } finally {
    await client.end();
  }
}

/**
 * `startTestServer` on a copy of the database and uploads that `release` wrote,
 * with the clock at the instant of the recording. Adds `index`, the content of
 * `index.json`, and `clients`, an API client for each key of `index.people`.
 * `setUpSql` changes the copy before it is upgraded.
 */
export async function startUpgradedServer(release, {setUpSql = ''} = {}) {
  const index = readFixtureJson(release, 'index.json');
  const environment = await createTestEnvironment();
  const {DATABASE_URL, UPLOAD_DIRECTORY} = environment.variables;
  let backend;
  try {
    await restoreDatabase(
      DATABASE_URL,
      release,
      Object.keys(index.migrationHashes).length,
      setUpSql,
    );
    await cp(getFixturePath(release, 'uploads'), UPLOAD_DIRECTORY, {
      recursive: true,
    });
    backend = await startTestServer({
      variables: {DATABASE_URL, UPLOAD_DIRECTORY},
    });
  } catch (error) {
    await environment.remove();
    throw error;
  }
  backend.clock.set(index.instant);
  const clients = Object.fromEntries(
    Object.entries(index.people).map(([key, {refreshToken, ...employee}]) => [
      key,
      createApiClient(backend.server, {
        employee,
        refreshToken,
        password: index.password,
      }),
    ]),
  );
  return {
    ...backend,
    index,
    clients,
    async close() {
      await backend.close();
      await environment.remove();
    },
  };
}
