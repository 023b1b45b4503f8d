import {randomInt} from 'node:crypto';
import {addHours} from 'date-fns/addHours';
import {hashText} from '../../lib/hash.js';
import {cancelMessages} from '../mail/mailQueue.repository.js';
import {deleteAccountCodes, replaceAccountCodes} from './account.repository.js';
import {enqueueAccountMails} from './accountMail.js';
import {
  EMAIL_CONFIRMATION,
  INVITATION,
  PASSWORD_RESET,
} from './mailTemplates.js';

// Crockford's base 32, which has no I, L, O or U: 16 characters carry 80 bits.
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 16;

export const INVALID_CODE_FIELDS = {
  token: 'This code is wrong, used or expired. Check it, or ask for a new one.',
};

function generateCode() {
  const characters = Array.from(
    {length: CODE_LENGTH},
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  );
  return characters.join('').match(/.{4}/g).join('-');
}

/** Hashes `code` ignoring case, spaces, dashes and look-alike characters. */
export function hashCode(code) {
  return hashText(
    code
      .toUpperCase()
      .replace(/[\s\p{Dash}]/gu, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  );
}

/** Returns a new `{code, codeHash, expiresAt}` for a mail `template`. */
export function createCode({lifetimeHours}, now) {
  const code = generateCode();
  return {
    code,
    codeHash: hashCode(code),
    expiresAt: addHours(now, lifetimeHours),
  };
}

/** Mails a code to each of `people`, who are in one company, and cancels their previous ones. */
export async function sendAccountCodes(
  transaction,
  people,
  now,
  template = INVITATION,
) {
  const recipients = people.map(person => ({
    ...person,
    ...createCode(template, now),
  }));
  const delayDays = await enqueueAccountMails(
    transaction,
    template,
    recipients,
    now,
  );
  await replaceAccountCodes(
    transaction,
    recipients.map((recipient, index) => ({
      ...recipient,
      expiresAt: addHours(recipient.expiresAt, 24 * delayDays[index]),
    })),
  );
}

/** Mails `person` a reset code, or an invitation if they are not activated. */
export function sendAccountCode(transaction, person, now) {
  const template = person.isActivated ? PASSWORD_RESET : INVITATION;
  return sendAccountCodes(transaction, [person], now, template);
}

/** Deletes the codes of `employeeId`, and those of their messages that are not sent yet. */
export async function revokeAccountCodes(transaction, companyId, employeeId) {
  await Promise.all([
    deleteAccountCodes(transaction, companyId, employeeId),
    ...[INVITATION, EMAIL_CONFIRMATION].map(({topic}) =>
      cancelMessages(transaction, companyId, topic, [employeeId]),
    ),
  ]);
}
