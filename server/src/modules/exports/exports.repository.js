// A page is the rows after `lastRow`, from one range of an index.
import sql, {empty} from 'sql-template-tag';
import {EXPORT_PAGE_SIZE} from '../../lib/csv.js';
import {listColumns} from '../../lib/sqlFragments.js';

const PUNCH_COLUMNS = listColumns('attendance_record', [
  'id',
  'kind',
  'workDate',
  'deviceTime',
  'serverTime',
  'lat',
  'lng',
  'accuracyM',
  'outsideSite',
  'isMocked',
  'isDelayed',
  'isDuplicate',
  'note',
  'photoId',
  'addedReason',
  'voidedReason',
]);

export function findPunchPage(database, {companyId, id}, lastRow) {
  // The cursor's instant is read again, because a Date has no microseconds.
  return database.queryRows(sql`
    SELECT ${PUNCH_COLUMNS},
      (SELECT name FROM work_site WHERE id = site_id) AS "siteName",
      (SELECT name FROM employee WHERE id = added_by_id) AS "addedByName",
      (SELECT name FROM employee WHERE id = voided_by_id) AS "voidedByName"
    FROM attendance_record
    WHERE company_id = ${companyId} AND employee_id = ${id}
      ${lastRow ? sql`AND (device_time, id) > (SELECT device_time, id FROM attendance_record WHERE id = ${lastRow.id})` : empty}
    ORDER BY device_time, id LIMIT ${EXPORT_PAGE_SIZE}`);
}

/** A photo that is unattached, or only in a draft, is private to its owner. */
export function findPhotoPage(database, {companyId, id}, lastRow) {
  return database.queryRows(sql`
    SELECT id FROM upload
    WHERE company_id = ${companyId} AND employee_id = ${id}
      ${lastRow ? sql`AND id > ${lastRow.id}` : empty}
      AND EXISTS (
        SELECT FROM attendance_record WHERE photo_id = upload.id
        UNION ALL
        SELECT FROM request_attachment JOIN request ON request.id = request_id
        WHERE upload_id = upload.id AND status <> 'draft')
    ORDER BY id LIMIT ${EXPORT_PAGE_SIZE}`);
}

export async function findEmailsById(database, companyId, employeeIds) {
  const rows = await database.queryRows(sql`
    SELECT id, email FROM employee WHERE company_id = ${companyId} AND id = ANY (${employeeIds}::uuid[])`);
  return new Map(rows.map(({id, email}) => [id, email]));
}
