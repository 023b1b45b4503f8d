// In these snapshots, every trip is a plain one in kilometres, at one flat rate.
import {mapValues} from '@tallyday/domain/common/collections';
import {expandPlainTrip} from '@tallyday/domain/mileage/pricing';
import {createFlatTable} from '@tallyday/domain/mileage/rates';
import {
  FIRST_VEHICLE_TYPE,
  getFirstVehicleTypeId,
} from '@tallyday/domain/mileage/vehicleType';
import {EARLIEST_DATE} from '@tallyday/domain/terms/history';
import {createTerms} from '@tallyday/domain/terms/terms';
import {EMPTY_SUGGESTIONS} from '../../utils/mileage/tripSuggestions';
import {createListMigration} from './createListMigration';

const addDistance = totals => totals && {...totals, distance: totals.km};

function migrateProfile(profile) {
  const {company, settings} = profile;
  const tiers = createFlatTable(settings.mileageRate);
  return {
    ...profile,
    company: {...company, distanceUnit: 'km'},
    settings: {...settings, distanceUnit: 'km'},
    vehicleTypes: [
      {
        ...FIRST_VEHICLE_TYPE,
        id: getFirstVehicleTypeId(company.id),
        tiers,
        terms: createTerms({tiers}),
      },
    ],
  };
}

function migrateRequest(request) {
  return request.type === 'mileage'
    ? {
        ...expandPlainTrip(request),
        vehicleTypeId: getFirstVehicleTypeId(request.companyId),
        monthSoFar: addDistance(request.monthSoFar),
      }
    : request;
}

function migrateSuggestions({places, lastOdometer}, {profile}) {
  const vehicleTypeId = getFirstVehicleTypeId(profile.company.id);
  return {
    ...EMPTY_SUGGESTIONS,
    places,
    odometers:
      lastOdometer === null
        ? []
        : [{vehicleTypeId, date: EARLIEST_DATE, reading: lastOdometer}],
  };
}

export const TRIP_DETAILS = {
  getProfile: migrateProfile,
  getRequest: migrateRequest,
  listApprovals: createListMigration(migrateRequest),
  listRequests: createListMigration(migrateRequest),
  getMileageSuggestions: migrateSuggestions,
  listMileageRoutes: data => ({
    ...data,
    items: data.items.map(expandPlainTrip),
  }),
  getMileageSummary: ({month, ...totalsByStatus}) => ({
    month,
    ...mapValues(totalsByStatus, addDistance),
  }),
};
