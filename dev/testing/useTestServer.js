import {afterAll, beforeAll, beforeEach, inject} from 'vitest';
import {DEFAULT_INSTANT, startTestServer} from './testServer.js';

/**
 * Runs one server for a Vitest file and resets its clock before each test. The
 * returned object has the properties of `startTestServer` once tests run.
 */
export function useTestServer(options) {
  const backend = {};
  beforeAll(async () => {
    const templateName = inject('templateDatabaseName');
    Object.assign(backend, await startTestServer({templateName, ...options}));
  });
  beforeEach(() => backend.clock.set(DEFAULT_INSTANT));
  afterAll(() => backend.close?.());
  return backend;
}
