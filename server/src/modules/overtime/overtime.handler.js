import {formatCount, formatDate} from '@tallyday/domain/common/format';
import {
  calculateOvertimeHours,
  createOvertimeSchema,
  getOvertimeInterval,
  getOvertimeMultiplier,
  listAdjacentDates,
  listOvertimeWarnings,
  overtimeDraftSchema,
} from '@tallyday/domain/overtime/overtime';
import {getDayKind} from '@tallyday/domain/schedules/workCalendar';
import {parseInput, ValidationError} from '../../lib/errors.js';
import {findWorkCalendar} from '../schedules/workCalendar.repository.js';
import {findCompany} from '../settings/company.repository.js';
import {findOverlappingOvertime} from './overtime.repository.js';

function describePeriod({date, startTime, endTime}) {
  return `${formatDate(date)}, ${startTime}–${endTime}`;
}

async function checkOverlap(transaction, {companyId, id}, overtime) {
  const other = await findOverlappingOvertime(
    transaction,
    companyId,
    id,
    overtime,
  );
  if (other) {
    throw new ValidationError({
      startTime: `This overlaps your overtime on ${describePeriod(other)}.`,
    });
  }
}

export const overtimeHandler = {
  label: 'Overtime',

  describeRequest: overtime =>
    `${formatCount(overtime.hours, 'hour')} on ${describePeriod(overtime)}`,

  presentFields: (overtime, zone) => ({
    startTime: overtime.startTime,
    endTime: overtime.endTime,
    endsNextDay: overtime.endsNextDay,
    hours: overtime.hours,
    multiplier: overtime.multiplier,
    start: zone.formatInstant(overtime.startAt),
    end: zone.formatInstant(overtime.endAt),
  }),

  prepareDraft: (context, input) => parseInput(overtimeDraftSchema, input),

  async prepareSubmission(transaction, {actor, zone}, input) {
    const {companyId, id} = actor;
    const fields = parseInput(createOvertimeSchema({zone}), input);
    const interval = getOvertimeInterval(fields, zone);
    const overtime = {
      ...fields,
      startAt: new Date(interval.start),
      endAt: new Date(interval.end),
    };
    await checkOverlap(transaction, actor, overtime);
    const [startDate, , endDate] = listAdjacentDates(overtime.date);
    const workCalendar = await findWorkCalendar(transaction, companyId, id, {
      startDate,
      endDate,
    });
    return {
      ...overtime,
      hours: calculateOvertimeHours(interval).hours,
      multiplier: getOvertimeMultiplier(
        await findCompany(transaction, companyId),
        getDayKind(workCalendar, overtime.date),
      ),
      warnings: listOvertimeWarnings(overtime, {zone, workCalendar}),
    };
  },
};
