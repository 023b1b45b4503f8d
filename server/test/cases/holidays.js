import {allowAnyHr, attachBody, defineCase} from '../support/caseBuilders.js';
import * as rules from '../support/fieldRules.js';

export default [
  defineCase('GET /admin/public-holidays', allowAnyHr(200), {
    fields: {
      year: rules.allowMissing(rules.matchNumericText(rules.YEAR)),
      country: rules.matchOptionalText(10),
      region: rules.matchOptionalText(10),
    },
  }),
  defineCase('POST /admin/holidays/batch', allowAnyHr(200), {
    buildCall: attachBody(() => ({
      holidays: [{date: '2099-12-25', name: 'Christmas Day'}],
    })),
    fields: {
      holidays: rules.matchList(
        rules.matchObject({date: rules.DATE, name: rules.NAME}),
        1,
        100,
      ),
    },
  }),
];
