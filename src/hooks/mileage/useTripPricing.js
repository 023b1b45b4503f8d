import {getClaimedDistance, priceTrip} from '@tallyday/domain/mileage/pricing';
import {getRateTable} from '@tallyday/domain/mileage/rates';
import {useCompanyClock} from '../profile/useCompanyClock';
import {useProfile} from '../profile/useProfile';
import {useTripSuggestions} from './useTripSuggestions';

/** Prices the caller's next trip as the server will. `date` and `vehicleTypeId` are optional in a trip. */
export function useTripPricing() {
  const {currencyDigits, distanceUnit} = useProfile().company;
  const {today} = useCompanyClock();
  const suggestions = useTripSuggestions();

  function getTiers({vehicleTypeId, date = today}) {
    return getRateTable(suggestions.getVehicleType(vehicleTypeId).terms, date);
  }

  return {
    suggestions,
    getTiers,
    /** Returns `trip` with its price, or null without a rate or a distance to claim. */
    priceTrip(trip) {
      const tiers = getTiers(trip);
      if (!tiers || !trip.distance || getClaimedDistance(trip) <= 0) {
        return null;
      }
      const priorDistance = suggestions.getPeriodDistance(
        suggestions.getVehicleType(trip.vehicleTypeId),
        trip.date ?? today,
      );
      return {
        ...trip,
        distanceUnit,
        ...priceTrip(trip, {tiers, priorDistance, currencyDigits}),
      };
    },
  };
}
