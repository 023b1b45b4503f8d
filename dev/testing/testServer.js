import {randomBytes} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {buildServer} from '../../server/src/buildServer.js';
import {readConfig} from '../../server/src/config.js';
import {createApiClient} from '../apiClient.js';
import {createAdjustableClock} from '../clock.js';
import {createTemporaryDatabase} from '../database.js';
import {createMailbox} from '../mailbox.js';

/** A Monday, an hour before work starts in Kuala Lumpur. */
export const DEFAULT_INSTANT = '2026-06-01T08:00:00+08:00';

/** Creates a database, an empty upload directory and the server's variables. */
export async function createTestEnvironment(overrides, templateName) {
  const database = await createTemporaryDatabase(templateName);
  const uploadDirectory = await mkdtemp(path.join(os.tmpdir(), 'tallyday-'));
  return {
    databaseName: database.name,
    variables: {
      DATABASE_URL: database.url,
      JWT_SECRET: randomBytes(32).toString('hex'),
      SMTP_URL: 'smtp://unused.invalid',
      MAIL_FROM: 'tallyday@example.com',
      UPLOAD_DIRECTORY: uploadDirectory,
      LOG_LEVEL: 'error',
      REGISTRATION_LIMIT_PER_HOUR: '1000000',
      ...overrides,
    },
    async remove() {
      await database.drop();
      await rm(uploadDirectory, {recursive: true});
    },
  };
}

/**
 * Builds the real server on its own database, with a frozen clock. Mail goes
 * straight to `mailbox`, unless `variables` has an `SMTP_URL`.
 */
export async function startTestServer({
  variables,
  plugins,
  templateName,
  mailbox = createMailbox(),
} = {}) {
  const environment = await createTestEnvironment(variables, templateName);
  const config = readConfig(environment.variables);
  const clock = createAdjustableClock();
  clock.set(DEFAULT_INSTANT);
  const mailer = variables?.SMTP_URL
    ? undefined
    : {sendMail: mailbox.addMessage};
  const server = await buildServer({config, clock, mailer, plugins});
  return {
    server,
    config,
    clock,
    mailbox,
    database: server.database,
    anonymous: createApiClient(server),
    async close() {
      await server.close();
      await environment.remove();
    },
  };
}
