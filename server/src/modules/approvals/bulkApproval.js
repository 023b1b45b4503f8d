import {ApiError} from '../../lib/errors.js';
import {decideRequest} from '../requests/decision.service.js';
import {runRequestCommand} from '../requests/requestAccess.js';

function getClientErrorCode(error) {
  if (error instanceof ApiError && error.statusCode < 500) {
    return error.code;
  }
  throw error;
}

/** Each item has its own transaction, so one client error does not undo the others. */
export async function approveRequests(context, items) {
  const results = [];
  for (const {id, version} of items) {
    const outcome = await runRequestCommand(context, id, decideRequest, {
      version,
      decision: 'approve',
      comment: null,
    }).then(request => request.status, getClientErrorCode);
    results.push({id, outcome});
  }
  return {results};
}
