import {getYear} from '@tallyday/domain/common/dates';
import {getFirstName} from '@tallyday/domain/common/format';
import {
  calculateBalance,
  getBookableDays,
} from '@tallyday/domain/leave/balances';
import {
  findLeaveErrors,
  LEAVE_TYPE_MESSAGE,
} from '@tallyday/domain/leave/leave';
import {listLeaveDays, sumLeaveDays} from '@tallyday/domain/leave/leaveDays';
import {listSpanNames} from '@tallyday/domain/leave/leaveSpans';
import {z} from 'zod';
import {assertNoFieldErrors} from '../../lib/errors.js';
import {dateField, idField} from '../../lib/routeSchemas.js';
import {findCalendars} from '../requests/calendars.repository.js';
import {lateSubmissionCheck} from '../requests/dateChecks.repository.js';
import {findEntry} from '../settings/catalog.repository.js';
import {CATALOGS} from '../settings/catalogs.js';
import {leaveBalanceSchema, leaveSpanSchema} from './leave.schemas.js';
import {findLeaveBalances} from './leaveBalances.repository.js';
import {
  approveLeaveDays,
  findLeaveDays,
  insertLeaveDays,
} from './leaveDays.repository.js';
import {
  findRequestDays,
  reallocateLeave,
  releaseLeaveDays,
  shortenLeave,
} from './leaveDays.service.js';
import {LEAVE_STORAGE} from './leaveRequests.repository.js';
import {listOverlappingLeave} from './leaveSpans.service.js';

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
    cancelledRanges: z
      .array(z.object({startDate: dateField, endDate: dateField}))
      .nullable(),
  },

  presentFields: leave => ({startDate: leave.date}),

  mapToStoredFields: leave => ({...leave, date: leave.startDate}),

  async prepareSubmission(transaction, {actor}, leave) {
    const {companyId, employeeId, leaveTypeId, startDate, endDate} = leave;
    const [calendars, leaveType, balances, bookedDays] = await Promise.all([
      findCalendars(transaction, companyId, [employeeId], leave),
      findEntry(transaction, companyId, CATALOGS.leaveTypes, leaveTypeId),
      findLeaveBalances(
        transaction,
        companyId,
        employeeId,
        [startDate, endDate].map(getYear),
      ),
      findLeaveDays(transaction, {companyId, employeeId}, leave),
    ]);
    const calendar = calendars.get(employeeId);
    assertNoFieldErrors(
      findLeaveErrors(leave, {
        ...calendar,
        leaveType,
        balances,
        bookedDays,
        attachmentCount: leave.uploadIds.length,
        ownerName:
          employeeId === actor.id ? null : getFirstName(leave.employeeName),
      }),
    );
    const leaveDays = listLeaveDays(leave, calendar.workCalendar);
    return {
      days: sumLeaveDays(leaveDays),
      leaveDays,
      leaveTypeName: leaveType.name,
    };
  },

  async applyTransition(transaction, context, leave, previous) {
    if (leave.status === 'draft') {
      return;
    }
    if (previous.status === 'draft') {
      await insertLeaveDays(transaction, leave.companyId, [leave]);
    } else if (leave.status === 'approved') {
      await approveLeaveDays(transaction, leave);
    } else {
      const range = {startDate: leave.date, endDate: leave.endDate};
      await releaseLeaveDays(transaction, context, leave, range);
    }
  },

  warningChecks: [lateSubmissionCheck],

  applyCalendarChange: reallocateLeave,

  async loadPart(database, leave, range) {
    const leaveDays = await findRequestDays(database, leave, range);
    return {
      dates: leaveDays.map(({date}) => date),
      days: sumLeaveDays(leaveDays),
    };
  },

  removePart: shortenLeave,

  queueFields: {
    leaveDaysLeft: z.number().nullable(),
    alsoOffNames: z.array(z.string()).optional(),
  },

  presentQueueFields: (
    {leaveLedger, overlappingSpans, date},
    {canViewOwner},
  ) => ({
    alsoOffNames:
      canViewOwner && overlappingSpans?.length > 0
        ? listSpanNames(overlappingSpans)
        : undefined,
    leaveDaysLeft:
      leaveLedger && canViewOwner
        ? getBookableDays(calculateBalance(leaveLedger, getYear(date)))
        : null,
  }),

  detailFields: {
    leaveBalances: z.array(leaveBalanceSchema),
    alsoOff: z.array(leaveSpanSchema).optional(),
  },

  // For leave, the balances of the years that it covers; else of this year.
  async loadDetail(context, request, {canViewOwner}) {
    const {database, today} = context;
    const {companyId, employeeId, type, date, endDate} = request;
    const dates = type === 'leave' && date ? [date, endDate ?? date] : [today];
    return {
      ...(type === 'leave' && {
        alsoOff: await listOverlappingLeave(context, request),
      }),
      leaveBalances: canViewOwner
        ? await findLeaveBalances(
            database,
            companyId,
            employeeId,
            dates.map(getYear),
          )
        : [],
    };
  },
};
