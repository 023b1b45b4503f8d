import {
  allowOwner,
  defineAccess,
  defineCase,
  defineTeamCases,
  OWNER_AND_MANAGERS,
  targetRecord,
} from '../support/caseBuilders.js';
import * as rules from '../support/fieldRules.js';
import {saveDraft, submitTrip} from '../support/records.js';
import {REQUEST_TYPE, SOURCE_FIELDS} from '../support/requestTypeCases.js';

const DRAFT_INPUT = {buildCall: targetRecord(saveDraft)};
const PENDING_INPUT = {buildCall: targetRecord(submitTrip)};

export default [
  ...defineTeamCases('GET /requests', {
    ...rules.PAGE_FIELDS,
    type: REQUEST_TYPE,
    status: rules.matchEnum(
      'draft',
      'pending',
      'approved',
      'rejected',
      'withdrawn',
      'cancelled',
    ),
    month: rules.MONTH,
    isPaid: rules.QUERY_FLAG,
  }),
  defineCase('GET /requests/:id', OWNER_AND_MANAGERS, PENDING_INPUT),
  defineCase('GET /requests/:id of a draft', allowOwner(200), DRAFT_INPUT),
  defineCase('DELETE /requests/:id', allowOwner(204), DRAFT_INPUT),
  defineCase('POST /requests/:id/submit', allowOwner(200), {
    ...DRAFT_INPUT,
    fields: rules.allowAllMissing({
      type: rules.matchEnum('mileage'),
      date: rules.DATE,
      ...SOURCE_FIELDS,
      attachments: rules.matchList(rules.UPLOAD_URL, 0, 20),
    }),
  }),
  defineCase(
    'POST /requests/:id/submit repeated',
    defineAccess(200, 404, 403, 403, 404),
    PENDING_INPUT,
  ),
  defineCase(
    'POST /requests/:id/withdraw',
    defineAccess(200, 404, 403, 403, 404),
    PENDING_INPUT,
  ),
  defineCase(
    'POST /requests/:id/decide',
    defineAccess(403, 404, 200, 200, 404),
    {
      buildCall: targetRecord(submitTrip, () => ({
        version: 1,
        decision: 'approve',
      })),
      fields: {
        version: rules.VERSION,
        decision: rules.matchEnum('approve', 'reject'),
        comment: rules.OPTIONAL_NOTE,
      },
    },
  ),
];
