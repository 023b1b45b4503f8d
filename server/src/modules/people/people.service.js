import {appendEmploymentGap} from '@tallyday/domain/people/employment';
import {
  createPersonChangesSchema,
  createPersonSchema,
} from '@tallyday/domain/people/person';
import {recordScheduleChange} from '@tallyday/domain/schedules/schedule';
import {publishChange} from '../../lib/changes.js';
import {
  mapConstraintErrors,
  parseInput,
  requireFound,
  ValidationError,
} from '../../lib/errors.js';
import {createId} from '../../lib/ids.js';
import {buildPage} from '../../lib/pagination.js';
import {
  deleteAccountCode,
  findActivatedAccount,
  updatePasswordHash,
} from '../credentials/account.repository.js';
import {sendAccountCode} from '../credentials/accountCode.js';
import {deleteEmployeeSessions} from '../credentials/session.repository.js';
import {
  clearSupervisorLinks,
  findPeople,
  findPerson,
  insertPerson,
  updatePerson,
} from './people.repository.js';
import {presentPerson} from './people.schemas.js';
import {
  checkAdministratorRemains,
  checkEmploymentDates,
  checkSchedule,
  checkSupervisor,
} from './personChecks.js';

const rethrowEmailConflict = mapConstraintErrors({
  employee_company_email_key: {
    email: 'Someone in your company already has this e-mail.',
  },
  employee_account_email_key: {
    email: 'This e-mail cannot be used. Choose another.',
  },
});

async function loadPerson(database, companyId, employeeId) {
  return presentPerson(
    requireFound(await findPerson(database, companyId, employeeId)),
  );
}

export function buildNewPerson(input, {now, today}) {
  const {workStart = null, workEnd = null, workDays = null, ...fields} = input;
  return {
    id: createId(),
    role: 'staff',
    supervisorId: null,
    baseSalary: 0,
    monthlyAllowances: 0,
    joinDate: today,
    ...fields,
    active: true,
    terminationDate: null,
    employmentGaps: [],
    scheduleOverrides: [{effectiveDate: today, workStart, workEnd, workDays}],
    addedDate: today,
    createdAt: now,
  };
}

function applyPersonChanges(previous, changes, today) {
  const person = {...previous, ...changes};
  const {workStart, workEnd, workDays} = person;
  return {
    ...person,
    terminationDate: person.active
      ? null
      : (person.terminationDate ?? previous.terminationDate ?? today),
    employmentGaps:
      person.active && !previous.active
        ? appendEmploymentGap(previous, today)
        : previous.employmentGaps,
    scheduleOverrides: recordScheduleChange(previous.scheduleOverrides, {
      effectiveDate: today,
      workStart,
      workEnd,
      workDays,
    }),
  };
}

// A returning person whose address now signs in to another company is invited
// again, so that only the mailbox's owner learns of the conflict.
async function resetConflictingAccount(transaction, person) {
  if (
    person.isActivated &&
    (await findActivatedAccount(transaction, person.email))
  ) {
    await updatePasswordHash(transaction, person.companyId, person.id, null);
  }
}

async function updateAccess(transaction, previous, person, now) {
  const {companyId, id} = person;
  if (person.active === previous.active && person.email === previous.email) {
    return;
  }
  await deleteAccountCode(transaction, companyId, id);
  if (!person.active) {
    await deleteEmployeeSessions(transaction, companyId, id);
  } else if (!person.isActivated) {
    await sendAccountCode(transaction, person, now);
  }
}

export function getPerson({database, actor}, employeeId) {
  return loadPerson(database, actor.companyId, employeeId);
}

export async function listPeople({database, actor}, query) {
  const rows = await findPeople(database, actor.companyId, query);
  return buildPage(rows, query.limit, row => [row.name, row.id], presentPerson);
}

export async function addPerson(transaction, context, input) {
  const {companyId, currencyDigits} = context.actor;
  const person = buildNewPerson(
    parseInput(createPersonSchema(currencyDigits), input),
    context,
  );
  await checkSupervisor(transaction, companyId, person);
  await checkSchedule(transaction, companyId, person);
  await insertPerson(transaction, companyId, person).catch(
    rethrowEmailConflict,
  );
  const storedPerson = await loadPerson(transaction, companyId, person.id);
  await sendAccountCode(transaction, storedPerson, context.now);
  return storedPerson;
}

export async function editPerson(transaction, context, employeeId, input) {
  const {companyId, currencyDigits} = context.actor;
  const changes = parseInput(createPersonChangesSchema(currencyDigits), input);
  const previous = await loadPerson(transaction, companyId, employeeId);
  const person = applyPersonChanges(previous, changes, context.today);
  checkEmploymentDates(person, changes);
  await checkSupervisor(transaction, companyId, person);
  await checkSchedule(transaction, companyId, person);
  await checkAdministratorRemains(transaction, previous, person);
  await publishChange(transaction, context, 'beforePerson', {previous});
  if (!person.active) {
    await clearSupervisorLinks(transaction, companyId, employeeId);
  } else if (!previous.active) {
    await resetConflictingAccount(transaction, person);
  }
  await updatePerson(transaction, companyId, person).catch(
    rethrowEmailConflict,
  );
  await publishChange(transaction, context, 'person', {previous, person});
  const storedPerson = await loadPerson(transaction, companyId, employeeId);
  await updateAccess(transaction, previous, storedPerson, context.now);
  return storedPerson;
}

export async function resendInvitation(transaction, {actor, now}, employeeId) {
  const person = await loadPerson(transaction, actor.companyId, employeeId);
  if (!person.active) {
    throw new ValidationError({active: 'Reactivate this person first.'});
  }
  if (person.isActivated) {
    throw new ValidationError({
      email: 'This person has set a password. They can use Forgot password.',
    });
  }
  await sendAccountCode(transaction, person, now);
}
