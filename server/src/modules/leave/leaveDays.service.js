import {groupByKey} from '@tallyday/domain/common/collections';
import {formatDate} from '@tallyday/domain/common/format';
import {
  reallocateLeaveDays,
  sumLeaveDays,
} from '@tallyday/domain/leave/leaveDays';
import {publishChange} from '../../lib/changes.js';
import {findCalendars} from '../requests/calendars.repository.js';
import {updateRequest} from '../requests/lifecycle.repository.js';
import {saveRecalculations} from '../requests/recalculation.service.js';
import {
  deleteLeaveDays,
  findCountedLeave,
  findLeaveDays,
  insertLeaveDays,
} from './leaveDays.repository.js';

function subtractDays(leaveDays, otherDays) {
  return leaveDays.filter(
    ({date, part}) =>
      !otherDays.some(day => day.date === date && day.part === part),
  );
}

/**
 * Allocates the dates of a calendar `change` again, with a fixed number of
 * statements. Returns each request that it read, with the `leaveDays` that it gained.
 */
export async function reallocateLeave(transaction, context, change) {
  const {companyId} = context.actor;
  const allLeaves = await findCountedLeave(transaction, companyId, change);
  if (allLeaves.length === 0) {
    return [];
  }
  const leavesByEmployeeId = groupByKey(allLeaves, leave => leave.employeeId);
  const calendars = await findCalendars(
    transaction,
    companyId,
    [...leavesByEmployeeId.keys()],
    change,
  );
  const allocations = [...leavesByEmployeeId].flatMap(
    ([employeeId, leaves]) => {
      const calendar = calendars.get(employeeId);
      return reallocateLeaveDays(leaves, calendar, date =>
        change.isDateChanged(calendar, date),
      ).map((newDays, index) => ({leave: leaves[index], newDays}));
    },
  );
  const losses = allocations.map(({leave, newDays}) => ({
    ...leave,
    leaveDays: subtractDays(leave.leaveDays, newDays),
  }));
  const gains = allocations.map(({leave, newDays}) => ({
    ...leave,
    leaveDays: subtractDays(newDays, leave.leaveDays),
  }));
  await Promise.all([
    deleteLeaveDays(transaction, companyId, losses),
    insertLeaveDays(transaction, companyId, gains),
  ]);
  await saveRecalculations(
    transaction,
    context,
    'days',
    allocations.map(({leave, newDays}) => ({
      request: leave,
      value: sumLeaveDays(newDays),
    })),
  );
  return gains;
}

export function findRequestDays(database, {id, companyId, employeeId}, range) {
  return findLeaveDays(database, {companyId, employeeId, requestId: id}, range);
}

/**
 * Frees the dates of `leave` in `range`. Other leave can span
 * such a date if it was no working day at submission, and then takes it.
 */
export async function releaseLeaveDays(transaction, context, leave, range) {
  const leaveDays = await findRequestDays(transaction, leave, range);
  await deleteLeaveDays(transaction, leave.companyId, [{...leave, leaveDays}]);
  const gains = await reallocateLeave(transaction, context, {
    ...range,
    employeeIds: [leave.employeeId],
    isDateChanged: (calendar, date) => leaveDays.some(day => day.date === date),
  });
  const payInputs = gains.flatMap(gain =>
    gain.leaveDays.map(({date}) => ({
      requestId: gain.id,
      reason: 'leave',
      description: `${formatDate(date, 'd MMM')} became a day of other leave`,
      dates: [date],
    })),
  );
  if (payInputs.length > 0) {
    await publishChange(transaction, context, 'payInputs', payInputs);
  }
}

/** Takes `range` out of approved `leave` for good, whatever the calendar later says. */
export async function shortenLeave(transaction, context, leave, range) {
  const leaveDays = await findRequestDays(transaction, leave, range);
  await updateRequest(transaction, context.requestRegistry, leave, {
    cancelledRanges: [...(leave.cancelledRanges ?? []), range],
    days: leave.days - sumLeaveDays(leaveDays),
  });
  await releaseLeaveDays(transaction, context, leave, range);
}
