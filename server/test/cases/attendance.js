import {subHours} from 'date-fns';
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
import {PUNCH} from '../support/records.js';
import {defineRequestTypeCases} from '../support/requestTypeCases.js';
import {createUniqueDate} from '../support/routeFixture.js';

const KIND = rules.allowMissing(rules.matchEnum('in', 'out'));

const EVIDENCE_FIELDS = rules.allowAllMissing({
  lat: rules.LATITUDE,
  lng: rules.LONGITUDE,
  accuracyM: rules.matchNumber(0, Number.MAX_VALUE),
  isMocked: rules.FLAG,
  note: rules.OPTIONAL_NOTE,
});

const CORRECTION_FIELDS = {
  deviceTime: rules.INSTANT,
  kind: KIND,
  reason: rules.NOTE,
  ...rules.allowAllMissing({
    replacesRecordId: rules.ID,
    clockOutTime: rules.INSTANT,
    clockOutReplacesRecordId: rules.ID,
  }),
};

let punchCount = 0;

// Calls are spread over dates, because each takes a limited number of punches.
function buildPunch() {
  punchCount += 1;
  const deviceTime = subHours(
    PUNCH.deviceTime,
    12 * (punchCount % 2),
  ).toISOString();
  return {...PUNCH, deviceTime};
}

function buildCorrection() {
  return {
    deviceTime: `${createUniqueDate()}T09:00:00+08:00`,
    kind: 'in',
    reason: 'Forgot',
  };
}

function addPunch({owner, supervisor}) {
  return supervisor.post('/attendance/corrections', {
    ...buildCorrection(),
    employeeId: owner.id,
  });
}

export default [
  ...defineRequestTypeCases('punch_correction', {
    buildBody: () => ({
      ...buildCorrection(),
      ...PUNCH,
      type: 'punch_correction',
    }),
    fields: {...CORRECTION_FIELDS, ...EVIDENCE_FIELDS},
    draftFields: {reason: rules.OPTIONAL_NOTE},
  }),
  ...definePersonCases('GET /attendance', {month: rules.MONTH}),
  defineCase('POST /attendance', allowSignedIn(201), {
    buildCall: attachBody(buildPunch),
    fields: {
      deviceTime: rules.INSTANT,
      kind: KIND,
      ...EVIDENCE_FIELDS,
      ...rules.allowAllMissing({
        photoUrl: rules.UPLOAD_URL,
        sentAt: rules.INSTANT,
      }),
      idempotencyKey: rules.IDEMPOTENCY_KEY,
    },
  }),
  defineCase('POST /attendance with photoUrl', allowOwner(201, 422), {
    buildCall: attachBody(({receiptUrl}) => ({...PUNCH, photoUrl: receiptUrl})),
  }),
  defineCase('PUT /attendance/:id/photo', allowOwner(204), {
    buildCall: targetRecord(addPunch, ({receiptUrl}) => ({
      photoUrl: receiptUrl,
    })),
    fields: {photoUrl: rules.UPLOAD_URL},
  }),
  defineCase(
    'POST /attendance/corrections',
    defineAccess(403, 404, 201, 201, 422),
    {
      buildCall: attachBody(({owner}) => ({
        ...buildCorrection(),
        employeeId: owner.id,
      })),
      fields: {
        employeeId: rules.ID,
        ...CORRECTION_FIELDS,
        idempotencyKey: rules.IDEMPOTENCY_KEY,
      },
    },
  ),
  defineCase(
    'POST /attendance/:id/void',
    defineAccess(403, 404, 200, 200, 404),
    {
      buildCall: targetRecord(addPunch, () => ({reason: 'Twice'})),
      fields: {reason: rules.NOTE},
    },
  ),
];
