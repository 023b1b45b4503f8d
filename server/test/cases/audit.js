import {allowAnyHr, allowOwnHr, defineCase} from '../support/caseBuilders.js';
import * as rules from '../support/fieldRules.js';

export default [
  defineCase('GET /admin/audit-events', allowAnyHr(200), {
    fields: {...rules.PAGE_FIELDS, employeeId: rules.ID},
  }),
  defineCase('GET /admin/audit-events with employeeId', allowOwnHr(200), {
    buildCall: ({owner}) => ({query: {employeeId: owner.id}}),
  }),
];
