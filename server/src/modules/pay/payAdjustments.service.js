import {listFieldChanges} from '@tallyday/domain/audit/fieldChanges';
import {formatMonth} from '@tallyday/domain/common/format';
import {
  ADJUSTMENT_FIELDS,
  createAdjustmentSchema,
} from '@tallyday/domain/pay/adjustment';
import {ConflictError, parseInput, requireFound} from '../../lib/errors.js';
import {buildPage} from '../../lib/pagination.js';
import {recordAuditEvents} from '../audit/audit.repository.js';
import {findPerson} from '../people/people.repository.js';
import {reserveRecordId} from '../settings/additions.repository.js';
import {findLatestLockedMonth} from '../terms/terms.repository.js';
import {
  deleteAdjustment,
  findAdjustment,
  findAdjustments,
  insertAdjustment,
  updateAdjustment,
} from './payAdjustments.repository.js';

const getLastMonth = ({month, endMonth}) => endMonth ?? month;

function parseAdjustment({actor}, input) {
  return parseInput(createAdjustmentSchema(actor.currencyDigits), input);
}

async function loadAdjustment({database, actor}, adjustmentId) {
  return requireFound(
    await findAdjustment(database, actor.companyId, adjustmentId),
  );
}

async function checkMonthsAreUnlocked({database, actor}, months) {
  const lockedMonth = await findLatestLockedMonth(database, actor.companyId);
  if (lockedMonth && months.some(month => month <= lockedMonth)) {
    throw new ConflictError(
      'pay_run_locked',
      `Pay is locked up to ${formatMonth(lockedMonth)}. Adjust a later month instead.`,
    );
  }
}

function auditAdjustment(transaction, context, action, previous, adjustment) {
  const {id, employeeId, description} = adjustment ?? previous;
  const event = {
    action,
    subjectType: 'pay adjustment',
    subjectId: id,
    subjectName: description,
    employeeId,
    changes: listFieldChanges(previous, adjustment, ADJUSTMENT_FIELDS),
  };
  return recordAuditEvents(
    transaction,
    context,
    event.changes.length > 0 ? [event] : [],
  );
}

export async function listAdjustments({database, actor}, query) {
  return buildPage(
    await findAdjustments(database, actor.companyId, query),
    query.limit,
    adjustment => [adjustment.id],
    adjustment => adjustment,
  );
}

/** Returns `{record, isRepeat}`. */
export async function addAdjustment(transaction, context, body) {
  const {companyId} = context.actor;
  const {employeeId} = body;
  const values = parseAdjustment(context, body);
  requireFound(await findPerson(transaction, companyId, employeeId));
  const {id, isRepeat} = await reserveRecordId(transaction, companyId, body);
  if (isRepeat) {
    return {record: await loadAdjustment(context, id), isRepeat};
  }
  await checkMonthsAreUnlocked(context, [values.month]);
  const record = await insertAdjustment(transaction, {
    ...values,
    id,
    companyId,
    employeeId,
  });
  await auditAdjustment(transaction, context, 'added', null, record);
  return {record, isRepeat};
}

/** A change to an adjustment that began in a locked month applies to its remaining months. */
export async function editAdjustment(transaction, context, adjustmentId, body) {
  const previous = await loadAdjustment(context, adjustmentId);
  const values = parseAdjustment(context, {...previous, ...body});
  await checkMonthsAreUnlocked(context, [
    getLastMonth(previous),
    ...(values.month === previous.month ? [] : [previous.month, values.month]),
  ]);
  const record = await updateAdjustment(
    transaction,
    context.actor.companyId,
    adjustmentId,
    values,
  );
  await auditAdjustment(transaction, context, 'changed', previous, record);
  return record;
}

export async function removeAdjustment(transaction, context, adjustmentId) {
  const previous = await loadAdjustment(context, adjustmentId);
  await checkMonthsAreUnlocked(context, [getLastMonth(previous)]);
  await deleteAdjustment(transaction, context.actor.companyId, adjustmentId);
  await auditAdjustment(transaction, context, 'removed', previous, null);
}
