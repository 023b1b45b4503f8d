import {defineCase, MANAGERS} from '../support/caseBuilders.js';
import * as rules from '../support/fieldRules.js';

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
      ),
    },
  }),
  defineCase('GET /dashboard', MANAGERS),
];
