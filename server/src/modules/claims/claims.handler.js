import {
  CATEGORY_MESSAGE,
  findClaimErrors,
  listClaimWarnings,
} from '@tallyday/domain/claims/claim';
import {getMonth} from '@tallyday/domain/common/dates';
import {getTerm} from '@tallyday/domain/terms/terms';
import {z} from 'zod';
import {assertNoFieldErrors} from '../../lib/errors.js';
import {idField} from '../../lib/routeSchemas.js';
import {findEntries} from '../settings/catalog.repository.js';
import {CATALOGS} from '../settings/catalogs.js';
import {findCompany} from '../settings/company.repository.js';
import {CLAIM_STORAGE, sumMonthClaims} from './claims.repository.js';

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

  async prepareSubmission(transaction, {today}, claim) {
    const {companyId, employeeId, categoryId, date} = claim;
    const [company, categories, monthTotal] = await Promise.all([
      findCompany(transaction, companyId),
      findEntries(transaction, companyId, CATALOGS.claimCategories),
      sumMonthClaims(transaction, companyId, employeeId, getMonth(date)),
    ]);
    assertNoFieldErrors(
      findClaimErrors(claim, {today, currency: company, categories}),
    );
    return {
      categoryName: categories.find(({id}) => id === categoryId).name,
      warnings: listClaimWarnings(claim, {
        monthTotal,
        monthlyClaimCap: getTerm(company.terms, 'monthlyClaimCap', date),
        currency: company,
      }),
    };
  },
};
