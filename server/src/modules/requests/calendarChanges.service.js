// Makes pending and approved requests follow the calendar, under the company's
// lock. Each handler's `applyCalendarChange` gets a `change`:
// - `startDate` and, unless it is open, `endDate`: the dates that it can affect.
// - `employeeIds`, unless it can affect everyone.
// - `isDateChanged(calendar, date)`: whether `date` became or ceased to be a
//   holiday, a work day or a date of employment, in a calendar of `findCalendars`.
import {MULTIPLIER_SETTINGS} from '@tallyday/domain/overtime/overtime';
import {isEmployedOn} from '@tallyday/domain/people/employment';
import {isWorkDay, resolveSchedule} from '@tallyday/domain/schedules/schedule';
import {findStartDate} from '@tallyday/domain/terms/termChanges';

const SETTINGS_FIELDS = ['workDays', ...Object.values(MULTIPLIER_SETTINGS)];
const PERSON_FIELDS = ['workDays', 'employmentPeriods'];

async function applyCalendarChange(transaction, context, change) {
  for (const handler of context.requestRegistry.handlers) {
    await handler.applyCalendarChange?.(transaction, context, change);
  }
}

function isScheduled(companyTerms, employee, date) {
  return isWorkDay(resolveSchedule(companyTerms, employee.terms, date), date);
}

export async function recalculateAfterHolidayChange(
  transaction,
  context,
  {previous, entry},
) {
  if (previous?.date === entry?.date) {
    return;
  }
  const dates = [previous?.date, entry?.date].filter(Boolean).sort();
  await applyCalendarChange(transaction, context, {
    startDate: dates[0],
    endDate: dates.at(-1),
    isDateChanged: (calendar, date) => dates.includes(date),
  });
}

export async function recalculateAfterSettingsChange(
  transaction,
  context,
  {previous, fieldChanges},
) {
  const startDate = findStartDate(fieldChanges, SETTINGS_FIELDS);
  if (startDate) {
    await applyCalendarChange(transaction, context, {
      startDate,
      isDateChanged: ({companyTerms, employee}, date) =>
        isScheduled(companyTerms, employee, date) !==
        isScheduled(previous.terms, employee, date),
    });
  }
}

export async function recalculateAfterPeopleChange(
  transaction,
  context,
  personChanges,
) {
  const changes = personChanges.filter(
    ({previous, changedFields}) =>
      previous && changedFields.some(field => PERSON_FIELDS.includes(field)),
  );
  if (changes.length === 0) {
    return;
  }
  const previousById = new Map(
    changes.map(({previous}) => [previous.id, previous]),
  );
  await applyCalendarChange(transaction, context, {
    startDate: changes.map(change => change.startDate).sort()[0],
    employeeIds: [...previousById.keys()],
    isDateChanged({companyTerms, employee}, date) {
      const previous = previousById.get(employee.id);
      return (
        isEmployedOn(employee, date) !== isEmployedOn(previous, date) ||
        isScheduled(companyTerms, employee, date) !==
          isScheduled(companyTerms, previous, date)
      );
    },
  });
}
