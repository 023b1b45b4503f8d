import {UNKNOWN_UPLOAD_MESSAGE} from '@tallyday/domain/uploads/upload';
import sql, {raw} from 'sql-template-tag';
import {mapConstraintErrors} from '../../lib/errors.js';
import {
  buildInsert,
  combineWrites,
  getColumnName,
  listAssignments,
} from '../../lib/sqlFragments.js';
import {APPROVER_ID} from '../access/requestPolicy.repository.js';

const rethrowUnknownUpload = mapConstraintErrors({
  request_attachment_upload_fkey: {attachments: UNKNOWN_UPLOAD_MESSAGE},
});

// A list is stored as jsonb. pg would encode it as a PostgreSQL array.
function encodeValue(value) {
  return Array.isArray(value) ? JSON.stringify(value) : value;
}

function pickWritableFields({writableFields}, fields) {
  return Object.fromEntries(
    writableFields
      .filter(name => fields[name] !== undefined)
      .map(name => [name, encodeValue(fields[name])]),
  );
}

export function buildRequestInsert(requestRegistry, request) {
  return buildInsert('request', pickWritableFields(requestRegistry, request));
}

export function buildRequestUpdate(requestRegistry, {id, companyId}, changes) {
  return sql`
    UPDATE request SET ${listAssignments(pickWritableFields(requestRegistry, changes))}
    WHERE company_id = ${companyId} AND id = ${id}`;
}

export async function updateRequest(
  transaction,
  requestRegistry,
  request,
  changes,
) {
  await transaction.queryRows(
    buildRequestUpdate(requestRegistry, request, changes),
  );
}

/** Runs a request's insert or update, and the other `writes` that it causes, as one statement. */
export async function saveRequestWrites(transaction, requestRegistry, writes) {
  await transaction
    .queryRows(combineWrites(writes))
    .catch(requestRegistry.rethrowConstraintError);
}

/** A foreign key refuses an upload that is not one of `uploaderId`. */
export async function replaceAttachments(
  transaction,
  {id, companyId, uploadIds},
  uploaderId,
) {
  await Promise.all([
    transaction.queryRows(sql`
      DELETE FROM request_attachment WHERE company_id = ${companyId} AND request_id = ${id}`),
    transaction.queryRows(sql`
      INSERT INTO request_attachment (company_id, request_id, employee_id, upload_id, position)
      SELECT ${companyId}, ${id}, ${uploaderId}, attachment.*
      FROM unnest(${uploadIds}::uuid[]) WITH ORDINALITY attachment`),
  ]).catch(rethrowUnknownUpload);
}

export async function removeDraft(transaction, {id, companyId}) {
  await transaction.queryRows(sql`
    DELETE FROM request WHERE company_id = ${companyId} AND id = ${id}`);
}

/** Returns `{approverId, approverName}` for a new submission of `employeeId`. */
export function findApprover(transaction, {companyId, employeeId}) {
  return transaction.queryRow(sql`
    SELECT id AS "approverId", name AS "approverName" FROM employee
    WHERE id = (SELECT ${APPROVER_ID} FROM employee WHERE company_id = ${companyId} AND id = ${employeeId})`);
}

/** Gives each pending request its owner's current approver, and returns those that changed. */
export function updateApprovers(transaction, {columns}, companyId) {
  return transaction.queryRows(sql`
    UPDATE request SET approver_id = ${APPROVER_ID}
    FROM employee
    WHERE request.company_id = ${companyId} AND request.status = 'pending'
      AND employee.id = request.employee_id AND request.approver_id <> ${APPROVER_ID}
    RETURNING ${columns}`);
}

/** Sets `field` of each of `ids` to the one of `values` at its index. */
export async function updateNumericField(
  transaction,
  companyId,
  field,
  {ids, values},
) {
  await transaction.queryRows(sql`
    UPDATE request SET ${raw(getColumnName(field))} = item.value
    FROM unnest(${ids}::uuid[], ${values}::numeric[]) item (id, value)
    WHERE company_id = ${companyId} AND request.id = item.id`);
}
