// `npm test`: the format check, the linter and the API, app and browser tests, with one total.
import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {existsSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {text} from 'node:stream/consumers';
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

const countJestResults = report => [
  report.numPassedTests,
  report.numFailedTests,
];

// These use one core, and with it the time that the API tests spend waiting.
const BACKGROUND_STEPS = [
  {buildCommand: () => 'prettier --check .'},
  {buildCommand: () => 'npm run --silent lint'},
  {
    buildCommand: reportPath =>
      `npm run --silent test:app -- --runInBand --json --outputFile="${reportPath}"`,
    countResults: countJestResults,
  },
];

const FOREGROUND_STEPS = [
  {
    buildCommand: reportPath =>
      `npm run --silent test:unit -- --reporter=default --reporter=json --outputFile="${reportPath}"`,
    countResults: countJestResults,
  },
  {
    buildCommand: () => 'npm run --silent test:e2e -- --reporter=list,json',
    countResults: ({stats}) => [stats.expected, stats.unexpected + stats.flaky],
  },
];

let passedCount = 0;
let failedCount = 0;
let backgroundOutput = '';

async function runStep({buildCommand, countResults}, {isBackground}) {
  const reportPath = path.join(reportDirectory, `${randomUUID()}.json`);
  const child = spawn(buildCommand(reportPath), {
    shell: true,
    stdio: isBackground ? ['ignore', 'pipe', 'pipe'] : 'inherit',
    env: {
      ...process.env,
      TZ: PROCESS_TIME_ZONE,
      PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath,
    },
  });
  const closing = once(child, 'close');
  if (isBackground) {
    const outputs = await Promise.all(
      [child.stdout, child.stderr].map(stream => text(stream)),
    );
    backgroundOutput += outputs.join('');
  }
  const [exitCode] = await closing;
  const [stepPassedCount, stepFailedCount] = existsSync(reportPath)
    ? countResults(JSON.parse(readFileSync(reportPath, 'utf8')))
    : [0, 0];
  passedCount += stepPassedCount;
  // A step that fails outside any test counts as one failure.
  failedCount += Math.max(stepFailedCount, exitCode === 0 ? 0 : 1);
}

async function runSteps(steps, options) {
  for (const step of steps) {
    await runStep(step, options);
  }
}

await Promise.all([
  runSteps(BACKGROUND_STEPS, {isBackground: true}),
  runSteps(FOREGROUND_STEPS, {isBackground: false}),
]);
rmSync(reportDirectory, {recursive: true});

console.log(
  `${backgroundOutput}\n${passedCount} passed, ${failedCount} failed`,
);
process.exitCode = failedCount === 0 ? 0 : 1;
