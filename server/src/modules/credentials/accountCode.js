import {randomInt} from 'node:crypto';
import {addHours} from 'date-fns/addHours';
import {hashText} from '../../lib/hash.js';
import {enqueueMail} from '../../plugins/mail.js';
import {findCompany} from '../settings/company.repository.js';
import {replaceAccountCode} from './account.repository.js';

// Crockford's base 32, which has no I, L, O or U: 16 characters carry 80 bits.
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 16;

const INVITATION = {
  lifetimeHours: 7 * 24,
  getSubject: companyName => `Join ${companyName} on Tallyday`,
  getIntroduction: companyName =>
    `${companyName} has invited you to Tallyday, where you clock in, send requests and read your payslips.`,
  closing: 'The code works once and lasts 7 days.',
};

const PASSWORD_RESET = {
  lifetimeHours: 1,
  getSubject: () => 'Reset your Tallyday password',
  getIntroduction: companyName =>
    `Someone asked to reset your Tallyday password at ${companyName}.`,
  closing:
    'The code works once and lasts 1 hour. If you did not ask for it, ignore this e-mail: your password stays the same.',
};

function generateCode() {
  const characters = Array.from(
    {length: CODE_LENGTH},
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  );
  return characters.join('').match(/.{4}/g).join('-');
}

// A line break in a name could otherwise forge a `Code:` line.
function joinLines(text) {
  return text.replace(/\s+/g, ' ');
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

/**
 * Mails `person` a reset code, or an invitation if they are not activated, and
 * cancels their previous code. The message is plain text, so names stay text.
 */
export async function sendAccountCode(transaction, person, now) {
  const template = person.isActivated ? PASSWORD_RESET : INVITATION;
  const code = generateCode();
  await replaceAccountCode(transaction, person.companyId, {
    employeeId: person.id,
    codeHash: hashCode(code),
    expiresAt: addHours(now, template.lifetimeHours),
  });
  const company = await findCompany(transaction, person.companyId);
  const companyName = joinLines(company.name);
  await enqueueMail(transaction, `account-code:${person.id}`, {
    to: person.email,
    subject: template.getSubject(companyName),
    text: [
      `Hello ${joinLines(person.name)},`,
      template.getIntroduction(companyName),
      'Open the Tallyday app, choose "Set password" and enter this code.',
      `Code: ${code}`,
      template.closing,
    ].join('\n\n'),
  });
}
