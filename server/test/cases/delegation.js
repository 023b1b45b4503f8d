import {
  allowSignedIn,
  defineAccess,
  defineCase,
  MANAGERS,
} from '../support/caseBuilders.js';
import * as rules from '../support/fieldRules.js';

export default [
  defineCase('GET /me/delegation', allowSignedIn(200)),
  defineCase('PUT /me/delegation', defineAccess(403, 403, 200, 200, 422), {
    buildCall: ({colleague}) => ({
      body: {
        delegateId: colleague.id,
        startDate: '2026-07-01',
        endDate: '2026-07-10',
      },
    }),
    fields: {delegateId: rules.ID, startDate: rules.DATE, endDate: rules.DATE},
  }),
  defineCase('DELETE /me/delegation', allowSignedIn(204)),
  defineCase('GET /me/colleagues', MANAGERS, {
    fields: {...rules.PAGE_FIELDS, search: rules.SEARCH},
  }),
];
