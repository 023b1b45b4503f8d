// Only the confirmation checks whether the new address is in use, so nobody but
// that mailbox's owner learns it.
import {buildConfirmedEmailChange} from '@tallyday/domain/people/personChanges';
import {ValidationError} from '../../lib/errors.js';
import {
  createCode,
  hashCode,
  INVALID_CODE_FIELDS,
} from '../credentials/accountCode.js';
import {enqueueAccountMails} from '../credentials/accountMail.js';
import {
  findEmailChange,
  replaceEmailChange,
} from '../credentials/emailChange.repository.js';
import {EMAIL_CONFIRMATION} from '../credentials/mailTemplates.js';
import {createRateLimit} from '../credentials/rateLimit.js';
import {findPerson} from '../people/people.repository.js';
import {savePersonChange} from '../people/personChanges.service.js';
import {endOtherSessions} from './account.service.js';

export function recordEmailChangeAttempt(context) {
  return createRateLimit(context, {
    key: ['email-change', context.actor.id],
    maxAttempts: 5,
    windowMinutes: 60,
  }).recordAttempt();
}

export async function requestEmailChange(transaction, {actor, now}, email) {
  const {companyId, id: employeeId} = actor;
  const person = await findPerson(transaction, companyId, employeeId);
  if (email === person.email) {
    throw new ValidationError({email: 'This is already your e-mail.'});
  }
  const {code, ...storedCode} = createCode(EMAIL_CONFIRMATION, now);
  await replaceEmailChange(transaction, companyId, {
    employeeId,
    email,
    ...storedCode,
  });
  await enqueueAccountMails(
    transaction,
    EMAIL_CONFIRMATION,
    [{...person, email, code}],
    now,
  );
}

/** Returns the caller's e-mail change whose code is `token`, or throws a 422. */
export async function requireEmailChange({database, actor, now}, token) {
  const emailChange = await findEmailChange(
    database,
    actor.companyId,
    actor.id,
    now,
  );
  if (!emailChange?.codeHash.equals(hashCode(token))) {
    throw new ValidationError(INVALID_CODE_FIELDS);
  }
  return emailChange;
}

export async function confirmEmailChange(transaction, context, token) {
  const {companyId, id: employeeId} = context.actor;
  const [emailChange, person] = await Promise.all([
    requireEmailChange(context, token),
    findPerson(transaction, companyId, employeeId),
  ]);
  if (emailChange.email === person.email) {
    return;
  }
  await savePersonChange(
    transaction,
    context,
    buildConfirmedEmailChange(person, emailChange.email),
  );
  await endOtherSessions(transaction, context);
  // The change cancelled every code. This one is restored, so that a retry after a lost response succeeds.
  await replaceEmailChange(transaction, companyId, {
    employeeId,
    ...emailChange,
  });
}
