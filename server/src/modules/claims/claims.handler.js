import {CATEGORY_MESSAGE, findClaimErrors} from '@tallyday/domain/claims/claim';
import {z} from 'zod';
import {assertNoFieldErrors} from '../../lib/errors.js';
import {idField} from '../../lib/routeSchemas.js';
import {
  joinDateCheck,
  lateSubmissionCheck,
} from '../requests/dateChecks.repository.js';
import {findEntries} from '../settings/catalog.repository.js';
import {CATALOGS} from '../settings/catalogs.js';
import {claimCheck} from './claimCheck.repository.js';
import {CLAIM_STORAGE} from './claims.repository.js';

export const claimHandler = {
  type: 'claim',
  ...CLAIM_STORAGE,
  constraintErrors: {request_category_fkey: {categoryId: CATEGORY_MESSAGE}},

  responseFields: {
    categoryId: idField.nullable(),
    categoryName: z.string().nullable(),
    amount: z.number().nullable(),
    // The part of `amount` that locked runs paid under the monthly cap.
    paidAmount: z.number().nullable(),
  },

  async prepareSubmission(transaction, {actor, today}, claim) {
    const {companyId, categoryId} = claim;
    const categories = await findEntries(
      transaction,
      companyId,
      CATALOGS.claimCategories,
    );
    assertNoFieldErrors(
      findClaimErrors(claim, {today, currency: actor, categories}),
    );
    return {categoryName: categories.find(({id}) => id === categoryId).name};
  },

  warningChecks: [claimCheck, joinDateCheck, lateSubmissionCheck],
};
