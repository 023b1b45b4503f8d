import {formatMoney} from '@tallyday/domain/common/format';
import {
  calculateMileageAmount,
  createMileageSchema,
  formatRoute,
  mileageDraftSchema,
  mileageFieldsSchema,
  normalizePlace,
} from '@tallyday/domain/mileage/trip';
import {listMileageWarnings} from '@tallyday/domain/mileage/warnings';
import {parseInput} from '../../lib/errors.js';
import {findTripFacts} from './tripFacts.repository.js';

function mapToStoredFields({purpose, ...trip}) {
  return {reason: purpose, ...trip};
}

export const mileageHandler = {
  label: 'Trip',

  describeRequest: (trip, currency) =>
    `${formatRoute(trip)}, ${formatMoney(trip.amount, currency)}`,

  presentFields: trip => ({
    fromPlace: trip.fromPlace,
    toPlace: trip.toPlace,
    km: trip.km,
    isRoundTrip: trip.isRoundTrip,
    odometerStart: trip.odometerStart,
    odometerEnd: trip.odometerEnd,
    rate: trip.rate,
    amount: trip.amount,
    purpose: trip.reason,
  }),

  prepareDraft: (context, input) =>
    mapToStoredFields(parseInput(mileageDraftSchema, input)),

  async prepareSubmission(transaction, {actor, today}, input) {
    const fields = parseInput(mileageFieldsSchema, input);
    const trip = {
      fromKey: normalizePlace(fields.fromPlace),
      toKey: normalizePlace(fields.toPlace),
      ...mapToStoredFields(fields),
    };
    const facts = await findTripFacts(
      transaction,
      actor.companyId,
      actor.id,
      trip,
    );
    const {rate, currencyDigits} = facts;
    parseInput(createMileageSchema({today, rate}), fields);
    return {
      rate,
      amount: calculateMileageAmount(trip.km, rate, currencyDigits),
      warnings: listMileageWarnings(trip, facts),
      ...trip,
    };
  },
};
