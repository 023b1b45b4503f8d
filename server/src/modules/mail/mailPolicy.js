export const DAILY_INVITATION_LIMIT = 1000;

const MAX_ATTEMPT_COUNT = 25;
const SMTP_AUTHENTICATION_REQUIRED = 530;

/**
 * The lowest `priority` goes first. A message starts only while its company has
 * fewer than `maxSendingCount` in progress, so one company never occupies every
 * job worker, and its invitations leave room for its password resets.
 */
export const MAIL_CATEGORIES = {
  account: {priority: 0, maxSendingCount: 3},
  digest: {priority: 1, maxSendingCount: 2},
  invitation: {priority: 1, maxSendingCount: 2},
};

export function getQuotaDate(now) {
  return now.toISOString().slice(0, 10);
}

export function isCountedInQuota({category, attemptCount}) {
  return category === 'invitation' && attemptCount === 0;
}

/** Returns those of one company's `waitingMessages`, oldest first, that may start now. */
export function selectReleasableMessages(
  waitingMessages,
  {sendingCount, invitationCount},
) {
  const candidates = waitingMessages
    .map(message => ({...message, ...MAIL_CATEGORIES[message.category]}))
    .sort((left, right) => left.priority - right.priority);
  const messages = [];
  for (const message of candidates) {
    const isOverQuota =
      isCountedInQuota(message) &&
      invitationCount + messages.filter(isCountedInQuota).length >=
        DAILY_INVITATION_LIMIT;
    if (
      !isOverQuota &&
      sendingCount + messages.length < message.maxSendingCount
    ) {
      messages.push(message);
    }
  }
  return messages;
}

/**
 * Returns the delay after the failure of attempt `attemptCount`, or null if there
 * is no other attempt. A 5xx reply is final, unless it concerns the server's own
 * SMTP credentials, which the operator can correct.
 */
export function getRetryDelaySeconds({code, responseCode}, attemptCount) {
  const isPermanent =
    responseCode >= 500 &&
    responseCode !== SMTP_AUTHENTICATION_REQUIRED &&
    code !== 'EAUTH';
  return isPermanent || attemptCount >= MAX_ATTEMPT_COUNT
    ? null
    : Math.exp(Math.min(attemptCount, 10));
}
