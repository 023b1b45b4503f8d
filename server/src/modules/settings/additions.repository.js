import sql from 'sql-template-tag';
import {assertSameBody, hashBody} from '../../lib/idempotency.js';
import {createId} from '../../lib/ids.js';

/**
 * Returns `{id, isRepeat}`: the id for the record that `body` adds or, if its
 * `idempotencyKey` was used before, the id of the record that it added then.
 */
export async function reserveRecordId(transaction, companyId, body) {
  const newId = createId();
  if (!body.idempotencyKey) {
    return {id: newId, isRepeat: false};
  }
  const bodyHash = hashBody(body);
  const stored = await transaction.queryRow(sql`
    INSERT INTO idempotent_addition (company_id, idempotency_key, body_hash, record_id)
    VALUES (${companyId}, ${body.idempotencyKey}, ${bodyHash}, ${newId})
    ON CONFLICT (company_id, idempotency_key) DO UPDATE SET record_id = idempotent_addition.record_id
    RETURNING record_id AS id, body_hash AS "bodyHash"`);
  assertSameBody(stored.bodyHash, bodyHash);
  return {id: stored.id, isRepeat: stored.id !== newId};
}
