// Stores the changes of domain/src/people/personChanges.js, which the caller has
// checked, under the company's lock.
import {buildLinkChange} from '@tallyday/domain/people/personChanges';
import {publishChange} from '../../lib/changes.js';
import {recordAuditEvents} from '../audit/audit.repository.js';
import {
  findActivatedAccount,
  updatePasswordHash,
} from '../credentials/account.repository.js';
import {
  revokeAccountCodes,
  sendAccountCode,
} from '../credentials/accountCode.js';
import {enqueueAccountMails} from '../credentials/accountMail.js';
import {EMAIL_CHANGE_NOTICE} from '../credentials/mailTemplates.js';
import {deleteEmployeeSessions} from '../credentials/session.repository.js';
import {
  findLinkedPeople,
  findPerson,
  findSupervisorChain,
  insertPeople,
  updatePeople,
} from './people.repository.js';

/** Audits stored `changes`, and tells the other modules. */
export async function publishPersonChanges(transaction, context, changes) {
  await recordAuditEvents(
    transaction,
    context,
    changes
      .filter(({fieldChanges}) => fieldChanges.length > 0)
      .map(({previous, person, fieldChanges}) => ({
        action: previous ? 'changed' : 'added',
        subjectType: 'person',
        subjectId: person.id,
        subjectName: person.name,
        employeeId: person.id,
        changes: fieldChanges,
      })),
  );
  await publishChange(transaction, context, 'people', changes);
}

/** Sends no invitation. */
export async function saveAdditions(transaction, context, changes) {
  await insertPeople(
    transaction,
    context.actor.companyId,
    changes.map(({person}) => person),
  );
  await publishPersonChanges(transaction, context, changes);
}

/** Returns the changes that replace `leaver`, as supervisor and as successor, with their successor. */
async function listSuccessionChanges(transaction, leaver) {
  const {companyId, id, supervisorId, successorId} = leaver;
  const [linkedPeople, successorChain] = await Promise.all([
    findLinkedPeople(transaction, companyId, id),
    findSupervisorChain(transaction, companyId, successorId),
  ]);
  return linkedPeople.map(previous => {
    const links = {};
    if (previous.supervisorId === id) {
      // The successor and their supervisors cannot report to the successor.
      links.supervisorId = successorChain.includes(previous.id)
        ? supervisorId
        : successorId;
    }
    if (previous.successorId === id) {
      links.successorId = successorId === previous.id ? null : successorId;
    }
    return buildLinkChange(previous, links);
  });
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

async function revokeSignIn(transaction, {companyId, id}) {
  await Promise.all([
    updatePasswordHash(transaction, companyId, id, null),
    deleteEmployeeSessions(transaction, companyId, id),
    revokeAccountCodes(transaction, companyId, id),
  ]);
}

async function updateAccess(transaction, {now}, {previous, person}) {
  const {companyId, id} = person;
  if (person.active === previous.active && person.email === previous.email) {
    return;
  }
  await revokeAccountCodes(transaction, companyId, id);
  if (previous.isActivated && person.email !== previous.email) {
    await enqueueAccountMails(
      transaction,
      EMAIL_CHANGE_NOTICE,
      [previous],
      now,
    );
  }
  const storedPerson = await findPerson(transaction, companyId, id);
  if (!person.active) {
    await deleteEmployeeSessions(transaction, companyId, id);
  } else if (
    !storedPerson.isActivated &&
    previous.invitationStatus !== 'not_invited'
  ) {
    await sendAccountCode(transaction, storedPerson, now);
  }
}

export async function savePersonChange(transaction, context, change) {
  const {previous, person} = change;
  // A successor is kept only until the handover.
  const successorId = person.active ? person.successorId : null;
  const changes = [{...change, person: {...person, successorId}}];
  await publishChange(transaction, context, 'beforePerson', {previous});
  // Before the address is written, so that its use in another company causes no error.
  if (previous.isActivated && !person.isActivated) {
    await revokeSignIn(transaction, person);
  }
  if (previous.active && !person.active) {
    changes.push(...(await listSuccessionChanges(transaction, person)));
  } else if (!previous.active && person.active) {
    await resetConflictingAccount(transaction, person);
  }
  await updatePeople(
    transaction,
    person.companyId,
    changes.map(storedChange => storedChange.person),
  );
  await publishPersonChanges(transaction, context, changes);
  await updateAccess(transaction, context, change);
}
