import {
  allowOwnHr,
  allowSignedIn,
  defineCase,
  definePersonCases,
  defineTeamCases,
  MANAGERS,
  targetRecord,
} from '../support/caseBuilders.js';
import * as rules from '../support/fieldRules.js';
import {defineRequestTypeCases} from '../support/requestTypeCases.js';
import {createUniqueDate} from '../support/routeFixture.js';

const DISTANCE = rules.allowMissing(rules.matchNumber(0, 99_999_999));
const TIERS = [{upTo: null, rate: 0.3}];

const addVehicleType = ({hr}) =>
  hr.post('/admin/vehicle-types', {name: `Vehicle ${createUniqueDate()}`});

const OPENING_DISTANCE_CALL = {
  buildCall: targetRecord(
    ({owner}) => owner,
    async fixture => ({
      vehicleTypeId: (await addVehicleType(fixture)).id,
      distance: 100,
    }),
  ),
  fields: {
    vehicleTypeId: rules.ID,
    date: rules.allowMissing(rules.DATE),
    distance: rules.matchNumber(0, 99_999_999),
  },
};

export default [
  ...defineRequestTypeCases('mileage', {
    isPaid: true,
    fields: {
      date: rules.DATE,
      fromPlace: rules.NAME,
      toPlace: rules.NAME,
      purpose: rules.NOTE,
      km: DISTANCE,
      distance: DISTANCE,
      commuteDistance: DISTANCE,
      vehicleTypeId: rules.allowMissing(rules.ID),
      legs: rules.allowMissing(
        rules.matchList(
          rules.matchObject({
            toPlace: rules.matchOptionalText(120),
            distance: DISTANCE,
          }),
          0,
          20,
        ),
      ),
      expenses: rules.allowMissing(
        rules.matchList(
          rules.matchObject({
            kind: rules.matchEnum('toll', 'parking'),
            amount: rules.allowMissing(rules.MONEY),
          }),
          0,
          20,
        ),
      ),
      odometerStart: DISTANCE,
      odometerEnd: DISTANCE,
      isRoundTrip: rules.allowMissing(rules.FLAG),
    },
    draftFields: {
      fromPlace: rules.matchOptionalText(120),
      toPlace: rules.matchOptionalText(120),
      purpose: rules.OPTIONAL_NOTE,
    },
  }),
  ...definePersonCases('GET /mileage/summary', {month: rules.MONTH}),
  ...definePersonCases('GET /mileage/statement', {month: rules.MONTH}),
  defineCase('GET /mileage/report', MANAGERS, {
    fields: {...rules.PAGE_FIELDS, month: rules.MONTH},
  }),
  defineCase('POST /admin/vehicle-types/:id/rates', allowOwnHr(201), {
    buildCall: targetRecord(addVehicleType, () => ({tiers: TIERS})),
    fields: {
      effectiveDate: rules.allowMissing(rules.DATE),
      tiers: rules.matchList(
        rules.matchObject({
          upTo: DISTANCE,
          rate: rules.matchNumber(0, 999_999_999),
        }),
        1,
        10,
      ),
    },
  }),
  defineCase(
    'DELETE /admin/vehicle-types/:id/terms/:field/:effectiveDate',
    allowOwnHr(200),
    {
      async buildCall(fixture) {
        const {id} = await addVehicleType(fixture);
        for (const effectiveDate of ['2026-01-01', '2027-01-01']) {
          await fixture.hr.post(`/admin/vehicle-types/${id}/rates`, {
            effectiveDate,
            tiers: TIERS,
          });
        }
        return {params: {id, field: 'tiers', effectiveDate: '2027-01-01'}};
      },
      fields: {field: rules.matchEnum('tiers'), effectiveDate: rules.DATE},
    },
  ),
  defineCase('GET /admin/people/:id/opening-distances', allowOwnHr(200), {
    buildCall: targetRecord(({owner}) => owner),
    fields: {date: rules.DATE},
  }),
  defineCase(
    'PUT /admin/people/:id/opening-distances',
    allowOwnHr(200),
    OPENING_DISTANCE_CALL,
  ),
  defineCase(
    'POST /admin/people/:id/opening-distances/preview',
    allowOwnHr(200),
    OPENING_DISTANCE_CALL,
  ),
  ...defineTeamCases('GET /mileage/export', {
    startDate: rules.DATE,
    endDate: rules.DATE,
  }),
  defineCase('GET /mileage/routes', allowSignedIn(200), {
    fields: rules.PAGE_FIELDS,
  }),
  defineCase('GET /mileage/suggestions', allowSignedIn(200)),
];
