import {READ_ONLY_SQL_STATE} from '../../lib/databaseQueries.js';
import {ServiceUnavailableError} from '../../lib/errors.js';
import {assertUploadSpace} from '../uploads/uploadFiles.js';
import {probeRead, probeWrite} from './health.repository.js';

export async function checkReachability({database}) {
  await probeRead(database);
  return {status: 'ok'};
}

/** Throws a 503 whose `reason` names the fault. */
export async function checkHealth({database, config}) {
  await probeWrite(database).catch(error => {
    const isReadOnly = error.cause?.code === READ_ONLY_SQL_STATE;
    throw new ServiceUnavailableError(error.cause ?? error, {
      reason: isReadOnly ? 'database_read_only' : 'database_unavailable',
    });
  });
  await assertUploadSpace(config);
  return {status: 'ok'};
}
