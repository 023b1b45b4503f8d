import {
  allowOwner,
  allowSignedIn,
  attachBody,
  defineAccess,
  defineCase,
  definePersonCases,
  targetRecord,
} from '../support/caseBuilders.js';
import * as rules from '../support/fieldRules.js';
import {PUNCH, recordPunch} from '../support/records.js';

export default [
  ...definePersonCases('GET /attendance', {month: rules.MONTH}),
  defineCase('POST /attendance', allowSignedIn(201), {
    buildCall: () => ({body: PUNCH}),
    fields: {
      deviceTime: rules.INSTANT,
      ...rules.allowAllMissing({
        lat: rules.LATITUDE,
        lng: rules.LONGITUDE,
        photoUrl: rules.UPLOAD_URL,
      }),
      note: rules.OPTIONAL_NOTE,
      idempotencyKey: rules.IDEMPOTENCY_KEY,
    },
  }),
  defineCase('POST /attendance with photoUrl', allowOwner(201, 422), {
    buildCall: attachBody(({receiptUrl}) => ({...PUNCH, photoUrl: receiptUrl})),
  }),
  defineCase(
    'POST /attendance/corrections',
    defineAccess(403, 404, 201, 201, 422),
    {
      buildCall: attachBody(({owner}) => ({
        ...PUNCH,
        employeeId: owner.id,
        reason: 'Forgot',
      })),
      fields: {
        employeeId: rules.ID,
        deviceTime: rules.INSTANT,
        reason: rules.NOTE,
        idempotencyKey: rules.IDEMPOTENCY_KEY,
      },
    },
  ),
  defineCase(
    'POST /attendance/:id/void',
    defineAccess(403, 404, 200, 200, 404),
    {
      buildCall: targetRecord(recordPunch, () => ({reason: 'Twice'})),
      fields: {reason: rules.NOTE},
    },
  ),
];
