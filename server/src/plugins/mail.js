import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 20_000;

export function createSmtpMailer(config) {
  return nodemailer.createTransport({
    url: config.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
}
