// A company's messages wait in `mail_message`, and only the few that mailPolicy.js
// allows have a job. Each finished job releases the next message, so the job
// queue serves the companies round-robin.
import {createId} from '../../lib/ids.js';
import {
  DAILY_INVITATION_LIMIT,
  getQuotaDate,
  isCountedInQuota,
  selectReleasableMessages,
} from './mailPolicy.js';
import {
  cancelMessages,
  countSendingMessages,
  countWaitingMessages,
  findCompanyIdsWithWaitingMail,
  insertMessages,
  lockMailQuota,
  lockNextMessages,
  startMessages,
} from './mailQueue.repository.js';

async function releaseMessages(transaction, companyId, quota) {
  const [waitingMessages, sendingCount] = await Promise.all([
    lockNextMessages(transaction, companyId),
    countSendingMessages(transaction, companyId),
  ]);
  const messages = selectReleasableMessages(waitingMessages, {
    ...quota,
    sendingCount,
  });
  if (messages.length > 0) {
    const invitationCount = messages.filter(isCountedInQuota).length;
    await startMessages(transaction, companyId, messages, invitationCount);
  }
}

/**
 * Queues any number of `messages`, each `{employeeId, to, subject, text}`, for
 * delivery after `transaction` commits. `category` is a key of `MAIL_CATEGORIES`.
 * With a `topic`, each replaces that person's unsent message on the same topic.
 * Returns the most days that each waits for the company's daily limit.
 */
export async function enqueueMail(
  transaction,
  {companyId, category, topic = null, now},
  messages,
) {
  const rows = messages.map(({employeeId, ...content}) => ({
    id: createId(),
    employeeId,
    content,
  }));
  const employeeIds = messages.map(({employeeId}) => employeeId);
  const [quota, , waitingCount] = await Promise.all([
    lockMailQuota(transaction, companyId, getQuotaDate(now)),
    cancelMessages(transaction, companyId, topic, employeeIds),
    countWaitingMessages(transaction, companyId, category),
    insertMessages(transaction, {companyId, category, topic}, rows),
  ]);
  await releaseMessages(transaction, companyId, quota);
  const precedingCount = quota.invitationCount + waitingCount;
  return messages.map((_, index) =>
    category === 'invitation'
      ? Math.floor((precedingCount + index) / DAILY_INVITATION_LIMIT)
      : 0,
  );
}

export function releaseCompanyMail({database, now}, companyId) {
  return database.runTransaction(async transaction => {
    const quota = await lockMailQuota(
      transaction,
      companyId,
      getQuotaDate(now),
    );
    await releaseMessages(transaction, companyId, quota);
  });
}

/** Restarts the queues that stopped at their daily limit. */
export async function releaseWaitingMail(context) {
  for (const companyId of await findCompanyIdsWithWaitingMail(
    context.database,
  )) {
    await releaseCompanyMail(context, companyId);
  }
}
