// `category` and `topic` are those of `enqueueMail`. A template with `lifetimeHours` carries a code.

const ACCOUNT_CODE_TOPIC = 'account_code';
const SET_PASSWORD_STEP =
  'Open the Tallyday app, choose "Set password" and enter this code.';

export const INVITATION = {
  category: 'invitation',
  topic: ACCOUNT_CODE_TOPIC,
  lifetimeHours: 7 * 24,
  getSubject: companyName => `Join ${companyName} on Tallyday`,
  listParagraphs: (companyName, code) => [
    `${companyName} has invited you to Tallyday, where you clock in, send requests and read your payslips.`,
    SET_PASSWORD_STEP,
    `Code: ${code}`,
    'The code works once and lasts 7 days.',
  ],
};

export const PASSWORD_RESET = {
  category: 'account',
  topic: ACCOUNT_CODE_TOPIC,
  lifetimeHours: 1,
  getSubject: () => 'Reset your Tallyday password',
  listParagraphs: (companyName, code) => [
    `Someone asked to reset your Tallyday password at ${companyName}.`,
    SET_PASSWORD_STEP,
    `Code: ${code}`,
    'The code works once and lasts 1 hour. If you did not ask for it, ignore this e-mail: your password stays the same.',
  ],
};

export const EMAIL_CONFIRMATION = {
  category: 'account',
  topic: 'email_confirmation',
  lifetimeHours: 1,
  getSubject: () => 'Confirm your new e-mail for Tallyday',
  listParagraphs: (companyName, code) => [
    `You asked to sign in to Tallyday at ${companyName} with this address.`,
    'In the Tallyday app, open Account, choose "Change e-mail" and enter this code.',
    `Code: ${code}`,
    'The code works once and lasts 1 hour. If you did not ask for it, ignore this e-mail and give the code to nobody.',
  ],
};

// It omits the new address, because the previous one may be a stranger's.
export const EMAIL_CHANGE_NOTICE = {
  category: 'account',
  getSubject: () => 'Your Tallyday e-mail was changed',
  listParagraphs: companyName => [
    `The e-mail of your Tallyday account at ${companyName} was changed. This address no longer signs in to it.`,
    `If you work at ${companyName} and did not expect this, tell HR.`,
  ],
};
