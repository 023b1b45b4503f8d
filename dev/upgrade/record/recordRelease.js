// Records `fixtures/<version>/` with the server and the app of a release. Extend
// the history with whatever that release stores for the first time.
//
// 1. Check out the release in another directory, and run `npm ci` there.
// 2. Copy `dev/upgrade/` into that checkout. With `pg_dump` on the PATH, run:
//      npx playwright test --config dev/upgrade/record/playwright.config.js
// 3. Copy `dev/upgrade/fixtures/<version>/` back, run `npm run format`, and add
//    the version to `RELEASES` and to `e2e/upgrade.spec.js`.
import {execFileSync} from 'node:child_process';
import {cp, mkdir, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import {INSIDE_SITE} from '../../../e2e/support/attendance.js';
import {test} from '../../../e2e/support/fixtures.js';
import {
  getFixturePath,
  hashMigration,
  maskGeneratedIds,
  MIGRATION_DIRECTORY,
} from '../fixtureFiles.js';
import {
  collectSubmissions,
  readStoredEntries,
  runNextPayRuns,
} from '../scenarios.js';
import {startUpgradedServer} from '../upgradedServer.js';
import {writeApril, writeCompany} from './april.js';
import {createHistoryBuilder} from './historyBuilder.js';
import {writeJune, writeOtherCompany} from './june.js';
import {writeMay} from './may.js';
import {
  cacheLists,
  readPhoneStorage,
  writeCompletedEntries,
  writeUnfinishedWork,
  writeWaitingEntries,
} from './phoneHistory.js';
import {recordReads} from './reads.js';

const PHONE_INSTANT = '2026-06-17T10:00:00+08:00';
const DRIVE_INSTANT = '2026-06-17T11:45:00+08:00';
const UPGRADE_INSTANT = '2026-06-17T12:00:00+08:00';
const CACHED_LISTS = {
  Requests: 'Head office → KL Sentral',
  'Mileage log': 'Head office → Warehouse 06-04',
  Payslips: 'RM 3,249.45',
};

const {version: release} = JSON.parse(
  await readFile(new URL('../../../package.json', import.meta.url)),
);

/** Writes one JSON value per line. */
function writeValues(fileName, values) {
  return writeFile(
    getFixturePath(release, fileName),
    values.map(value => `${JSON.stringify(value)}\n`).join(''),
  );
}

function dumpRows(databaseUrl) {
  const options =
    '--data-only --column-inserts --rows-per-insert=1000 --schema=public --exclude-table=migration*';
  const dump = execFileSync('pg_dump', [...options.split(' '), databaseUrl], {
    encoding: 'utf8',
    stdio: 'pipe',
  });
  return `${dump.match(/^(INSERT INTO |SELECT pg_catalog\.setval).*?\);$/gms).join('\n')}\n`;
}

async function buildIndex({database, mailbox}, {clients, ids}) {
  const people = {};
  for (const [key, client] of Object.entries(clients)) {
    // Renews an expired session, so that the dump contains a valid one.
    await client.send('GET', '/me');
    const {id, companyId, name, email} = client;
    people[key] = {
      id,
      companyId,
      name,
      email,
      refreshToken: client.getTokens().refreshToken,
    };
  }
  const uploads = await database.queryRows({
    text: 'SELECT id, employee_id AS owner FROM upload ORDER BY id',
  });
  const migrations = await readdir(MIGRATION_DIRECTORY);
  return {
    instant: UPGRADE_INSTANT,
    password: clients.hr.password,
    invitationCode: await mailbox.takeCode('invitee@example.com'),
    people,
    ids,
    uploads: uploads.map(({id, owner}) => ({
      id,
      caller: Object.keys(people).find(key => people[key].id === owner),
    })),
    migrationHashes: Object.fromEntries(
      migrations.map(name => [name, hashMigration(name)]),
    ),
  };
}

test(`record ${release}`, async ({backend, openPhone, setTime}) => {
  const history = createHistoryBuilder(backend);
  for (const writeStep of [
    writeCompany,
    writeApril,
    writeMay,
    writeOtherCompany,
    writeJune,
  ]) {
    await writeStep(history);
  }
  const {staff} = history.clients;
  await setTime(PHONE_INSTANT);
  const phone = await openPhone(staff, INSIDE_SITE);
  await writeCompletedEntries(phone);
  await cacheLists(phone, CACHED_LISTS);
  await writeWaitingEntries(phone, PHONE_INSTANT);
  await setTime(DRIVE_INSTANT);
  await writeUnfinishedWork({phone, backend, setTime});
  const storage = await readPhoneStorage(phone);

  await setTime(UPGRADE_INSTANT);
  await rm(getFixturePath(release), {recursive: true, force: true});
  await mkdir(getFixturePath(release), {recursive: true});
  await writeValues('index.json', [await buildIndex(backend, history)]);
  await writeFile(
    getFixturePath(release, 'database.sql'),
    dumpRows(backend.config.databaseUrl),
  );
  await cp(backend.config.uploadDirectory, getFixturePath(release, 'uploads'), {
    recursive: true,
  });
  await writeValues('idempotentWrites.jsonl', history.idempotentWrites);
  await writeValues('reads.jsonl', await recordReads(history));

  const submissions = collectSubmissions(phone.page);
  await phone.tapControl(/not sent/);
  await phone.expectText('Waiting to send');
  await phone.setOffline(false);
  await phone.expectNoText(/^(Waiting to send|Sending)/);
  const outcome = maskGeneratedIds(release, {
    submissions,
    storedEntries: await readStoredEntries(staff),
  });
  await writeValues(
    'phone.jsonl',
    Object.entries({storage, cachedLists: CACHED_LISTS, ...outcome}),
  );

  const restoredBackend = await startUpgradedServer(release);
  const payRuns = await runNextPayRuns(restoredBackend).finally(
    restoredBackend.close,
  );
  await writeValues(
    'payRuns.jsonl',
    Object.entries(maskGeneratedIds(release, payRuns)),
  );
});
