import {configDefaults, defineConfig} from 'vitest/config';

// The tests of company deletion mock modules, so they need their own instances.
const SHARING_FILES = '{domain,server}/src/**/!(companyDeletion*).test.js';

const BUNDLE_FILE = 'dev/nativeBundles.test.js';

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 60_000,
    // Workers often wait for PostgreSQL, so five fill four cores. Each has a
    // connection pool, and the total must stay under max_connections (100).
    maxWorkers: 5,
    // Autoloaded route files must share the test's module instances.
    server: {deps: {inline: ['@fastify/autoload']}},
    projects: [
      {
        extends: true,
        test: {
          name: 'isolated',
          include: ['{domain,server,dev,bench}/**/*.test.js'],
          exclude: [...configDefaults.exclude, SHARING_FILES, BUNDLE_FILE],
        },
      },
      // A worker loads and optimizes the server once for all of these.
      {
        extends: true,
        test: {
          name: 'shared',
          include: [SHARING_FILES],
          isolate: false,
          globalSetup: 'dev/testing/templateDatabase.js',
        },
      },
      {test: {name: 'bundles', include: [BUNDLE_FILE]}},
    ],
  },
});
