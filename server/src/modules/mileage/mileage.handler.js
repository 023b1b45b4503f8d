import {getMonth} from '@tallyday/domain/common/dates';
import {VEHICLE_TYPE_MESSAGE} from '@tallyday/domain/mileage/vehicleType';
import {z} from 'zod';
import {getRequestRoles} from '../access/policy.js';
import {findMonthToDateTotals, TRIP_STORAGE} from './mileage.repository.js';
import {distanceTotalsSchema, tripFields} from './mileage.schemas.js';
import {applyTripTransition, prepareTrip} from './trip.service.js';

export const mileageHandler = {
  type: 'mileage',
  ...TRIP_STORAGE,

  constraintErrors: {
    request_vehicle_type_fkey: {vehicleTypeId: VEHICLE_TYPE_MESSAGE},
  },

  responseFields: tripFields,

  presentFields(trip, zone, actor) {
    const {owner: isOwner} = getRequestRoles(actor, trip);
    return {
      purpose: trip.reason,
      rateParts: trip.rateParts ?? [],
      legs: trip.legs.map((leg, index) => {
        const endPoint = isOwner && trip.legEndPoints[index];
        return endPoint ? {...leg, endPoint} : leg;
      }),
    };
  },

  mapToStoredFields: ({purpose, legs = [], ...trip}) => ({
    ...trip,
    reason: purpose,
    legs: legs.map(leg => ({...leg, endPoint: undefined})),
    legEndPoints: legs.map(leg => leg.endPoint ?? null),
    hasStops: legs.length > 1,
  }),

  // Both state the same length, so either replaces both.
  expandDraftChanges: changes =>
    'km' in changes || 'distance' in changes
      ? {km: null, distance: null, ...changes}
      : changes,

  prepareSubmission: prepareTrip,
  applyTransition: applyTripTransition,

  detailFields: {
    monthSoFar: distanceTotalsSchema.extend({month: z.string()}).nullable(),
  },

  async loadDetail(
    {database},
    {companyId, employeeId, type, date},
    {canViewOwner},
  ) {
    const hasTotals = canViewOwner && type === 'mileage' && date;
    return {
      monthSoFar: hasTotals
        ? await findMonthToDateTotals(
            database,
            companyId,
            employeeId,
            getMonth(date),
          )
        : null,
    };
  },
};
