import {isDeepStrictEqual} from 'node:util';
import {formatMonth} from '@tallyday/domain/common/format';
import {ConflictError} from '../../lib/errors.js';
import {insertNotifications} from '../notifications/notifications.repository.js';
import {presentPayRun} from './pay.schemas.js';
import {iteratePayBatches} from './payCalculation.js';
import {findLineIds, findLinesByIds} from './payLines.repository.js';
import {
  assignRequestsToPayRun,
  settleCorrections,
} from './payLock.repository.js';
import {markRunLocked} from './payRuns.repository.js';
import {
  auditPayRun,
  getCompanyFields,
  loadOpenMonth,
  requirePayRun,
} from './payRuns.service.js';

function checkLockOrder({month, latestLockedMonth, constraints}) {
  const {isFuture, isOutOfOrder, openMonth} = constraints;
  if (isOutOfOrder) {
    throw new ConflictError(
      'pay_run_out_of_order',
      `Lock ${formatMonth(openMonth)} first${latestLockedMonth ? '' : ', or discard its draft'}.`,
    );
  }
  if (isFuture) {
    throw new ConflictError(
      'pay_run_out_of_order',
      `${formatMonth(month)} can be locked once it has begun.`,
    );
  }
}

function assertDraftIsCurrent(isCurrent) {
  if (!isCurrent) {
    throw new ConflictError(
      'pay_run_stale',
      'Something has changed since you reviewed this run. Run it again and check it before locking.',
    );
  }
}

// `line` is converted as storing converts it, which drops undefined values.
function matchesStoredLine(line, storedLine) {
  return Object.entries(JSON.parse(JSON.stringify(line))).every(
    ([field, value]) => isDeepStrictEqual(value, storedLine?.[field]),
  );
}

function listTakenRequests({alwaysTakenIds, reversedIds, items}) {
  const requests = new Map(
    alwaysTakenIds.map(requestId => [requestId, {requestId, hasItem: false}]),
  );
  for (const requestId of reversedIds) {
    requests.set(requestId, {requestId, hasItem: false, paidAmount: 0});
  }
  for (const {requestId, paidAmount} of items) {
    requests.set(requestId, {requestId, hasItem: true, paidAmount});
  }
  return [...requests.values()];
}

function buildPayslipNotifications(month, lines) {
  const body = `Your payslip for ${formatMonth(month)} is ready to view.`;
  return lines.map(line => ({
    employeeId: line.employeeId,
    kind: 'payslip_published',
    refId: line.id,
    title: 'Payslip published',
    body,
  }));
}

/** `version` is that of the draft which HR reviewed. */
export async function lockPayRun(transaction, context, payRunId, version) {
  const {actor, zone, now} = context;
  const {companyId} = actor;
  const run = await requirePayRun(transaction, companyId, payRunId);
  const payMonth = await loadOpenMonth(transaction, context, run.month);
  checkLockOrder(payMonth);
  assertDraftIsCurrent(run.version === version);

  const companyFields = getCompanyFields(payMonth.company);
  const lineIds = await findLineIds(transaction, run);
  let lineCount = 0;
  for await (const batch of iteratePayBatches(transaction, context, payMonth)) {
    const storedLines = await findLinesByIds(
      transaction,
      companyId,
      batch.lines.map(line => lineIds.get(line.employeeId)),
    );
    assertDraftIsCurrent(
      batch.lines.every((line, index) =>
        matchesStoredLine({...line, ...companyFields}, storedLines[index]),
      ),
    );
    lineCount += storedLines.length;
    const notifications = buildPayslipNotifications(run.month, storedLines);
    await Promise.all([
      assignRequestsToPayRun(transaction, run, listTakenRequests(batch)),
      insertNotifications(transaction, companyId, notifications, now),
    ]);
  }
  assertDraftIsCurrent(lineCount === run.employeeCount);
  if (lineCount === 0) {
    throw new ConflictError(
      'pay_run_empty',
      `Nobody is paid in ${formatMonth(run.month)}, so there is nothing to lock.`,
    );
  }

  await Promise.all([
    settleCorrections(transaction, run),
    auditPayRun(transaction, context, run, 'locked'),
  ]);
  return presentPayRun(
    await markRunLocked(transaction, companyId, payRunId, now),
    zone,
  );
}
