import {applyTermChanges} from '@tallyday/domain/terms/termChanges';
import {
  findCompanyCreationTime,
  findLatestLockedMonth,
  incrementTermsVersion,
} from './terms.repository.js';

/**
 * Applies `input`, with its optional `effectiveDate`, to the `terms` of the
 * company or of one of its list entries. Returns `{terms, fieldChanges}` for the
 * caller to store under the company's lock.
 */
export async function changeCompanyTerms(transaction, context, terms, input) {
  const {actor, zone, now, today} = context;
  const [createdAt, latestLockedMonth, nextTermsVersion] = await Promise.all([
    findCompanyCreationTime(transaction, actor.companyId),
    findLatestLockedMonth(transaction, actor.companyId),
    incrementTermsVersion(transaction, actor.companyId),
  ]);
  return applyTermChanges(terms, input, {
    effectiveDate: input.effectiveDate,
    today,
    timestamp: +now,
    addedDate: zone.getDate(createdAt),
    latestLockedMonth,
    nextTermsVersion,
  });
}
