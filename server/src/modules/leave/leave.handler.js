import {
  formatCount,
  formatDate,
  formatDateRange,
} from '@tallyday/domain/common/format';
import {
  countLeaveDays,
  createLeaveSchema,
  leaveDraftSchema,
  leaveFieldsSchema,
  listLeaveDates,
} from '@tallyday/domain/leave/leave';
import {parseInput, ValidationError} from '../../lib/errors.js';
import {findWorkCalendar} from '../schedules/workCalendar.repository.js';
import {findEntry} from '../settings/catalog.repository.js';
import {CATALOGS} from '../settings/catalogs.js';
import {findBalancesForDates} from './leaveBalances.repository.js';
import {
  approveLeaveDays,
  deleteLeaveDays,
  findOverlappingDate,
  insertLeaveDays,
} from './leaveDays.repository.js';

async function checkOverlap(transaction, {companyId, id}, leave) {
  const date = await findOverlappingDate(transaction, companyId, id, leave);
  if (date) {
    throw new ValidationError({
      startDate: `This overlaps leave that you already have on ${formatDate(date)}.`,
    });
  }
}

export const leaveHandler = {
  label: 'Leave',

  describeRequest: ({leaveTypeName, date, endDate, halfDay, days}) =>
    `${leaveTypeName}, ${formatDateRange(date, endDate)} (${halfDay ? 'half a day' : formatCount(days, 'day')})`,

  presentFields: leave => ({
    startDate: leave.date,
    endDate: leave.endDate,
    leaveTypeId: leave.leaveTypeId,
    leaveTypeName: leave.leaveTypeName,
    halfDay: leave.halfDay,
    halfDayPart: leave.halfDayPart,
    days: leave.days,
  }),

  prepareDraft(context, input) {
    const leave = parseInput(leaveDraftSchema, input);
    return {...leave, date: leave.startDate};
  },

  async prepareSubmission(transaction, {actor}, input) {
    const {companyId, id} = actor;
    const leave = parseInput(leaveFieldsSchema, input);
    const workCalendar = await findWorkCalendar(
      transaction,
      companyId,
      id,
      leave,
    );
    const leaveDates = listLeaveDates(leave, workCalendar);
    const leaveType = await findEntry(
      transaction,
      companyId,
      CATALOGS.leaveTypes,
      leave.leaveTypeId,
    );
    const balances = await findBalancesForDates(
      transaction,
      companyId,
      id,
      leaveDates,
    );
    parseInput(createLeaveSchema({leaveType, workCalendar, balances}), leave);
    await checkOverlap(transaction, actor, {...leave, leaveDates});
    return {
      ...leave,
      date: leave.startDate,
      days: countLeaveDays(leave, workCalendar),
      leaveDates,
      leaveTypeName: leaveType.name,
      warnings: [],
    };
  },

  async saveDetails(transaction, companyId, request) {
    if (request.status === 'pending') {
      await insertLeaveDays(transaction, companyId, request);
    }
  },

  applyDecision: (transaction, companyId, {id, status}) =>
    status === 'approved'
      ? approveLeaveDays(transaction, companyId, id)
      : deleteLeaveDays(transaction, companyId, id),
};
