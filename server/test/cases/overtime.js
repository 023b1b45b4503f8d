import * as rules from '../support/fieldRules.js';
import {defineRequestTypeCases} from '../support/requestTypeCases.js';

export default [
  ...defineRequestTypeCases('overtime', {
    isPaid: true,
    fields: {
      date: rules.DATE,
      startTime: rules.TIME,
      endTime: rules.TIME,
      endsNextDay: rules.allowMissing(rules.FLAG),
      reason: rules.NOTE,
    },
    draftFields: {reason: rules.OPTIONAL_NOTE},
  }),
];
