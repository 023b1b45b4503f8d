import {enqueueMail} from '../mail/mailQueue.service.js';
import {findCompany} from '../settings/company.repository.js';

// A line break in a name could otherwise forge a `Code:` line.
function joinLines(text) {
  return text.replace(/\s+/g, ' ');
}

/**
 * Queues a `template` of mailTemplates.js for `recipients` of one company, each
 * `{id, companyId, name, email, code?}`. It is plain text, so names stay text.
 * Returns the result of `enqueueMail`.
 */
export async function enqueueAccountMails(
  transaction,
  template,
  recipients,
  now,
) {
  if (recipients.length === 0) {
    return [];
  }
  const {category, topic} = template;
  const {companyId} = recipients[0];
  const companyName = joinLines(
    (await findCompany(transaction, companyId)).name,
  );
  return enqueueMail(
    transaction,
    {companyId, category, topic, now},
    recipients.map(({id, name, email, code}) => ({
      employeeId: id,
      to: email,
      subject: template.getSubject(companyName),
      text: [
        `Hello ${joinLines(name)},`,
        ...template.listParagraphs(companyName, code),
      ].join('\n\n'),
    })),
  );
}
