import {
  allowAnyHr,
  allowSignedIn,
  attachBody,
  defineCase,
} from '../support/caseBuilders.js';
import * as rules from '../support/fieldRules.js';
import {submitTrip} from '../support/records.js';
import {REQUEST_TYPE} from '../support/requestTypeCases.js';

const SCOPE = rules.matchEnum('assigned', 'company');

export default [
  defineCase('GET /approvals', allowSignedIn(200), {
    fields: {...rules.PAGE_FIELDS, type: REQUEST_TYPE, scope: SCOPE},
  }),
  defineCase('GET /approvals/summary', allowSignedIn(200), {
    fields: {scope: SCOPE},
  }),
  ...['/approvals', '/approvals/summary'].map(path =>
    defineCase(`GET ${path} with scope=company`, allowAnyHr(200), {
      buildCall: () => ({query: {scope: 'company'}}),
    }),
  ),
  defineCase('POST /approvals/approve', allowSignedIn(200), {
    buildCall: attachBody(async fixture => ({
      items: [{id: (await submitTrip(fixture)).id, version: 1}],
    })),
    fields: {
      items: rules.matchList(
        rules.matchObject({id: rules.ID, version: rules.VERSION}),
        0,
        100,
      ),
    },
  }),
];
