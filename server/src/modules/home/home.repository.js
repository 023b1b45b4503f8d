import sql from 'sql-template-tag';
import {buildInboxCondition} from '../notifications/notifications.repository.js';

export function findPersonalSummary(context) {
  const {database, actor} = context;
  const isOwnRow = sql`company_id = ${actor.companyId} AND employee_id = ${actor.id}`;
  return database.queryRow(sql`
    SELECT
      (SELECT count(*) FROM request WHERE ${isOwnRow} AND status = 'pending') AS "pendingRequestCount",
      (SELECT count(*) FROM notification WHERE ${buildInboxCondition(context)} AND NOT read) AS "unreadNotificationCount",
      (
        SELECT max(month) FROM pay_run
        WHERE status = 'locked' AND id IN (SELECT pay_run_id FROM pay_line WHERE ${isOwnRow})
      ) AS "latestPayslipMonth"`);
}
