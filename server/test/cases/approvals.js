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
const QUEUE_FIELDS = {
  ...rules.PAGE_FIELDS,
  type: REQUEST_TYPE,
  scope: SCOPE,
  approverId: rules.ID,
};
const REVIEWED_VALUE = rules.allowMissing(rules.defineRule(Number.isFinite));

export default [
  defineCase('GET /approvals', allowSignedIn(200), {
    fields: {...QUEUE_FIELDS, employeeId: rules.ID},
  }),
  defineCase('GET /approvals/groups', allowSignedIn(200), {
    fields: QUEUE_FIELDS,
  }),
  ...['/approvals', '/approvals/groups'].map(path =>
    defineCase(`GET ${path} with approverId`, allowSignedIn(200), {
      buildCall: ({supervisor}) => ({query: {approverId: supervisor.id}}),
    }),
  ),
  defineCase('GET /admin/approvers', allowAnyHr(200)),
  defineCase('PUT /me/approval-reminders', allowSignedIn(200), {
    buildCall: () => ({body: {isEnabled: false}}),
    fields: {isEnabled: rules.FLAG},
  }),
  defineCase('GET /approvals/summary', allowSignedIn(200), {
    fields: {scope: SCOPE},
  }),
  ...['/approvals', '/approvals/groups', '/approvals/summary'].map(path =>
    defineCase(`GET ${path} with scope=company`, allowAnyHr(200), {
      buildCall: () => ({query: {scope: 'company'}}),
    }),
  ),
  defineCase('POST /approvals/approve', allowSignedIn(200), {
    buildCall: attachBody(async fixture => ({
      items: [{id: (await submitTrip(fixture)).id, version: 1}],
    })),
    fields: {
      bulkId: rules.IDEMPOTENCY_KEY,
      items: rules.matchList(
        rules.matchObject({
          id: rules.ID,
          version: rules.VERSION,
          amount: REVIEWED_VALUE,
          days: REVIEWED_VALUE,
          hasWarnings: rules.allowMissing(rules.FLAG),
        }),
        0,
        100,
      ),
    },
  }),
];
