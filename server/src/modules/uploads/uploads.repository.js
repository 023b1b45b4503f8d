import sql from 'sql-template-tag';
import {buildInsert} from '../../lib/sqlFragments.js';
import {buildViewerCondition} from '../access/requestPolicy.repository.js';

export async function insertUpload(database, companyId, upload) {
  await database.queryRows(buildInsert('upload', {...upload, companyId}));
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
