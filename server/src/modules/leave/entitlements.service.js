import {listFieldChanges} from '@tallyday/domain/audit/fieldChanges';
import {sumDecimals} from '@tallyday/domain/common/decimal';
import {formatCount} from '@tallyday/domain/common/format';
import {
  calculateBalance,
  deriveEntitlement,
} from '@tallyday/domain/leave/balances';
import {LEAVE_TYPE_MESSAGE} from '@tallyday/domain/leave/leave';
import {ValidationError} from '../../lib/errors.js';
import {getVisibleEmployee} from '../access/policy.js';
import {recordAuditEvents} from '../audit/audit.repository.js';
import {
  deleteEntitlement,
  findLedgers,
  saveEntitlements,
} from './leaveBalances.repository.js';

/** Returns the balance of `year` if `entitlement`, or none, were the personal one. */
function calculateBalanceWith(ledger, year, entitlement) {
  const entitlements = ledger.entitlements
    .filter(item => item.year !== year)
    .concat(entitlement ?? []);
  return calculateBalance({...ledger, entitlements}, year);
}

function buildEntitlementEdit(ledger, year, values) {
  const {employeeId, leaveTypeId, name} = ledger;
  const entitlement = values && {...values, employeeId, leaveTypeId, year};
  const previousBalance = calculateBalance(ledger, year);
  const balance = calculateBalanceWith(ledger, year, entitlement);
  const changes = listFieldChanges(previousBalance, balance, [
    'entitled',
    'carriedOver',
  ]);
  const auditEvent = {
    action: 'changed',
    subjectType: 'leave entitlement',
    subjectId: leaveTypeId,
    subjectName: `${name} ${year}`,
    employeeId,
    changes,
  };
  const auditEvents = changes.length > 0 ? [auditEvent] : [];
  return {entitlement, previousBalance, balance, auditEvents};
}

function assertNotOverdrawn(employee, {previousBalance, balance}) {
  const {year, entitled, taken, pending, available} = balance;
  const {spentNextYear} = previousBalance;
  if (available !== null && available < spentNextYear) {
    const minimumDays = sumDecimals([entitled, spentNextYear, -available]);
    const carriedText =
      spentNextYear > 0
        ? `, and ${formatCount(spentNextYear, 'day')} carried over and booked in ${year + 1}`
        : '';
    throw new ValidationError({
      entitled: `${employee.name} already has ${formatCount(taken + pending, 'day')} taken or pending in ${year}${carriedText}. Enter at least ${minimumDays}.`,
    });
  }
}

/** Returns the new balance, or throws a 422 if it would be overdrawn. */
export async function setEntitlement(transaction, context, employeeId, input) {
  const {companyId} = context.actor;
  const {leaveTypeId, year, entitled} = input;
  const employee = await getVisibleEmployee(context, employeeId);
  const ledger = (await findLedgers(transaction, companyId, [employeeId])).find(
    item => item.leaveTypeId === leaveTypeId,
  );
  if (!ledger) {
    throw new ValidationError({leaveTypeId: LEAVE_TYPE_MESSAGE});
  }
  const stored = ledger.entitlements.find(item => item.year === year);
  const edit = buildEntitlementEdit(
    ledger,
    year,
    entitled === null ? null : {...stored, entitled},
  );
  assertNotOverdrawn(employee, edit);
  await Promise.all([
    edit.entitlement
      ? saveEntitlements(transaction, companyId, [edit.entitlement])
      : deleteEntitlement(transaction, companyId, {
          employeeId,
          leaveTypeId,
          year,
        }),
    recordAuditEvents(transaction, context, edit.auditEvents),
  ]);
  return edit.balance;
}

/**
 * Returns, and does not store, an edit for each of `targets`, `[{employeeId,
 * leaveTypeId, available}]`, whose balance of `year` has another `available`.
 * An edit's `entitlement` has the two ids. Unknown people and types are skipped.
 */
export async function listAvailableDayEdits(
  database,
  companyId,
  year,
  targets,
) {
  const getKey = ({employeeId, leaveTypeId}) => `${employeeId} ${leaveTypeId}`;
  const availableByKey = new Map(
    targets.map(target => [getKey(target), target.available]),
  );
  const ledgers = await findLedgers(
    database,
    companyId,
    targets.map(({employeeId}) => employeeId),
  );
  return ledgers.flatMap(ledger => {
    const available = availableByKey.get(getKey(ledger));
    if (
      available === undefined ||
      available === calculateBalance(ledger, year).available
    ) {
      return [];
    }
    const values = deriveEntitlement(
      calculateBalanceWith(ledger, year),
      available,
    );
    return buildEntitlementEdit(ledger, year, values);
  });
}

/** Stores and audits the edits of `listAvailableDayEdits` in three statements. Needs the company's lock. */
export async function setAvailableDays(transaction, context, year, targets) {
  const {companyId} = context.actor;
  const edits = await listAvailableDayEdits(
    transaction,
    companyId,
    year,
    targets,
  );
  await Promise.all([
    saveEntitlements(
      transaction,
      companyId,
      edits.map(edit => edit.entitlement),
    ),
    recordAuditEvents(
      transaction,
      context,
      edits.flatMap(edit => edit.auditEvents),
    ),
  ]);
}
