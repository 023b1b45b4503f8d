import {allowOwner} from '../support/caseBuilders.js';
import * as rules from '../support/fieldRules.js';
import {defineRequestTypeCases} from '../support/requestTypeCases.js';

export default [
  ...defineRequestTypeCases('claim', {
    isPaid: true,
    // A receipt belongs to its uploader.
    access: allowOwner(201, 422),
    fields: {
      categoryId: rules.ID,
      date: rules.DATE,
      amount: rules.MONEY,
      reason: rules.NOTE,
      attachments: rules.matchList(rules.UPLOAD_URL, 1, 5),
    },
    draftFields: {
      reason: rules.OPTIONAL_NOTE,
      attachments: rules.allowMissing(rules.matchList(rules.UPLOAD_URL, 0, 5)),
    },
  }),
];
