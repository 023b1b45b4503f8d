import {formatDate} from '@tallyday/domain/common/format';
import {
  countLeaveDays,
  findLeaveErrors,
  LEAVE_TYPE_MESSAGE,
  listLeaveDates,
} from '@tallyday/domain/leave/leave';
import {z} from 'zod';
import {assertNoFieldErrors, ValidationError} from '../../lib/errors.js';
import {dateField, idField} from '../../lib/routeSchemas.js';
import {findWorkCalendar} from '../schedules/workCalendar.repository.js';
import {findEntry} from '../settings/catalog.repository.js';
import {CATALOGS} from '../settings/catalogs.js';
import {leaveBalanceSchema} from './leave.schemas.js';
import {findBalancesForDates} from './leaveBalances.repository.js';
import {
  approveLeaveDays,
  deleteLeaveDays,
  findOverlappingDate,
  insertLeaveDays,
} from './leaveDays.repository.js';
import {LEAVE_STORAGE} from './leaveRequests.repository.js';

const LEAVE_DAY_WRITERS_BY_STATUS = {
  pending: insertLeaveDays,
  approved: approveLeaveDays,
  rejected: deleteLeaveDays,
  withdrawn: deleteLeaveDays,
};

export const leaveHandler = {
  type: 'leave',
  ...LEAVE_STORAGE,
  constraintErrors: {
    request_leave_type_fkey: {leaveTypeId: LEAVE_TYPE_MESSAGE},
  },

  responseFields: {
    startDate: dateField.nullable(),
    endDate: dateField.nullable(),
    leaveTypeId: idField.nullable(),
    leaveTypeName: z.string().nullable(),
    halfDay: z.boolean().nullable(),
    halfDayPart: z.string().nullable(),
    days: z.number().nullable(),
  },

  presentFields: leave => ({startDate: leave.date}),

  mapToStoredFields: leave => ({...leave, date: leave.startDate}),

  async prepareSubmission(transaction, context, leave) {
    const {companyId, employeeId, leaveTypeId, halfDayPart} = leave;
    const workCalendar = await findWorkCalendar(
      transaction,
      companyId,
      employeeId,
      leave,
    );
    const leaveDates = listLeaveDates(leave, workCalendar);
    const [leaveType, balances, overlappingDate] = await Promise.all([
      findEntry(transaction, companyId, CATALOGS.leaveTypes, leaveTypeId),
      findBalancesForDates(transaction, companyId, employeeId, leaveDates),
      findOverlappingDate(transaction, companyId, employeeId, {
        leaveDates,
        halfDayPart,
      }),
    ]);
    assertNoFieldErrors(
      findLeaveErrors(leave, {leaveType, workCalendar, balances}),
    );
    if (overlappingDate) {
      throw new ValidationError({
        startDate: `This overlaps leave that you already have on ${formatDate(overlappingDate)}.`,
      });
    }
    return {
      days: countLeaveDays(leave, workCalendar),
      leaveDates,
      leaveTypeName: leaveType.name,
    };
  },

  applyTransition: (transaction, context, leave) =>
    LEAVE_DAY_WRITERS_BY_STATUS[leave.status]?.(transaction, leave),

  queueFields: {leaveDaysLeft: z.number().nullable()},

  detailFields: {leaveBalances: z.array(leaveBalanceSchema)},

  // For leave, the balances of the years that it covers; else of this year.
  async loadDetail({database, today}, request, {canViewOwner}) {
    const {companyId, employeeId, type, date, endDate} = request;
    const dates = type === 'leave' && date ? [date, endDate ?? date] : [today];
    return {
      leaveBalances: canViewOwner
        ? await findBalancesForDates(database, companyId, employeeId, dates)
        : [],
    };
  },
};
