import {
  defineAccess,
  defineCase,
  targetRecord,
} from '../support/caseBuilders.js';
import * as rules from '../support/fieldRules.js';
import {submitTrip} from '../support/records.js';

export default [
  defineCase(
    'POST /requests/:id/comments',
    defineAccess(201, 404, 201, 201, 404),
    {
      buildCall: targetRecord(submitTrip, () => ({text: 'Which client?'})),
      fields: {text: rules.NOTE, idempotencyKey: rules.IDEMPOTENCY_KEY},
    },
  ),
];
