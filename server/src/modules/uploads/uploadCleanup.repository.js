// These statements span the companies, for the cleanup job.
import sql from 'sql-template-tag';

const IS_UNATTACHED = sql`
  NOT EXISTS (SELECT FROM attendance_record WHERE photo_id = upload.id)
  AND NOT EXISTS (SELECT FROM request_attachment WHERE upload_id = upload.id)`;

export function findUploadsAfter(database, previousId, limit) {
  return database.queryRows(sql`
    SELECT id, company_id AS "companyId", created_at AS "createdAt", byte_count AS "byteCount",
      ${IS_UNATTACHED} AS "isUnattached"
    FROM (SELECT * FROM upload WHERE id > ${previousId} ORDER BY id LIMIT ${limit}) upload ORDER BY id`);
}

/** Returns false if the upload was attached or deleted meanwhile. The foreign keys refuse the deletion in a closer race. */
export async function deleteUnattachedUpload(database, {companyId, id}) {
  const deleted = await database.queryRow(sql`
    WITH deleted AS (
      DELETE FROM upload WHERE id = ${id} AND ${IS_UNATTACHED} RETURNING byte_count
    ), usage AS (
      UPDATE upload_usage SET byte_count = upload_usage.byte_count - coalesce(deleted.byte_count, 0)
      FROM deleted WHERE company_id = ${companyId}
    )
    SELECT FROM deleted`);
  return deleted !== undefined;
}

export async function setUploadSize(database, {companyId, id}, byteCount) {
  await database.queryRows(sql`
    WITH measured AS (
      UPDATE upload SET byte_count = ${byteCount} WHERE id = ${id} AND byte_count IS NULL RETURNING byte_count
    )
    UPDATE upload_usage SET byte_count = upload_usage.byte_count + measured.byte_count
    FROM measured WHERE company_id = ${companyId}`);
}
