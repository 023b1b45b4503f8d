import {
  createPersonChangesSchema,
  createPersonSchema,
  OWN_EMAIL_MESSAGE,
} from '@tallyday/domain/people/person';
import {
  buildPersonAddition,
  buildPersonChange,
  buildPersonTermRemoval,
} from '@tallyday/domain/people/personChanges';
import {
  assertNoFieldErrors,
  parseInput,
  requireFound,
  ValidationError,
} from '../../lib/errors.js';
import {buildPage} from '../../lib/pagination.js';
import {sendAccountCode} from '../credentials/accountCode.js';
import {reserveRecordId} from '../settings/additions.repository.js';
import {findLatestLockedMonth} from '../terms/terms.repository.js';
import {findPeople, findPerson} from './people.repository.js';
import {presentPerson} from './people.schemas.js';
import {saveAdditions, savePersonChange} from './personChanges.service.js';
import {checkPersonChange} from './personChecks.js';

async function loadPerson({database, actor}, employeeId) {
  return requireFound(await findPerson(database, actor.companyId, employeeId));
}

export async function getPerson(context, employeeId) {
  return presentPerson(await loadPerson(context, employeeId), context.today);
}

export async function listPeople({database, actor, today}, query) {
  return buildPage(
    await findPeople(database, actor.companyId, query),
    query.limit,
    row => [row.name, row.id],
    row => presentPerson(row, today),
  );
}

/** Adds and invites one person. Returns `{record, isRepeat}`. */
export async function addPerson(transaction, context, body) {
  const {actor, now, today} = context;
  const {companyId, currencyDigits} = actor;
  const input = parseInput(createPersonSchema(currencyDigits), body);
  const {id, isRepeat} = await reserveRecordId(transaction, companyId, body);
  if (!isRepeat) {
    const change = buildPersonAddition(input, {id, companyId, now, today});
    await checkPersonChange(transaction, change);
    await saveAdditions(transaction, context, [change]);
    await sendAccountCode(transaction, change.person, now);
  }
  return {record: await getPerson(context, id), isRepeat};
}

export async function editPerson(transaction, context, employeeId, body) {
  const {companyId, currencyDigits} = context.actor;
  const input = parseInput(createPersonChangesSchema(currencyDigits), body);
  const [previous, latestLockedMonth] = await Promise.all([
    loadPerson(context, employeeId),
    findLatestLockedMonth(transaction, companyId),
  ]);
  const {errors, ...change} = buildPersonChange(previous, input, {
    today: context.today,
    latestLockedMonth,
  });
  assertNoFieldErrors(errors);
  if (
    employeeId === context.actor.id &&
    change.person.email !== previous.email
  ) {
    throw new ValidationError({email: OWN_EMAIL_MESSAGE});
  }
  await checkPersonChange(transaction, change);
  await savePersonChange(transaction, context, change);
  return getPerson(context, employeeId);
}

export async function removePersonTerm(
  transaction,
  context,
  {id, ...datedValue},
) {
  const change = requireFound(
    buildPersonTermRemoval(await loadPerson(context, id), datedValue),
  );
  await checkPersonChange(transaction, change);
  await savePersonChange(transaction, context, change);
  return getPerson(context, id);
}

export async function resendInvitation(transaction, context, employeeId) {
  const person = await loadPerson(context, employeeId);
  if (!person.active) {
    throw new ValidationError({active: 'Reactivate this person first.'});
  }
  if (person.isActivated) {
    throw new ValidationError({
      email: 'This person has set a password. They can use Forgot password.',
    });
  }
  await sendAccountCode(transaction, person, context.now);
}
