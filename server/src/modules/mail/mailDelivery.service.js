// The two mail jobs. Their `payload` is `{companyId, id}`. A job fails, and is
// then run again, only after a database error.
import {
  deferMessage,
  endDelivery,
  findSendingMessage,
  resumeMessage,
} from './mailDelivery.repository.js';
import {getRetryDelaySeconds} from './mailPolicy.js';
import {releaseCompanyMail} from './mailQueue.service.js';

async function attemptDelivery(
  {database, config, mailer, logger},
  payload,
  {content, attemptCount},
) {
  try {
    // A cancelled message has no content.
    if (content) {
      await mailer.sendMail({from: config.mailFrom, ...content});
    }
  } catch (error) {
    logger.warn(error, 'Mail delivery failed');
    const delaySeconds = getRetryDelaySeconds(error, attemptCount + 1);
    return delaySeconds === null
      ? endDelivery(database, payload, 'not_delivered')
      : deferMessage(database, payload, delaySeconds);
  }
  return endDelivery(database, payload, 'sent');
}

export async function sendMail(context, payload) {
  const message = await findSendingMessage(context.database, payload);
  if (message) {
    await attemptDelivery(context, payload, message);
  }
  await releaseCompanyMail(context, payload.companyId);
}

/** Returns a deferred message to its company's queue, so that retries stay within its share. */
export async function resumeMail(context, payload) {
  await resumeMessage(context.database, payload);
  await releaseCompanyMail(context, payload.companyId);
}
