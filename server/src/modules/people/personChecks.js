import {isDeactivated} from '@tallyday/domain/people/employment';
import {isPermanentAdministrator} from '@tallyday/domain/people/personChanges';
import {
  hasWorkingTimeFrom,
  PERSONAL_SCHEDULE_FIELDS,
} from '@tallyday/domain/schedules/schedule';
import {findStartDate} from '@tallyday/domain/terms/termChanges';
import {ValidationError} from '../../lib/errors.js';
import {findCompany} from '../settings/company.repository.js';
import {
  countPermanentAdministrators,
  findSupervisorChain,
} from './people.repository.js';

const INACTIVE_PERSON_MESSAGE = 'Choose an active person in your company.';

async function checkSupervisor(transaction, {companyId, id, supervisorId}) {
  if (supervisorId === null) {
    return;
  }
  const chain = await findSupervisorChain(transaction, companyId, supervisorId);
  if (chain.length === 0) {
    throw new ValidationError({supervisorId: INACTIVE_PERSON_MESSAGE});
  }
  if (chain.includes(id)) {
    throw new ValidationError({
      supervisorId:
        'Nobody can report to themselves or to someone who reports to them.',
    });
  }
}

async function checkSuccessor(transaction, {companyId, id, successorId}) {
  if (successorId === null) {
    return;
  }
  if (successorId === id) {
    throw new ValidationError({successorId: 'Choose someone else.'});
  }
  const chain = await findSupervisorChain(transaction, companyId, successorId);
  if (chain.length === 0) {
    throw new ValidationError({successorId: INACTIVE_PERSON_MESSAGE});
  }
}

async function checkSchedule(transaction, {previous, person, fieldChanges}) {
  const startDate = previous
    ? findStartDate(fieldChanges, PERSONAL_SCHEDULE_FIELDS)
    : person.addedDate;
  if (startDate === null) {
    return;
  }
  const company = await findCompany(transaction, person.companyId);
  if (!hasWorkingTimeFrom(company.terms, person.terms, startDate)) {
    throw new ValidationError({
      workEnd: 'These hours leave no working time after the break.',
    });
  }
}

async function checkAdministratorRemains(transaction, {previous, person}) {
  if (
    previous &&
    isPermanentAdministrator(previous) &&
    !isPermanentAdministrator(person) &&
    (await countPermanentAdministrators(transaction, person.companyId)) === 1
  ) {
    const employmentField = isDeactivated(person)
      ? 'active'
      : 'terminationDate';
    throw new ValidationError({
      [person.role === 'hr' ? employmentField : 'role']:
        'This is the only HR administrator who can sign in and has no last day. Add another one first.',
    });
  }
}

/** Throws a 422 if a person `change` breaks a rule that needs other records. */
export async function checkPersonChange(transaction, change) {
  await checkSupervisor(transaction, change.person);
  await checkSuccessor(transaction, change.person);
  await checkSchedule(transaction, change);
  await checkAdministratorRemains(transaction, change);
}
