import {defineCase, MANAGERS} from '../support/caseBuilders.js';
import * as rules from '../support/fieldRules.js';

const MONTH_FIELDS = {month: rules.allowMissing(rules.MONTH)};

export default [
  defineCase('GET /team', MANAGERS, {
    fields: {
      ...rules.PAGE_FIELDS,
      search: rules.SEARCH,
      status: rules.matchEnum(
        'present',
        'late',
        'absent',
        'leave',
        'notClockedIn',
        'missingPunch',
      ),
    },
  }),
  defineCase('GET /dashboard', MANAGERS, {fields: MONTH_FIELDS}),
  defineCase('GET /timesheet', MANAGERS, {
    fields: {...rules.PAGE_FIELDS, ...MONTH_FIELDS},
  }),
  defineCase('GET /timesheet/export', MANAGERS, {fields: MONTH_FIELDS}),
  defineCase('GET /timesheet/exceptions', MANAGERS, {
    fields: {
      ...rules.PAGE_FIELDS,
      ...MONTH_FIELDS,
      kind: rules.matchEnum('absence', 'missingPunch', 'workedLeave'),
    },
  }),
];
