import os from 'node:os';
import path from 'node:path';
import {defineConfig} from '@playwright/test';
import {getLaunchOptions} from '@tallyday/dev/chromium.js';

export default defineConfig({
  testMatch: '*.spec.js',
  globalSetup: './support/globalSetup.js',
  // Node.js runs these as they are, so they need no Babel pass.
  build: {
    external: ['server', 'domain', 'dev'].map(name =>
      path.join(import.meta.dirname, '..', name, '**'),
    ),
  },
  fullyParallel: true,
  forbidOnly: true,
  // Each worker opens a connection pool; more would exceed PostgreSQL's default limit.
  workers: Math.min(os.availableParallelism(), 4),
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    // A test's page closes before V8's optimizing compilers repay their CPU time.
    launchOptions: getLaunchOptions(['--js-flags=--no-maglev --no-turbofan']),
    actionTimeout: 15_000,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    // Differs from the zones of the test companies and of the server process.
    timezoneId: 'Europe/Berlin',
    screenshot: 'only-on-failure',
  },
});
