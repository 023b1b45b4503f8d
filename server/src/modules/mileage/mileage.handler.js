import {getMonth} from '@tallyday/domain/common/dates';
import {
  calculateMileageAmount,
  findTripErrors,
  normalizePlace,
} from '@tallyday/domain/mileage/trip';
import {listMileageWarnings} from '@tallyday/domain/mileage/warnings';
import {z} from 'zod';
import {assertNoFieldErrors} from '../../lib/errors.js';
import {findMonthToDateTotals, TRIP_STORAGE} from './mileage.repository.js';
import {findTripHistory} from './tripHistory.repository.js';

export const mileageHandler = {
  type: 'mileage',
  ...TRIP_STORAGE,

  responseFields: {
    fromPlace: z.string().nullable(),
    toPlace: z.string().nullable(),
    km: z.number().nullable(),
    isRoundTrip: z.boolean().nullable(),
    odometerStart: z.number().nullable(),
    odometerEnd: z.number().nullable(),
    rate: z.number().nullable(),
    amount: z.number().nullable(),
    purpose: z.string().nullable(),
  },

  presentFields: trip => ({purpose: trip.reason}),

  mapToStoredFields: ({purpose, ...trip}) => ({...trip, reason: purpose}),

  async prepareSubmission(transaction, {today}, trip) {
    const placeKeys = {
      fromKey: normalizePlace(trip.fromPlace),
      toKey: normalizePlace(trip.toPlace),
    };
    const history = await findTripHistory(transaction, trip, placeKeys);
    const {rate, currencyDigits} = history;
    assertNoFieldErrors(findTripErrors(trip, {today, rate}));
    return {
      ...placeKeys,
      rate,
      amount: calculateMileageAmount(trip.km, rate, currencyDigits),
      warnings: listMileageWarnings(trip, history),
    };
  },

  detailFields: {
    monthSoFar: z
      .object({month: z.string(), tripCount: z.int(), km: z.number()})
      .nullable(),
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
