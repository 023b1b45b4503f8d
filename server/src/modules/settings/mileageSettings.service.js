import {setFlatRate} from '@tallyday/domain/mileage/rates';
import {getFirstVehicleTypeId} from '@tallyday/domain/mileage/vehicleType';
import {ValidationError} from '../../lib/errors.js';
import {editEntryTerms} from './catalog.service.js';
import {CATALOGS} from './catalogs.js';
import {hasTrips} from './company.repository.js';

/** The setting `mileageRate` is the flat rate of the first vehicle type. */
export async function saveMileageRate(transaction, context, input) {
  await editEntryTerms(
    transaction,
    context,
    CATALOGS.vehicleTypes,
    getFirstVehicleTypeId(context.actor.companyId),
    terms => {
      const termEdit = setFlatRate(terms, input, context.today);
      if (!termEdit) {
        throw new ValidationError({
          mileageRate:
            'The current rate has tiers. Change it under its vehicle type.',
        });
      }
      return termEdit;
    },
  );
}

export async function checkDistanceUnitChange(transaction, companyId) {
  if (await hasTrips(transaction, companyId)) {
    throw new ValidationError({
      distanceUnit: 'The unit is fixed once a trip exists, even as a draft.',
    });
  }
}
