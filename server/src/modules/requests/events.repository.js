import sql from 'sql-template-tag';
import {listColumns} from '../../lib/sqlFragments.js';
import {buildNameLookup} from './requestFragments.repository.js';

/** Appends any number of `{requestId, kind, status, comment?, details?, idempotencyKey?}` by the caller. */
export function buildEventInsert({actor, now}, events) {
  return sql`
    INSERT INTO request_event (request_id, company_id, kind, status, actor_id, comment, details, idempotency_key, created_at)
    SELECT "requestId", ${actor.companyId}, kind, status, ${actor.id}, comment, coalesce(details, '{}'),
      "idempotencyKey", ${now}
    FROM json_to_recordset(${JSON.stringify(events)})
      AS item("requestId" uuid, kind text, status text, comment text, details jsonb, "idempotencyKey" text)`;
}

export async function insertRequestEvents(transaction, context, events) {
  await transaction.queryRows(buildEventInsert(context, events));
}

export function findRequestEvents(database, companyId, requestId) {
  return database.queryRows(sql`
    SELECT ${listColumns('request_event', ['id', 'kind', 'status', 'actorId', 'comment', 'details', 'idempotencyKey', 'createdAt'])},
      ${buildNameLookup('employee', 'request_event.actor_id')} AS "actorName"
    FROM request_event WHERE company_id = ${companyId} AND request_id = ${requestId}
    ORDER BY sequence_number`);
}
