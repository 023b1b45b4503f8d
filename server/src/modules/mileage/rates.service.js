import {setRateTable} from '@tallyday/domain/mileage/rates';
import {editEntryTerms} from '../settings/catalog.service.js';
import {CATALOGS} from '../settings/catalogs.js';

/** Returns the vehicle type. Sending the same table again changes nothing. */
export function addRateTable(transaction, context, vehicleTypeId, body) {
  const effectiveDate = body.effectiveDate ?? context.today;
  return editEntryTerms(
    transaction,
    context,
    CATALOGS.vehicleTypes,
    vehicleTypeId,
    terms => setRateTable(terms, {effectiveDate, tiers: body.tiers}),
  );
}
