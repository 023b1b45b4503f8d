import nodemailer from 'nodemailer';
import sql from 'sql-template-tag';

const SMTP_TIMEOUT_MS = 20_000;

export function createSmtpMailer(config) {
  return nodemailer.createTransport({
    url: config.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
}

/**
 * Queues `message`, in nodemailer's format, for delivery after `transaction`
 * commits. It replaces an unsent message with the same `key`, and its row is
 * deleted once it is sent.
 */
export async function enqueueMail(transaction, key, message) {
  await transaction.queryRows(sql`
    SELECT 1 FROM graphile_worker.add_job(
      'sendMail', ${JSON.stringify(message)}::json, job_key => ${key}
    )`);
}
