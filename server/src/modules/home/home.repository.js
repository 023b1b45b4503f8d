import {SUBMITTED_STATUSES} from '@tallyday/domain/requests/lifecycle';
import sql from 'sql-template-tag';
import {selectJsonRows} from '../../lib/sqlFragments.js';
import {buildInboxCondition} from '../notifications/notifications.repository.js';

const LATEST_LEAVE_COUNT = 10;

export function findPersonalSummary(context) {
  const {database, actor} = context;
  const isOwnRow = sql`company_id = ${actor.companyId} AND employee_id = ${actor.id}`;
  return database.queryRow(sql`
    SELECT
      (SELECT count(*) FROM request WHERE ${isOwnRow} AND status = 'pending') AS "pendingRequestCount",
      ${selectJsonRows(sql`
        SELECT id, idempotency_key AS "idempotencyKey" FROM request
        WHERE employee_id = ${actor.id} AND status = ANY(${SUBMITTED_STATUSES}) AND type = 'leave'
        ORDER BY submitted_at DESC, id DESC LIMIT ${LATEST_LEAVE_COUNT}`)} AS "latestLeaveRequests",
      (SELECT count(*) FROM notification WHERE ${buildInboxCondition(context)} AND NOT read) AS "unreadNotificationCount",
      (
        SELECT max(month) FROM pay_run
        WHERE status = 'locked' AND id IN (SELECT pay_run_id FROM pay_line WHERE ${isOwnRow})
      ) AS "latestPayslipMonth"`);
}
