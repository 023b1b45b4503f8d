import {
  buildAccountDeletion,
  isPermanentAdministrator,
} from '@tallyday/domain/people/personChanges';
import {ValidationError} from '../../lib/errors.js';
import {recordAuditEvents} from '../audit/audit.repository.js';
import {updatePasswordHash} from '../credentials/account.repository.js';
import {revokeAccountCodes} from '../credentials/accountCode.js';
import {findEmailChange} from '../credentials/emailChange.repository.js';
import {deleteEmployeeSessions} from '../credentials/session.repository.js';
import {insertNotifications} from '../notifications/notifications.repository.js';
import {
  countPermanentAdministrators,
  findPerson,
} from '../people/people.repository.js';
import {savePersonChange} from '../people/personChanges.service.js';
import {
  findAdministratorIds,
  markAccountDeleted,
} from './accountDeletion.repository.js';

export async function isLastAdministrator(database, person) {
  return (
    isPermanentAdministrator(person) &&
    (await countPermanentAdministrators(database, person.companyId)) === 1
  );
}

export async function getAccount({database, actor, now}) {
  const [person, emailChange] = await Promise.all([
    findPerson(database, actor.companyId, actor.id),
    findEmailChange(database, actor.companyId, actor.id, now),
  ]);
  const isPending = emailChange && emailChange.email !== person.email;
  const isLast = await isLastAdministrator(database, person);
  return {
    pendingEmail: isPending ? emailChange.email : null,
    actions: [isLast ? 'deleteCompany' : 'deleteAccount'],
  };
}

export function endOtherSessions(transaction, {actor}) {
  return deleteEmployeeSessions(
    transaction,
    actor.companyId,
    actor.id,
    actor.sessionId,
  );
}

export async function changePassword(transaction, context, passwordHash) {
  const {companyId, id} = context.actor;
  await Promise.all([
    updatePasswordHash(transaction, companyId, id, passwordHash),
    revokeAccountCodes(transaction, companyId, id),
    endOtherSessions(transaction, context),
  ]);
}

/** Removes the caller's sign-in. Their employment and records stay. */
export async function deleteAccount(transaction, context) {
  const {companyId, id, name} = context.actor;
  const person = await findPerson(transaction, companyId, id);
  if (await isLastAdministrator(transaction, person)) {
    throw new ValidationError({
      role: 'You are the only HR administrator who can sign in and has no last day. Add another one first, or delete the company.',
    });
  }
  await savePersonChange(transaction, context, buildAccountDeletion(person));
  const [administratorIds] = await Promise.all([
    findAdministratorIds(transaction, companyId),
    markAccountDeleted(transaction, companyId, id),
    recordAuditEvents(transaction, context, [
      {
        action: 'deleted',
        subjectType: 'account',
        subjectId: id,
        subjectName: name,
        employeeId: id,
      },
    ]),
  ]);
  await insertNotifications(
    transaction,
    companyId,
    administratorIds.map(employeeId => ({
      employeeId,
      kind: 'account_deleted',
      refId: id,
      title: `${name} deleted their account`,
      body: 'They are still employed and paid. Invite them again, or record their last day.',
    })),
    context.now,
  );
}
