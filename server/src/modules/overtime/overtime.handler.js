import {
  calculateOvertimeHours,
  findOvertimeErrors,
  formatOvertimePeriod,
  getOvertimeInterval,
  getOvertimeMultiplier,
} from '@tallyday/domain/overtime/overtime';
import {z} from 'zod';
import {assertNoFieldErrors, ValidationError} from '../../lib/errors.js';
import {instantField} from '../../lib/routeSchemas.js';
import {absenceCheck} from '../attendance/requestEvidence.repository.js';
import {
  DAY_PUNCH_FIELDS,
  loadDayPunches,
} from '../attendance/requestEvidence.service.js';
import {findCalendars} from '../requests/calendars.repository.js';
import {
  joinDateCheck,
  lateSubmissionCheck,
} from '../requests/dateChecks.repository.js';
import {saveRecalculations} from '../requests/recalculation.service.js';
import {
  findCountedOvertime,
  findOverlappingOvertime,
  OVERTIME_STORAGE,
} from './overtime.repository.js';
import {overtimeCheck} from './overtimeCheck.repository.js';

export const overtimeHandler = {
  type: 'overtime',
  ...OVERTIME_STORAGE,

  responseFields: {
    startTime: z.string().nullable(),
    endTime: z.string().nullable(),
    endsNextDay: z.boolean().nullable(),
    hours: z.number().nullable(),
    multiplier: z.number().nullable(),
    start: instantField.nullable(),
    end: instantField.nullable(),
    isPayReversed: z.boolean(),
  },

  presentFields: (overtime, zone) => ({
    start: zone.formatInstant(overtime.startAt),
    end: zone.formatInstant(overtime.endAt),
    isPayReversed: Boolean(overtime.isPayReversed),
  }),

  async prepareSubmission(transaction, {zone, today}, overtime) {
    assertNoFieldErrors(findOvertimeErrors(overtime, {zone}));
    const {companyId, employeeId, date} = overtime;
    const interval = getOvertimeInterval(overtime, zone);
    const instants = {
      startAt: new Date(interval.start),
      endAt: new Date(interval.end),
    };
    const [overlapping, calendars] = await Promise.all([
      findOverlappingOvertime(transaction, companyId, employeeId, {
        date,
        ...instants,
      }),
      findCalendars(transaction, companyId, [employeeId], {
        startDate: date,
        endDate: date,
      }),
    ]);
    const calendar = calendars.get(employeeId);
    if (overlapping) {
      throw new ValidationError({
        startTime: `This overlaps your overtime on ${formatOvertimePeriod(overlapping, today)}.`,
      });
    }
    return {
      ...instants,
      hours: calculateOvertimeHours(interval).hours,
      multiplier: getOvertimeMultiplier({date}, calendar),
    };
  },

  warningChecks: [
    overtimeCheck,
    absenceCheck,
    joinDateCheck,
    lateSubmissionCheck,
  ],

  detailFields: DAY_PUNCH_FIELDS,

  loadDetail: (context, request) =>
    request.type === 'overtime' ? loadDayPunches(context, request) : {},

  async applyCalendarChange(transaction, context, change) {
    const {companyId} = context.actor;
    const requests = await findCountedOvertime(transaction, companyId, change);
    const calendars = await findCalendars(
      transaction,
      companyId,
      requests.map(({employeeId}) => employeeId),
      change,
    );
    await saveRecalculations(
      transaction,
      context,
      'multiplier',
      requests.map(request => ({
        request,
        value: getOvertimeMultiplier(
          request,
          calendars.get(request.employeeId),
        ),
      })),
    );
  },
};
