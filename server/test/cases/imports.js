import {createUploadForm} from '@tallyday/dev/apiClient.js';
import {createEmail} from '@tallyday/dev/testing/company.js';
import {allowAnyHr, attachBody, defineCase} from '../support/caseBuilders.js';
import * as rules from '../support/fieldRules.js';

export default [
  defineCase('POST /admin/imports/people', allowAnyHr(200), {
    buildCall: attachBody(() =>
      createUploadForm(`Name,E-mail\nLee,${createEmail()}`),
    ),
    fields: rules.allowAllMissing({
      isDryRun: rules.QUERY_FLAG,
      dateOrder: rules.matchEnum('dmy', 'mdy'),
    }),
  }),
  defineCase('GET /admin/imports/people/template', allowAnyHr(200)),
  defineCase('GET /admin/invitations', allowAnyHr(200)),
  defineCase('POST /admin/invitations', allowAnyHr(200)),
];
