// A successful call would change the fixture's credentials or delete it, so the
// calls that need the password are refused ones. modules/account/ tests the others.
import {createEmail, TEST_PASSWORD} from '../../../dev/testing/company.js';
import {
  allowAnyHr,
  allowSignedIn,
  attachBody,
  defineCase,
} from '../support/caseBuilders.js';
import * as rules from '../support/fieldRules.js';
import {CURRENT_PASSWORD, NEW_PASSWORD} from './auth.js';

// The first case has a blank password, whose answer does not depend on the lockout.
const definePasswordCases = (route, access, fields, buildBody) => [
  defineCase(route, access, {
    buildCall: attachBody(() => buildBody('')),
    fields,
  }),
  defineCase(`${route} with a wrong password`, access, {
    buildCall: attachBody(() => buildBody('wrong password')),
  }),
];

export default [
  defineCase('GET /me/account', allowSignedIn(200)),
  defineCase('DELETE /me/other-sessions', allowSignedIn(204)),
  ...definePasswordCases(
    'POST /me/password',
    allowSignedIn(422),
    {currentPassword: CURRENT_PASSWORD, password: NEW_PASSWORD},
    currentPassword => ({currentPassword, password: TEST_PASSWORD}),
  ),
  ...definePasswordCases(
    'POST /me/email',
    allowSignedIn(422),
    {email: rules.EMAIL, password: CURRENT_PASSWORD},
    password => ({email: createEmail(), password}),
  ),
  defineCase('POST /me/email/confirm', allowSignedIn(422), {
    buildCall: attachBody(() => ({token: 'AAAA-AAAA-AAAA-AAAA'})),
    fields: {token: rules.matchText(64)},
  }),
  ...definePasswordCases(
    'POST /me/delete',
    allowSignedIn(422),
    {password: CURRENT_PASSWORD},
    password => ({password}),
  ),
  ...definePasswordCases(
    'POST /admin/company/delete',
    allowAnyHr(422),
    {companyName: rules.NAME, password: CURRENT_PASSWORD},
    password => ({companyName: 'Selat Logistics', password}),
  ),
];
