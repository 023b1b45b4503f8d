import {isDeactivated} from '@tallyday/domain/people/employment';
import {isPermanentAdministrator} from '@tallyday/domain/people/personChanges';
import {traceReportingLines} from '@tallyday/domain/people/reportingLines';
import {
  hasWorkingTimeFrom,
  PERSONAL_SCHEDULE_FIELDS,
} from '@tallyday/domain/schedules/schedule';
import {findStartDate} from '@tallyday/domain/terms/termChanges';
import {assertNoFieldErrors} from '../../lib/errors.js';
import {findCompany} from '../settings/company.repository.js';
import {countPermanentAdministrators} from './people.repository.js';
import {findReportingLines} from './personChecks.repository.js';

const INACTIVE_PERSON_MESSAGE = 'Choose an active person in your company.';

const wasPermanentAdministrator = ({previous}) =>
  Boolean(previous) && isPermanentAdministrator(previous);

/** Returns what the checks need to know about the company as it would be after all `changes`. */
async function loadOutcome(database, companyId, changes) {
  const people = changes.map(({person}) => person);
  const linkedIds = new Set(
    people.flatMap(({supervisorId, successorId}) => [
      supervisorId,
      successorId,
    ]),
  );
  const [linkedPeople, company, administratorCount] = await Promise.all([
    findReportingLines(database, companyId, [...linkedIds]),
    findCompany(database, companyId),
    countPermanentAdministrators(database, companyId),
  ]);
  const knownPeople = [...linkedPeople, ...people];
  const {cyclicIds} = traceReportingLines(
    new Map(knownPeople.map(({id, supervisorId}) => [id, supervisorId])),
  );
  return {
    companyTerms: company.terms,
    activeIds: new Set(
      knownPeople.filter(({active}) => active).map(({id}) => id),
    ),
    cyclicIds,
    administratorCount:
      administratorCount -
      changes.filter(wasPermanentAdministrator).length +
      people.filter(isPermanentAdministrator).length,
  };
}

function findSupervisorError({person}, {activeIds, cyclicIds}) {
  if (person.supervisorId !== null && !activeIds.has(person.supervisorId)) {
    return {supervisorId: INACTIVE_PERSON_MESSAGE};
  }
  return cyclicIds.has(person.id)
    ? {
        supervisorId:
          'Nobody can report to themselves or to someone who reports to them.',
      }
    : null;
}

function findSuccessorError({person: {id, successorId}}, {activeIds}) {
  if (successorId === id) {
    return {successorId: 'Choose someone else.'};
  }
  return successorId === null || activeIds.has(successorId)
    ? null
    : {successorId: INACTIVE_PERSON_MESSAGE};
}

function findScheduleError({previous, person, fieldChanges}, {companyTerms}) {
  const startDate = previous
    ? findStartDate(fieldChanges, PERSONAL_SCHEDULE_FIELDS)
    : person.addedDate;
  return startDate === null ||
    hasWorkingTimeFrom(companyTerms, person.terms, startDate)
    ? null
    : {workEnd: 'These hours leave no working time after the break.'};
}

/** Returns the field whose change stops `person` from being a permanent administrator. */
function getDisqualifyingField(person) {
  if (person.role !== 'hr') {
    return 'role';
  }
  if (!person.isActivated) {
    return 'email';
  }
  return isDeactivated(person) ? 'active' : 'terminationDate';
}

function findAdministratorError(change, {administratorCount}) {
  if (administratorCount > 0 || !wasPermanentAdministrator(change)) {
    return null;
  }
  return {
    [getDisqualifyingField(change.person)]:
      'This is the only HR administrator who can sign in and has no last day. Add another one first.',
  };
}

/**
 * Returns `findErrors(change)` for person `changes` that are stored together. It
 * gives the 422 fields of a broken rule that needs other records, or null.
 */
export async function createPersonChecker(database, companyId, changes) {
  const outcome = await loadOutcome(database, companyId, changes);
  return change =>
    findSupervisorError(change, outcome) ??
    findSuccessorError(change, outcome) ??
    findScheduleError(change, outcome) ??
    findAdministratorError(change, outcome);
}

/** Throws the errors of one person `change` as a 422. */
export async function checkPersonChange(transaction, change) {
  const {companyId} = change.person;
  const findErrors = await createPersonChecker(transaction, companyId, [
    change,
  ]);
  assertNoFieldErrors(findErrors(change));
}
