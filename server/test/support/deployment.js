import pg from 'pg';
import {expect, onTestFinished} from 'vitest';
import {createApiClient} from '../../../dev/apiClient.js';
import {runMaintenanceStatement} from '../../../dev/database.js';
import {createMailbox} from '../../../dev/mailbox.js';
import {
  createHttpInjector,
  spawnServer,
} from '../../../dev/testing/serverProcess.js';
import {createTestEnvironment} from '../../../dev/testing/testServer.js';
import {startSmtpProxy} from './smtpProxy.js';

/** `expect.poll` with a timeout that a slow machine meets. */
export function pollValue(getValue) {
  return expect.poll(getValue, {timeout: 60_000});
}

/** Reads and disturbs one temporary database through a connection of its own. */
async function connectDatabaseControl({databaseName, variables}) {
  const client = new pg.Client(variables.DATABASE_URL);
  await client.connect();
  const queryRows = async text => (await client.query(text)).rows;
  const allowConnections = isAllowed =>
    runMaintenanceStatement(
      variables.DATABASE_URL,
      `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS ${isAllowed}`,
    );

  return {
    name: databaseName,
    queryRows,
    close: () => client.end(),
    restoreConnections: () => allowConnections(true),

    async terminateConnections() {
      await allowConnections(false);
      await queryRows(`
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND pid <> pg_backend_pid()
          AND backend_type = 'client backend'`);
    },

    blockWrites: table =>
      queryRows(`BEGIN; LOCK TABLE ${table} IN EXCLUSIVE MODE`),
    unblockWrites: () => queryRows('ROLLBACK'),

    async waitForBlockedWrite() {
      await pollValue(() =>
        queryRows(`
          SELECT FROM pg_locks
          WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))`),
      ).not.toHaveLength(0);
    },

    /** Returns every row of every table, the job queue's included, as text. */
    async dumpRows() {
      const tables = await queryRows(`
        SELECT query_to_xml(format('TABLE %I.%I', schemaname, tablename), false, false, '') AS xml
        FROM pg_tables WHERE schemaname IN ('public', 'graphile_worker')`);
      return tables.map(table => table.xml).join('');
    },
  };
}

/**
 * Creates an empty database and an SMTP server for the current test. `server`
 * and `anonymous` call the process that `startProcess` started last.
 */
export async function createDeployment(overrides) {
  const mailbox = createMailbox();
  const smtp = await startSmtpProxy(mailbox.addMessage);
  const environment = await createTestEnvironment({
    SMTP_URL: smtp.url,
    LOG_LEVEL: 'info',
    ...overrides,
  });
  const database = await connectDatabaseControl(environment);
  const serverProcesses = [];
  let baseUrl;
  const server = createHttpInjector(() => baseUrl);

  onTestFinished(async () => {
    await Promise.all(serverProcesses.map(item => item.sendSignal('SIGKILL')));
    await database.close();
    await smtp.close();
    await environment.remove();
  });

  function spawnProcess(variables) {
    serverProcesses.push(spawnServer({...environment.variables, ...variables}));
    return serverProcesses.at(-1);
  }

  return {
    variables: environment.variables,
    server,
    anonymous: createApiClient(server),
    mailbox,
    smtp,
    database,
    spawnProcess,
    async startProcess(variables) {
      const serverProcess = spawnProcess(variables);
      baseUrl = await serverProcess.waitForUrl();
      return {...serverProcess, url: baseUrl};
    },
  };
}

/** Invites `email`, and resolves while the delivery waits for SMTP's greeting. */
export async function holdInvitation({smtp}, hr, email) {
  smtp.setMode('hold');
  await Promise.all([
    smtp.waitForConnection(),
    hr.post('/admin/people', {name: 'Nur Aina', email}),
  ]);
}
