import {
  applyScheduleOverride,
  hasWorkingTime,
} from '@tallyday/domain/schedules/schedule';
import {ValidationError} from '../../lib/errors.js';
import {findCompany} from '../settings/company.repository.js';
import {
  countActivatedAdministrators,
  findSupervisorChain,
} from './people.repository.js';

export async function checkSupervisor(
  transaction,
  companyId,
  {id, supervisorId},
) {
  if (supervisorId === null) {
    return;
  }
  const chain = await findSupervisorChain(transaction, companyId, supervisorId);
  if (chain.length === 0) {
    throw new ValidationError({
      supervisorId: 'Choose an active person in your company.',
    });
  }
  if (chain.includes(id)) {
    throw new ValidationError({
      supervisorId:
        'Nobody can report to themselves or to someone who reports to them.',
    });
  }
}

export async function checkSchedule(transaction, companyId, person) {
  const company = await findCompany(transaction, companyId);
  const schedule = applyScheduleOverride(
    company.schedules.at(-1),
    person.scheduleOverrides.at(-1),
  );
  if (!hasWorkingTime(schedule, company.breakMinutes)) {
    throw new ValidationError({
      workEnd: 'These hours leave no working time after the break.',
    });
  }
}

export async function checkAdministratorRemains(transaction, previous, person) {
  const isRemoved =
    previous.role === 'hr' &&
    previous.active &&
    previous.isActivated &&
    (person.role !== 'hr' || !person.active);
  if (
    isRemoved &&
    (await countActivatedAdministrators(transaction, person.companyId)) === 1
  ) {
    throw new ValidationError({
      [person.active ? 'role' : 'active']:
        'This is the only HR administrator who can sign in. Add another one first.',
    });
  }
}

export function checkEmploymentDates(person, changes) {
  if (person.active && changes.terminationDate) {
    throw new ValidationError({
      terminationDate: 'Only a deactivated person has a last day.',
    });
  }
  if (!person.active && person.terminationDate < person.joinDate) {
    // The default last day may precede a future join date: they never started.
    const field = ['terminationDate', 'joinDate'].find(name => changes[name]);
    if (field) {
      throw new ValidationError({
        [field]: 'The last day cannot be before the join date.',
      });
    }
  }
}
