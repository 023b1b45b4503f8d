import {
  createEmail,
  createRegistration,
  TEST_PASSWORD,
} from '../../../dev/testing/company.js';
import {allowAnyone, attachBody, defineCase} from '../support/caseBuilders.js';
import * as rules from '../support/fieldRules.js';
import {invitePerson} from '../support/records.js';

const matchPassword = (minLength, maxLength) => ({
  ...rules.matchPattern(new RegExp(`^.{${minLength},${maxLength}}$`, 'su')),
  boundaries: [minLength - 1, maxLength, maxLength + 1].map(length =>
    'x'.repeat(length),
  ),
});

export const NEW_PASSWORD = matchPassword(8, 128);
export const CURRENT_PASSWORD = matchPassword(1, 256);

async function buildRefreshBody({anonymous}) {
  const {refreshToken} = await anonymous.post(
    '/auth/register-company',
    createRegistration(),
  );
  return {refreshToken};
}

const REFRESH_INPUT = {
  buildCall: attachBody(buildRefreshBody),
  fields: {refreshToken: rules.STRING},
};

export default [
  defineCase('POST /auth/register-company', allowAnyone(201), {
    buildCall: attachBody(() => createRegistration()),
    fields: {
      companyName: rules.NAME,
      currency: rules.matchText(3),
      timeZone: rules.matchText(64),
      workStart: rules.TIME,
      workEnd: rules.TIME,
      name: rules.NAME,
      email: rules.EMAIL,
      password: NEW_PASSWORD,
    },
  }),
  defineCase('POST /auth/login', allowAnyone(200), {
    buildCall: attachBody(({otherHr}) => ({
      email: otherHr.email,
      password: TEST_PASSWORD,
    })),
    fields: {email: rules.EMAIL, password: CURRENT_PASSWORD},
  }),
  defineCase('POST /auth/refresh', allowAnyone(200), REFRESH_INPUT),
  defineCase('POST /auth/logout', allowAnyone(204), REFRESH_INPUT),
  defineCase('POST /auth/forgot-password', allowAnyone(204), {
    buildCall: attachBody(() => ({email: createEmail()})),
    fields: {email: rules.EMAIL},
  }),
  defineCase('POST /auth/set-password', allowAnyone(200), {
    buildCall: attachBody(async ({otherHr, mailbox}) => ({
      token: await mailbox.takeCode((await invitePerson({hr: otherHr})).email),
      password: TEST_PASSWORD,
    })),
    fields: {token: rules.matchText(64), password: NEW_PASSWORD},
  }),
];
