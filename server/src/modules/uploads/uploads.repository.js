import sql from 'sql-template-tag';
import {buildInsert} from '../../lib/sqlFragments.js';

export async function insertUpload(database, companyId, upload) {
  await database.queryRows(buildInsert('upload', {...upload, companyId}));
}

/** Returns the argument of `canViewUpload`. */
export function findUploadReferences(database, companyId, uploadId) {
  return database.queryRow(sql`
    SELECT upload.employee_id AS "employeeId", employee.supervisor_id AS "supervisorId",
      EXISTS (SELECT FROM attendance_record WHERE photo_id = upload.id) AS "isOnPunch",
      ARRAY(
        SELECT json_build_object('status', request.status, 'decidedById', request.decided_by_id)
        FROM request_attachment JOIN request ON request.id = request_attachment.request_id
        WHERE request_attachment.upload_id = upload.id
      ) AS requests
    FROM upload JOIN employee ON employee.id = upload.employee_id
    WHERE upload.company_id = ${companyId} AND upload.id = ${uploadId}`);
}
