import {listFieldChanges} from '@tallyday/domain/audit/fieldChanges';
import {
  addMonths,
  getMonth,
  getMonthRange,
} from '@tallyday/domain/common/dates';
import {sumDecimals} from '@tallyday/domain/common/decimal';
import {formatMonth} from '@tallyday/domain/common/format';
import {MONEY_LIMIT} from '@tallyday/domain/common/money';
import {getLockConstraints} from '@tallyday/domain/pay/lockOrder';
import {exceedsMoneyLimit} from '@tallyday/domain/pay/payLine';
import {
  ConflictError,
  requireFound,
  ValidationError,
} from '../../lib/errors.js';
import {buildPage} from '../../lib/pagination.js';
import {recordAuditEvents} from '../audit/audit.repository.js';
import {findCompany} from '../settings/company.repository.js';
import {findLatestLockedMonth} from '../terms/terms.repository.js';
import {presentPayRun} from './pay.schemas.js';
import {iteratePayBatches} from './payCalculation.js';
import {
  deletePayLines,
  insertPayLines,
  summarizePayLines,
} from './payLines.repository.js';
import {
  countPendingRequests,
  deletePayRun,
  findDraftMonths,
  findPayRun,
  findPayRuns,
  updateRunTotals,
  upsertDraftRun,
} from './payRuns.repository.js';

function createLimitError(subject) {
  return new ValidationError({
    month: `${subject} is too large to save. Check the salaries, allowances and approved requests.`,
  });
}

export async function requirePayRun(database, companyId, payRunId) {
  return requireFound(await findPayRun(database, companyId, payRunId));
}

/** Returns `{month, company, latestLockedMonth, constraints}`, or throws a 409 if `month` is closed. */
export async function loadOpenMonth(transaction, {actor, today}, month) {
  const [company, latestLockedMonth, draftMonths] = await Promise.all([
    findCompany(transaction, actor.companyId),
    findLatestLockedMonth(transaction, actor.companyId),
    findDraftMonths(transaction, actor.companyId),
  ]);
  const constraints = getLockConstraints(month, {
    latestLockedMonth,
    draftMonths,
    today,
  });
  if (constraints.isClosed) {
    throw new ConflictError(
      'pay_run_locked',
      `Pay is locked up to ${formatMonth(latestLockedMonth)}. Anything approved since then goes into the next run.`,
    );
  }
  return {month, company, latestLockedMonth, constraints};
}

/** The fields of `company` that a run copies. */
export function getCompanyFields(company) {
  const {name, currency, currencySymbol, currencyDigits} = company;
  return {companyName: name, currency, currencySymbol, currencyDigits};
}

export function auditPayRun(transaction, context, run, action) {
  return recordAuditEvents(transaction, context, [
    {
      action,
      subjectType: 'pay run',
      subjectId: run.id,
      subjectName: formatMonth(run.month),
      changes: listFieldChanges(null, run, ['employeeCount', 'netTotal']),
    },
  ]);
}

export async function runPayMonth(transaction, context, month) {
  const {actor, zone, now, today} = context;
  const maxMonth = addMonths(getMonth(today), 1);
  if (month > maxMonth) {
    throw new ValidationError({
      month: `Choose a month up to ${formatMonth(maxMonth)}.`,
    });
  }
  const payMonth = await loadOpenMonth(transaction, context, month);
  const run = await upsertDraftRun(
    transaction,
    actor.companyId,
    month,
    getCompanyFields(payMonth.company),
    now,
  );
  await deletePayLines(transaction, run);

  const totals = {employeeCount: 0, netTotal: 0};
  for await (const {lines} of iteratePayBatches(
    transaction,
    context,
    payMonth,
  )) {
    const oversizedLine = lines.find(exceedsMoneyLimit);
    if (oversizedLine) {
      throw createLimitError(`The pay of ${oversizedLine.employeeName}`);
    }
    totals.employeeCount += lines.length;
    totals.netTotal = sumDecimals([
      totals.netTotal,
      ...lines.map(({net}) => net),
    ]);
    await insertPayLines(transaction, run, lines);
  }
  if (totals.netTotal >= MONEY_LIMIT) {
    throw createLimitError("This month's total");
  }
  return presentPayRun(await updateRunTotals(transaction, run, totals), zone);
}

export async function discardPayRun(transaction, context, payRunId) {
  const run = await requirePayRun(
    transaction,
    context.actor.companyId,
    payRunId,
  );
  if (run.status === 'locked') {
    throw new ConflictError(
      'pay_run_locked',
      `${formatMonth(run.month)} is locked, and cannot be discarded.`,
    );
  }
  await Promise.all([
    deletePayLines(transaction, run),
    deletePayRun(transaction, run),
    auditPayRun(transaction, context, run, 'discarded'),
  ]);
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
  const [pendingRequestCount, {totals, flagCounts}, [previousRun]] =
    await Promise.all([
      countPendingRequests(
        database,
        companyId,
        getMonthRange(run.month).endDate,
      ),
      summarizePayLines(database, run),
      findPayRuns(database, companyId, {
        month: addMonths(run.month, -1),
        limit: 1,
      }),
    ]);
  return {
    ...presentPayRun(run, zone),
    totals,
    previousNetTotal: previousRun?.netTotal ?? null,
    review: {pendingRequestCount, ...flagCounts},
  };
}
