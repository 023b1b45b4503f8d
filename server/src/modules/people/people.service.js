import {appendEmploymentGap} from '@tallyday/domain/people/employment';
import {
  createPersonChangesSchema,
  createPersonSchema,
} from '@tallyday/domain/people/person';
import {recordScheduleChange} from '@tallyday/domain/schedules/schedule';
import {
  mapConstraintErrors,
  parseInput,
  requireFound,
  ValidationError,
} from '../../lib/errors.js';
import {createId} from '../../lib/ids.js';
import {runCompanyTransaction} from '../../lib/locks.js';
import {buildPage} from '../../lib/pagination.js';
import {lockAttendance} from '../attendance/punches.repository.js';
import {rederiveAfterPersonChange} from '../attendance/rederivation.service.js';
import {
  deleteAccountCode,
  findActivatedAccount,
  updatePasswordHash,
} from '../auth/account.repository.js';
import {sendAccountCode} from '../auth/accountCode.js';
import {deleteEmployeeSessions} from '../auth/session.repository.js';
import {reassignPendingRequests} from './approver.repository.js';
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

export function addPerson(context, input) {
  const {companyId, currencyDigits} = context.actor;
  const person = buildNewPerson(
    parseInput(createPersonSchema(currencyDigits), input),
    context,
  );
  return runCompanyTransaction(
    context.database,
    companyId,
    async transaction => {
      await checkSupervisor(transaction, companyId, person);
      await checkSchedule(transaction, companyId, person);
      await insertPerson(transaction, companyId, person);
      const storedPerson = await loadPerson(transaction, companyId, person.id);
      await sendAccountCode(transaction, storedPerson, context.now);
      return storedPerson;
    },
  ).catch(rethrowEmailConflict);
}

export function editPerson(context, employeeId, input) {
  const {companyId, currencyDigits} = context.actor;
  const changes = parseInput(createPersonChangesSchema(currencyDigits), input);
  return runCompanyTransaction(
    context.database,
    companyId,
    async transaction => {
      const previous = await loadPerson(transaction, companyId, employeeId);
      const person = applyPersonChanges(previous, changes, context.today);
      checkEmploymentDates(person, changes);
      await checkSupervisor(transaction, companyId, person);
      await checkSchedule(transaction, companyId, person);
      await checkAdministratorRemains(transaction, previous, person);
      if (!person.active) {
        await clearSupervisorLinks(transaction, companyId, employeeId);
      } else if (!previous.active) {
        await resetConflictingAccount(transaction, person);
      }
      // A punch locks attendance, then the employee row; the same order avoids a deadlock.
      await lockAttendance(transaction, companyId, employeeId);
      await updatePerson(transaction, companyId, person);
      await rederiveAfterPersonChange(transaction, previous, person);
      await reassignPendingRequests(transaction, companyId);
      const storedPerson = await loadPerson(transaction, companyId, employeeId);
      await updateAccess(transaction, previous, storedPerson, context.now);
      return storedPerson;
    },
  ).catch(rethrowEmailConflict);
}

export function resendInvitation({database, actor, now}, employeeId) {
  return runCompanyTransaction(database, actor.companyId, async transaction => {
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
  });
}
