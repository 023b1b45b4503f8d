import {
  calculateOvertimeHours,
  findOvertimeErrors,
  formatOvertimePeriod,
  getOvertimeInterval,
  getOvertimeMultiplier,
  listAdjacentDates,
  listOvertimeWarnings,
} from '@tallyday/domain/overtime/overtime';
import {z} from 'zod';
import {assertNoFieldErrors, ValidationError} from '../../lib/errors.js';
import {instantField} from '../../lib/routeSchemas.js';
import {findCalendars} from '../requests/calendars.repository.js';
import {saveRecalculations} from '../requests/recalculation.service.js';
import {
  findCountedOvertime,
  findOverlappingOvertime,
  OVERTIME_STORAGE,
} from './overtime.repository.js';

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
  },

  presentFields: (overtime, zone) => ({
    start: zone.formatInstant(overtime.startAt),
    end: zone.formatInstant(overtime.endAt),
  }),

  async prepareSubmission(transaction, {zone, today}, overtime) {
    assertNoFieldErrors(findOvertimeErrors(overtime, {zone}));
    const {companyId, employeeId, date} = overtime;
    const interval = getOvertimeInterval(overtime, zone);
    const instants = {
      startAt: new Date(interval.start),
      endAt: new Date(interval.end),
    };
    const [startDate, , endDate] = listAdjacentDates(date);
    const [overlapping, calendars] = await Promise.all([
      findOverlappingOvertime(transaction, companyId, employeeId, {
        date,
        ...instants,
      }),
      findCalendars(transaction, companyId, [employeeId], {startDate, endDate}),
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
      warnings: listOvertimeWarnings(overtime, {zone, ...calendar}),
    };
  },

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
