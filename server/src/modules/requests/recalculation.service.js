import {publishChange} from '../../lib/changes.js';
import {insertRequestEvents} from './events.repository.js';
import {updateNumericField} from './lifecycle.repository.js';

/**
 * Sets the computed numeric `field` of each `{request, value}` in `results` that
 * has another value, with a timeline event and the same `version`.
 */
export async function saveRecalculations(transaction, context, field, results) {
  const changedResults = results.filter(
    ({request, value}) => request[field] !== value,
  );
  if (changedResults.length === 0) {
    return;
  }
  const ids = changedResults.map(({request}) => request.id);
  const values = changedResults.map(({value}) => value);
  await Promise.all([
    updateNumericField(transaction, context.actor.companyId, field, {
      ids,
      values,
    }),
    insertRequestEvents(
      transaction,
      context,
      changedResults.map(({request, value}) => ({
        requestId: request.id,
        kind: 'recalculated',
        status: request.status,
        details: {field, oldValue: request[field], newValue: value},
      })),
    ),
  ]);
  await publishChange(transaction, context, 'recalculatedRequests', ids);
}
