import {
  addMonths,
  getMonth,
  getMonthRange,
} from '@tallyday/domain/common/dates';
import {formatMonth} from '@tallyday/domain/common/format';
import {getLockConstraints} from '@tallyday/domain/pay/lockOrder';
import {
  ConflictError,
  requireFound,
  ValidationError,
} from '../../lib/errors.js';
import {buildPage} from '../../lib/pagination.js';
import {insertNotifications} from '../notifications/notifications.repository.js';
import {findLatestLockedMonth} from '../terms/terms.repository.js';
import {calculatePayRun} from './payCalculation.js';
import {
  countFlaggedLines,
  findLineOwners,
  replacePayLines,
} from './payLines.repository.js';
import {presentPayRun} from './pay.schemas.js';
import {
  countPendingRequests,
  findPayRun,
  findPayRuns,
  markRunLocked,
  upsertDraftRun,
} from './payRuns.repository.js';
import {settleLeaveDays, assignItemsToPayRun} from './paySources.repository.js';

function checkMonthIsOpen(month, latestLockedMonth) {
  if (getLockConstraints(month, latestLockedMonth).isClosed) {
    throw new ConflictError(
      'pay_run_locked',
      `Pay is locked up to ${formatMonth(latestLockedMonth)}. Anything approved since then goes into the next run.`,
    );
  }
}

function checkLockOrder(month, latestLockedMonth) {
  const {isOutOfOrder, openMonth} = getLockConstraints(
    month,
    latestLockedMonth,
  );
  if (isOutOfOrder) {
    throw new ConflictError(
      'pay_run_out_of_order',
      `Lock ${formatMonth(openMonth)} first.`,
    );
  }
}

function checkDraftIsCurrent(run, version, contentHash) {
  if (run.version !== version || !run.contentHash.equals(contentHash)) {
    throw new ConflictError(
      'pay_run_stale',
      'Something has changed since you reviewed this run. Run it again and check it before locking.',
    );
  }
}

async function notifyLineOwners(transaction, {id, companyId, month}, now) {
  const body = `Your payslip for ${formatMonth(month)} is ready to view.`;
  const lines = await findLineOwners(transaction, companyId, id);
  const notifications = lines.map(line => ({
    employeeId: line.employeeId,
    kind: 'payslip_published',
    refId: line.id,
    title: 'Payslip published',
    body,
  }));
  await insertNotifications(transaction, companyId, notifications, now);
}

export async function requirePayRun(database, companyId, payRunId) {
  return requireFound(await findPayRun(database, companyId, payRunId));
}

export async function runPayMonth(transaction, context, month) {
  const {actor, zone, now, today} = context;
  const {companyId} = actor;
  const maxMonth = addMonths(getMonth(today), 1);
  if (month > maxMonth) {
    throw new ValidationError({
      month: `Choose a month up to ${formatMonth(maxMonth)}.`,
    });
  }

  checkMonthIsOpen(month, await findLatestLockedMonth(transaction, companyId));
  // Buffers keep the lines outside the JavaScript heap, at half the size.
  const encodedLines = [];
  const {summary} = await calculatePayRun(
    transaction,
    context,
    month,
    lineJson => encodedLines.push(Buffer.from(lineJson)),
  );
  const run = await upsertDraftRun(transaction, companyId, month, summary, now);
  await replacePayLines(transaction, companyId, run.id, encodedLines);
  return presentPayRun(run, zone);
}

/** `version` is that of the draft which HR reviewed. */
export async function lockPayRun(transaction, context, payRunId, version) {
  const {actor, zone, now} = context;
  const {companyId} = actor;
  const run = await requirePayRun(transaction, companyId, payRunId);
  const latestLockedMonth = await findLatestLockedMonth(transaction, companyId);
  checkMonthIsOpen(run.month, latestLockedMonth);
  checkLockOrder(run.month, latestLockedMonth);
  const {summary, leaveRequestIds} = await calculatePayRun(
    transaction,
    context,
    run.month,
  );
  checkDraftIsCurrent(run, version, summary.contentHash);

  const {endDate} = getMonthRange(run.month);
  await assignItemsToPayRun(transaction, companyId, payRunId);
  await settleLeaveDays(transaction, companyId, leaveRequestIds, endDate);
  await notifyLineOwners(transaction, run, now);
  return presentPayRun(
    await markRunLocked(transaction, companyId, payRunId, now),
    zone,
  );
}

export async function listPayRuns({database, actor, zone}, query) {
  return buildPage(
    await findPayRuns(database, actor.companyId, query),
    query.limit,
    run => [run.month],
    run => presentPayRun(run, zone),
  );
}

export async function getPayRun({database, actor, zone}, payRunId) {
  const {companyId} = actor;
  const run = await requirePayRun(database, companyId, payRunId);
  const [pendingRequestCount, lineCounts] = await Promise.all([
    countPendingRequests(database, companyId, getMonthRange(run.month).endDate),
    countFlaggedLines(database, companyId, payRunId),
  ]);
  return {
    ...presentPayRun(run, zone),
    review: {pendingRequestCount, ...lineCounts},
  };
}
