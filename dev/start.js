// `npm run dev`: the API, an SMTP catcher and the app in a browser, on loopback.
import {randomBytes} from 'node:crypto';
import path from 'node:path';
import {createServer as createViteServer} from 'vite';
import {buildServer} from '../server/src/buildServer.js';
import {readConfig} from '../server/src/config.js';
import {createAdjustableClock} from './clock.js';
import {
  createDatabaseIfMissing,
  DatabaseSetupError,
  getDatabaseUrl,
} from './database.js';
import {createDemoCompany} from './demo/createDemoCompany.js';
import {DEMO_LOGINS, DEMO_PASSWORD} from './demo/demoData.js';
import {createMailbox} from './mailbox.js';
import {startSmtpCatcher} from './smtpCatcher.js';
import {createApiProxy} from './vite.config.js';

function printMessage({to, subject, text}) {
  console.log(`\nE-mail to ${to}: ${subject}\n\n${text}`);
}

async function startBackend() {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const mailbox = createMailbox();
  let handleMessage = mailbox.addMessage;
  const smtpCatcher = await startSmtpCatcher({
    onMessage: message => handleMessage(message),
  });
  const config = readConfig({
    DATABASE_URL: databaseUrl,
    JWT_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: smtpCatcher.url,
    MAIL_FROM: 'Tallyday <no-reply@example.com>',
    UPLOAD_DIRECTORY: path.join(import.meta.dirname, '.data/uploads'),
    PORT: process.env.PORT,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  });
  const clock = createAdjustableClock();
  const server = await buildServer({config, clock});
  const demoAdministrator = await server.database.queryRow({
    text: 'SELECT id FROM employee WHERE email = $1',
    values: [DEMO_LOGINS.HR],
  });
  if (!demoAdministrator) {
    console.log('Creating the demo company…');
    await createDemoCompany({server, clock, mailbox});
    clock.reset();
  }
  handleMessage = printMessage;
  mailbox.messages.forEach(printMessage);
  const apiUrl = await server.listen({host: config.host, port: config.port});
  return {apiUrl, smtpUrl: smtpCatcher.url};
}

try {
  const {apiUrl, smtpUrl} = await startBackend();
  const viteServer = await createViteServer({
    configFile: path.join(import.meta.dirname, 'vite.config.js'),
    server: {host: '127.0.0.1', proxy: createApiProxy(apiUrl)},
    clearScreen: false,
  });
  await viteServer.listen();
  console.log(`
Tallyday is running.

  App   http://localhost:${viteServer.httpServer.address().port}
  API   ${apiUrl}
  SMTP  ${smtpUrl} (e-mails are printed here)

Test logins, each with the password ${DEMO_PASSWORD}
`);
  for (const [role, email] of Object.entries(DEMO_LOGINS)) {
    console.log(`  ${role.padEnd(12)}${email}`);
  }
} catch (error) {
  if (error.code === 'EADDRINUSE') {
    console.error(
      `Port ${error.port} is in use. Stop the other program, or set PORT.`,
    );
  } else {
    console.error(error instanceof DatabaseSetupError ? error.message : error);
  }
  process.exit(1);
}
