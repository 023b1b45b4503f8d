import {mergeObjects} from '@tallyday/domain/common/collections';
import {getMonth} from '@tallyday/domain/common/dates';
import {VEHICLE_TYPE_MESSAGE} from '@tallyday/domain/mileage/vehicleType';
import {z} from 'zod';
import {getRequestRoles} from '../access/policy.js';
import {absenceCheck} from '../attendance/requestEvidence.repository.js';
import {
  DAY_PUNCH_FIELDS,
  loadDayPunches,
} from '../attendance/requestEvidence.service.js';
import {
  joinDateCheck,
  lateSubmissionCheck,
} from '../requests/dateChecks.repository.js';
import {findMonthToDateTotals, TRIP_STORAGE} from './mileage.repository.js';
import {distanceTotalsSchema, tripFields} from './mileage.schemas.js';
import {applyTripTransition, prepareTrip} from './trip.service.js';
import {tripHistoryCheck} from './tripHistory.repository.js';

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

  mapToStoredFields: ({purpose, legs = [], ...trip}) =>
    mergeObjects(trip, {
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
  warningChecks: [
    tripHistoryCheck,
    absenceCheck,
    joinDateCheck,
    lateSubmissionCheck,
  ],

  detailFields: {
    ...DAY_PUNCH_FIELDS,
    monthSoFar: distanceTotalsSchema.extend({month: z.string()}).nullable(),
  },

  async loadDetail(context, request, {canViewOwner}) {
    const {companyId, employeeId, type, date} = request;
    if (type !== 'mileage' || !date) {
      return {monthSoFar: null};
    }
    return {
      ...(await loadDayPunches(context, request)),
      monthSoFar: canViewOwner
        ? await findMonthToDateTotals(
            context.database,
            companyId,
            employeeId,
            getMonth(date),
          )
        : null,
    };
  },
};
