import {
  allowSignedIn,
  attachBody,
  defineCase,
} from '../support/caseBuilders.js';
import * as rules from '../support/fieldRules.js';

export default [
  defineCase('GET /notifications', allowSignedIn(200), {
    fields: rules.PAGE_FIELDS,
  }),
  defineCase('POST /notifications/read', allowSignedIn(204), {
    buildCall: attachBody(async ({owner}) => ({
      ids: (await owner.get('/notifications')).items.map(({id}) => id),
    })),
    fields: {ids: rules.allowMissing(rules.matchList(rules.ID))},
  }),
];
