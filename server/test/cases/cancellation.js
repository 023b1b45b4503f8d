import {
  defineAccess,
  defineCase,
  OWNER_AND_MANAGERS,
  targetRecord,
} from '../support/caseBuilders.js';
import * as rules from '../support/fieldRules.js';
import {REQUEST_BODIES} from '../support/routeFixture.js';

const BODY = {reason: 'Entered by mistake'};
const RANGE_FIELDS = rules.allowAllMissing({
  startDate: rules.DATE,
  endDate: rules.DATE,
});

function enterLeaveOnBehalf(fixture) {
  return fixture.hr.post('/requests', {
    ...REQUEST_BODIES.leave(fixture),
    employeeId: fixture.owner.id,
  });
}

async function requestCancellation(fixture) {
  return fixture.owner.post(
    `/requests/${(await enterLeaveOnBehalf(fixture)).id}/cancel`,
    BODY,
  );
}

export default [
  defineCase(
    'POST /requests/:id/cancel',
    defineAccess(201, 404, 201, 201, 404),
    {
      buildCall: targetRecord(enterLeaveOnBehalf, () => BODY),
      fields: {
        ...RANGE_FIELDS,
        reason: rules.NOTE,
        idempotencyKey: rules.IDEMPOTENCY_KEY,
      },
    },
  ),
  defineCase('GET /requests/:id/cancellation-effect', OWNER_AND_MANAGERS, {
    buildCall: targetRecord(enterLeaveOnBehalf),
    fields: RANGE_FIELDS,
  }),
  defineCase(
    'GET /requests/:id/cancellation-effect of a cancellation',
    OWNER_AND_MANAGERS,
    {
      buildCall: targetRecord(requestCancellation),
    },
  ),
  defineCase('GET /requests/:id of a cancellation', OWNER_AND_MANAGERS, {
    buildCall: targetRecord(requestCancellation),
  }),
];
