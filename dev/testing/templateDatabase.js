import {buildServer} from '../../server/src/buildServer.js';
import {readConfig} from '../../server/src/config.js';
import {createTestEnvironment} from './testServer.js';

/** Vitest's global setup: migrates one database, which `useTestServer` copies for each file. */
export async function setup(project) {
  const {databaseName, variables, remove} = await createTestEnvironment();
  const server = await buildServer({config: readConfig(variables)});
  await server.close();
  project.provide('templateDatabaseName', databaseName);
  return remove;
}
