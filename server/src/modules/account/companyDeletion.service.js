import {normalizeEntryName} from '@tallyday/domain/settings/settings';
import {ForbiddenError, ValidationError} from '../../lib/errors.js';
import {findPerson} from '../people/people.repository.js';
import {findCompany} from '../settings/company.repository.js';
import {isLastAdministrator} from './account.service.js';
import {markCompanyDeleted} from './companyDeletion.repository.js';

// A phone keyboard types curly quotes where the stored name may have straight ones.
function normalizeCompanyName(name) {
  return normalizeEntryName(name).replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

/** Ends everyone's access and frees their addresses. companyPurge.service.js then removes the data. */
export async function deleteCompany(transaction, {actor}, companyName) {
  const [person, company] = await Promise.all([
    findPerson(transaction, actor.companyId, actor.id),
    findCompany(transaction, actor.companyId),
  ]);
  if (
    normalizeCompanyName(companyName) !== normalizeCompanyName(company.name)
  ) {
    throw new ValidationError({
      companyName: `Type the company's name: ${company.name}`,
    });
  }
  if (!(await isLastAdministrator(transaction, person))) {
    throw new ForbiddenError(
      'The company has another HR administrator. Only its last one can delete it.',
    );
  }
  await markCompanyDeleted(transaction, company.id);
}
