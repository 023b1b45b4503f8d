// `npm test`: the format check, the linter and every test layer, with one total.
import {spawnSync} from 'node:child_process';
import {existsSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {findChromium} from './chromium.js';
import {createTemporaryDatabase} from './database.js';

// Differs from the zones of the test companies and of the browser.
const PROCESS_TIME_ZONE = 'America/Los_Angeles';

try {
  await (await createTemporaryDatabase()).drop();
  findChromium();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

const reportDirectory = mkdtempSync(
  path.join(os.tmpdir(), 'tallyday-reports-'),
);
const reportPath = path.join(reportDirectory, 'report.json');

const countJestResults = report => [
  report.numPassedTests,
  report.numFailedTests,
];

const STEPS = [
  {command: 'prettier --check .'},
  {command: 'npm run --silent lint'},
  {
    command: `npm run --silent test:unit -- --reporter=default --reporter=json --outputFile="${reportPath}"`,
    countResults: countJestResults,
  },
  {
    command: `npm run --silent test:app -- --json --outputFile="${reportPath}"`,
    countResults: countJestResults,
  },
  {
    command: 'npm run --silent test:e2e -- --reporter=list,json',
    countResults: ({stats}) => [stats.expected, stats.unexpected + stats.flaky],
  },
];

let passedCount = 0;
let failedCount = 0;
for (const {command, countResults} of STEPS) {
  rmSync(reportPath, {force: true});
  const {status} = spawnSync(command, {
    shell: true,
    stdio: 'inherit',
    env: {
      ...process.env,
      TZ: PROCESS_TIME_ZONE,
      PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath,
    },
  });
  const [stepPassedCount, stepFailedCount] = existsSync(reportPath)
    ? countResults(JSON.parse(readFileSync(reportPath, 'utf8')))
    : [0, 0];
  passedCount += stepPassedCount;
  // A step that fails outside any test counts as one failure.
  failedCount += Math.max(stepFailedCount, status === 0 ? 0 : 1);
}
rmSync(reportDirectory, {recursive: true});

console.log(`\n${passedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount === 0 ? 0 : 1;
