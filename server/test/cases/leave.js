import {addDays} from '@tallyday/domain/common/dates';
import {
  allowOwnHr,
  attachBody,
  defineAccess,
  defineCase,
  definePersonCases,
  MANAGERS,
  targetRecord,
} from '../support/caseBuilders.js';
import * as rules from '../support/fieldRules.js';
import {defineRequestTypeCases} from '../support/requestTypeCases.js';
import {REQUEST_BODIES} from '../support/routeFixture.js';

export default [
  defineCase('GET /team/leave', MANAGERS, {fields: rules.PAGE_FIELDS}),
  ...defineRequestTypeCases('leave', {
    isPaid: true,
    // A leave type belongs to one company.
    access: defineAccess(201, 201, 201, 201, 422),
    // Only the owner was employed on the fixture's past dates.
    buildBody(fixture) {
      const leave = REQUEST_BODIES.leave(fixture);
      const date = addDays(leave.startDate, 3650);
      return {...leave, startDate: date, endDate: date};
    },
    fields: {
      leaveTypeId: rules.ID,
      startDate: rules.DATE,
      endDate: rules.DATE,
      halfDay: rules.allowMissing(rules.FLAG),
      halfDayPart: rules.allowMissing(rules.matchEnum('first', 'second')),
      reason: rules.OPTIONAL_NOTE,
    },
  }),
  defineCase(
    'POST /requests leave for another person',
    defineAccess(201, 403, 403, 201, 404),
    {
      buildCall: attachBody(fixture => ({
        ...REQUEST_BODIES.leave(fixture),
        employeeId: fixture.owner.id,
      })),
      fields: {employeeId: rules.allowMissing(rules.ID)},
    },
  ),
  ...definePersonCases('GET /leave-balances', {
    ...rules.PAGE_FIELDS,
    year: rules.matchNumericText(rules.YEAR),
  }),
  defineCase('PUT /admin/people/:id/leave-entitlement', allowOwnHr(200), {
    buildCall: targetRecord(
      ({owner}) => owner,
      ({leaveTypeId}) => ({leaveTypeId, year: 2026, entitled: 12}),
    ),
    fields: {
      leaveTypeId: rules.ID,
      year: rules.YEAR,
      entitled: rules.allowMissing(rules.matchNumber(0, 366)),
    },
  }),
];
