import sql from 'sql-template-tag';
import {buildInsert} from '../../lib/sqlFragments.js';
import {buildViewerCondition} from '../access/requestPolicy.repository.js';

export async function insertUpload(database, companyId, upload) {
  await database.queryRows(sql`
    WITH inserted AS (${buildInsert('upload', {...upload, companyId})})
    INSERT INTO upload_usage VALUES (${companyId}, ${upload.byteCount})
    ON CONFLICT (company_id) DO UPDATE SET byte_count = upload_usage.byte_count + excluded.byte_count`);
}

/** `accountCount` includes leavers, whose photos stay. */
export function findStorageUsage(database, companyId) {
  return database.queryRow(sql`
    SELECT coalesce((SELECT byte_count FROM upload_usage WHERE company_id = ${companyId}), 0) AS "byteCount",
      (SELECT count(password_hash) FROM employee WHERE company_id = ${companyId}) AS "accountCount"`);
}

/** Returns the argument of `canViewUpload`. */
export function findUploadReferences(context, uploadId) {
  const {database, actor} = context;
  return database.queryRow(sql`
    SELECT upload.employee_id AS "employeeId", employee.supervisor_id AS "supervisorId",
      EXISTS (SELECT FROM attendance_record WHERE photo_id = upload.id) AS "isOnPunch",
      EXISTS (
        SELECT FROM request_attachment JOIN request ON request.id = request_attachment.request_id
        WHERE request_attachment.upload_id = upload.id AND ${buildViewerCondition(context)}
      ) AS "isOnVisibleRequest"
    FROM upload JOIN employee ON employee.id = upload.employee_id
    WHERE upload.company_id = ${actor.companyId} AND upload.id = ${uploadId}`);
}
