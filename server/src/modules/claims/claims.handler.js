import {
  createClaimDraftSchema,
  createClaimSchema,
  listClaimWarnings,
} from '@tallyday/domain/claims/claim';
import {getMonth} from '@tallyday/domain/common/dates';
import {formatDate, formatMoney} from '@tallyday/domain/common/format';
import {getUploadId, getUploadUrl} from '@tallyday/domain/uploads/upload';
import {parseInput} from '../../lib/errors.js';
import {findEntries} from '../settings/catalog.repository.js';
import {CATALOGS} from '../settings/catalogs.js';
import {findCompany} from '../settings/company.repository.js';
import {replaceAttachments, sumMonthClaims} from './claims.repository.js';

function mapToStoredFields({attachments, ...claim}) {
  return {...claim, uploadIds: attachments.map(getUploadId)};
}

export const claimHandler = {
  label: 'Claim',

  describeRequest: ({categoryName, date, amount}, currency) =>
    `${categoryName} on ${formatDate(date, 'd MMM')}, ${formatMoney(amount, currency)}`,

  presentFields: claim => ({
    categoryId: claim.categoryId,
    categoryName: claim.categoryName,
    amount: claim.amount,
    attachments: claim.uploadIds?.map(getUploadUrl) ?? [],
  }),

  prepareDraft: ({actor}, input) =>
    mapToStoredFields(parseInput(createClaimDraftSchema(actor), input)),

  async prepareSubmission(transaction, {actor, today}, input) {
    const {companyId, id} = actor;
    const company = await findCompany(transaction, companyId);
    const categories = await findEntries(
      transaction,
      companyId,
      CATALOGS.claimCategories,
    );
    const claim = parseInput(
      createClaimSchema({today, currency: company, categories}),
      input,
    );
    const month = getMonth(claim.date);
    return {
      ...mapToStoredFields(claim),
      categoryName: categories.find(item => item.id === claim.categoryId).name,
      warnings: listClaimWarnings(claim, {
        monthTotal: await sumMonthClaims(transaction, companyId, id, month),
        monthlyClaimCap: company.monthlyClaimCap,
        currency: company,
      }),
    };
  },

  saveDetails: replaceAttachments,
};
