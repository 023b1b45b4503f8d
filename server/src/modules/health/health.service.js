import {pingDatabase} from './health.repository.js';

export async function checkHealth({database}) {
  await pingDatabase(database);
  return {status: 'ok'};
}
