import sql from 'sql-template-tag';

/** Returns the first of `leaveDates` on which other leave overlaps `halfDayPart`. */
export async function findOverlappingDate(
  transaction,
  companyId,
  employeeId,
  {leaveDates, halfDayPart},
) {
  const {date} = await transaction.queryRow(sql`
    SELECT min(date) AS date FROM leave_day
    WHERE company_id = ${companyId} AND employee_id = ${employeeId} AND date = ANY (${leaveDates}::date[])
      AND part IN ('full', coalesce(${halfDayPart}, part))`);
  return date;
}

export async function insertLeaveDays(transaction, request) {
  const {id, companyId, employeeId, leaveTypeId, leaveDates, halfDayPart} =
    request;
  await transaction.queryRows(sql`
    INSERT INTO leave_day (company_id, request_id, employee_id, leave_type_id, part, date)
    SELECT ${companyId}, ${id}, ${employeeId}, ${leaveTypeId}, ${halfDayPart ?? 'full'}, unnest(${leaveDates}::date[])`);
}

export async function approveLeaveDays(transaction, {id, companyId}) {
  await transaction.queryRows(sql`
    UPDATE leave_day SET is_approved = true WHERE company_id = ${companyId} AND request_id = ${id}`);
}

export async function deleteLeaveDays(transaction, {id, companyId}) {
  await transaction.queryRows(sql`
    DELETE FROM leave_day WHERE company_id = ${companyId} AND request_id = ${id}`);
}
