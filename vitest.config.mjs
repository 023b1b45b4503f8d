import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,dev,bench}/**/*.test.js'],
    testTimeout: 120_000,
    hookTimeout: 60_000,
    // Each worker opens a connection pool; this keeps the total under
    // PostgreSQL's default max_connections of 100.
    maxWorkers: 3,
    // Autoloaded route files must share the test's module instances.
    server: {deps: {inline: ['@fastify/autoload']}},
  },
});
