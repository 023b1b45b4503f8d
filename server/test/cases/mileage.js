import {
  allowSignedIn,
  defineCase,
  definePersonCases,
  defineTeamCases,
} from '../support/caseBuilders.js';
import * as rules from '../support/fieldRules.js';
import {defineRequestTypeCases} from '../support/requestTypeCases.js';

const DISTANCE = rules.allowMissing(rules.matchNumber(0, 99_999_999));

export default [
  ...defineRequestTypeCases('mileage', {
    isPaid: true,
    fields: {
      date: rules.DATE,
      fromPlace: rules.NAME,
      toPlace: rules.NAME,
      purpose: rules.NOTE,
      km: DISTANCE,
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
  ...defineTeamCases('GET /mileage/export', {
    startDate: rules.DATE,
    endDate: rules.DATE,
  }),
  defineCase('GET /mileage/routes', allowSignedIn(200), {
    fields: rules.PAGE_FIELDS,
  }),
  defineCase('GET /mileage/suggestions', allowSignedIn(200)),
];
