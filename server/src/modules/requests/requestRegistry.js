import {REQUEST_TYPE_DESCRIPTORS} from '@tallyday/domain/requests/requestTypes';
import {mapConstraintErrors} from '../../lib/errors.js';
import {
  buildRequestColumns,
  listWritableFields,
} from './requestFragments.repository.js';
import {createResponseSchemas} from './requests.schemas.js';

/**
 * Joins each domain descriptor with the one of `serverHandlers` of its `type`.
 *
 * Storage and responses:
 * - `storedFields`, `instantFields`, `writeOnlyFields`: its columns of `request`.
 * - `derivedColumns`: further SQL columns for the `request` row in scope.
 * - `constraintErrors`: the 422 `fields` for each constraint that input can violate.
 * - `responseFields`: the zod shape of its part of a response.
 * - `presentFields(request, zone, actor)`: returns those of them that differ from the stored value.
 *
 * Lifecycle, under the owner's lock:
 * - `mapToStoredFields(fields)`: renames entered fields.
 * - `expandDraftChanges(changes)`: adds the changes that those of an edit imply.
 * - `prepareSubmission(transaction, context, request)`: applies the rules that
 *   need stored data, and returns the computed fields.
 * - `warningChecks`: the sources of its warnings; see warnings.service.js.
 * - `applyTransition(transaction, context, request, previous)`: writes other
 *   tables after the request is stored, with any status. The warnings of a submission
 *   see only the statements that it starts before its first `await`.
 * - `applyCalendarChange(transaction, context, change)`: recalculates its pending
 *   and approved requests; calendarChanges.service.js describes `change`.
 * - `loadPart(database, request, range)` and `removePart(transaction, context,
 *   request, range)`, if its `cancellation` `hasParts`; see modules/cancellation/.
 *
 * Other views:
 * - `detailFields` and `loadDetail(context, request, {canViewOwner})`: what the
 *   type adds to the detail of every request, whatever that request's type.
 * - `queueFields`, `buildQueueColumns(context)` and, to derive fields from those
 *   columns, `presentQueueFields(row, {canViewOwner})`: the same for approval rows.
 * - `monthTotal`, `{field, column}`: its sum on the dashboard.
 * - `paySources`, if it affects pay: see `selectPaySources`.
 *
 * `type` and `responseFields` are required, and `prepareSubmission` with `getSchemas`.
 */
export function createRequestRegistry(serverHandlers) {
  const handlers = REQUEST_TYPE_DESCRIPTORS.map(descriptor => {
    const handler = serverHandlers.find(({type}) => type === descriptor.type);
    if (!handler) {
      throw new Error(
        `serverHandlers has no handler of type "${descriptor.type}".`,
      );
    }
    return {
      ...descriptor,
      mapToStoredFields: fields => fields,
      warningChecks: [],
      ...handler,
    };
  });
  /** Returns the `property` of each handler that has it; arrays are concatenated. */
  const listValues = property =>
    handlers.flatMap(handler => handler[property] ?? []);
  const mergeValues = property => Object.assign({}, ...listValues(property));
  const storage = {
    storedFields: listValues('storedFields'),
    instantFields: listValues('instantFields'),
    writeOnlyFields: listValues('writeOnlyFields'),
    derivedColumns: listValues('derivedColumns'),
  };
  return {
    handlers,
    getHandler: type => handlers.find(handler => handler.type === type),
    listValues,
    columns: buildRequestColumns(storage),
    writableFields: listWritableFields(storage),
    rethrowConstraintError: mapConstraintErrors(
      mergeValues('constraintErrors'),
    ),
    schemas: createResponseSchemas({
      responseFields: mergeValues('responseFields'),
      detailFields: mergeValues('detailFields'),
      queueFields: mergeValues('queueFields'),
    }),
  };
}
