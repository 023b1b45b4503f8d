import {
  calculateOvertimeHours,
  findOvertimeErrors,
  formatOvertimePeriod,
  getOvertimeInterval,
  getOvertimeMultiplier,
  listAdjacentDates,
  listOvertimeWarnings,
} from '@tallyday/domain/overtime/overtime';
import {getDayKind} from '@tallyday/domain/schedules/workCalendar';
import {getTerms} from '@tallyday/domain/terms/terms';
import {z} from 'zod';
import {assertNoFieldErrors, ValidationError} from '../../lib/errors.js';
import {instantField} from '../../lib/routeSchemas.js';
import {findWorkCalendar} from '../schedules/workCalendar.repository.js';
import {findCompany} from '../settings/company.repository.js';
import {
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

  async prepareSubmission(transaction, {zone}, overtime) {
    assertNoFieldErrors(findOvertimeErrors(overtime, {zone}));
    const {companyId, employeeId, date} = overtime;
    const interval = getOvertimeInterval(overtime, zone);
    const instants = {
      startAt: new Date(interval.start),
      endAt: new Date(interval.end),
    };
    const [startDate, , endDate] = listAdjacentDates(date);
    const [overlapping, workCalendar, company] = await Promise.all([
      findOverlappingOvertime(transaction, companyId, employeeId, {
        date,
        ...instants,
      }),
      findWorkCalendar(transaction, companyId, employeeId, {
        startDate,
        endDate,
      }),
      findCompany(transaction, companyId),
    ]);
    if (overlapping) {
      throw new ValidationError({
        startTime: `This overlaps your overtime on ${formatOvertimePeriod(overlapping)}.`,
      });
    }
    return {
      ...instants,
      hours: calculateOvertimeHours(interval).hours,
      multiplier: getOvertimeMultiplier(
        getTerms(company.terms, date),
        getDayKind(workCalendar, date),
      ),
      warnings: listOvertimeWarnings(overtime, {zone, workCalendar}),
    };
  },
};
