import {sumDecimals} from '@tallyday/domain/common/decimal';
import {roundDistance} from '@tallyday/domain/mileage/distance';
import {listRouteLegs} from '@tallyday/domain/mileage/legs';
import {sumPeriodDistance} from '@tallyday/domain/mileage/pricing';
import {listPlaces, normalizePlace} from '@tallyday/domain/mileage/route';
import {
  getFirstVehicleTypeId,
  getTierPeriod,
} from '@tallyday/domain/mileage/vehicleType';
import {formatDecimalInput} from '../forms/formValues';

const MAX_SUGGESTION_COUNT = 6;

/** `GET /mileage/suggestions` for someone without trips. */
export const EMPTY_SUGGESTIONS = {
  places: [],
  knownDistances: [],
  stops: [],
  odometers: [],
  periodTotals: [],
  lastPurpose: null,
  lastVehicleTypeId: null,
};

const getPairKey = placeKeys => [...placeKeys].sort().join('\n');

const getLegKey = ({fromPlace, toPlace}) =>
  getPairKey([fromPlace, toPlace].map(normalizePlace));

function indexDistances(knownDistances, trips) {
  const distancesByPair = new Map(
    knownDistances.map(known => [getPairKey(known.placeKeys), known]),
  );
  for (const leg of trips.flatMap(listRouteLegs)) {
    if (!distancesByPair.get(getLegKey(leg))?.isApproved) {
      distancesByPair.set(getLegKey(leg), {
        distance: roundDistance(leg.distance),
        isApproved: false,
      });
    }
  }
  return distancesByPair;
}

function findLastReading(odometers, vehicleTypeId) {
  return odometers
    .filter(
      item => item.vehicleTypeId === vehicleTypeId && item.reading != null,
    )
    .sort(
      (left, right) =>
        left.date.localeCompare(right.date) || left.reading - right.reading,
    )
    .at(-1)?.reading;
}

function listStops(trip) {
  return trip.legs
    .filter(leg => leg.endPoint)
    .map(leg => ({name: leg.toPlace, ...leg.endPoint}));
}

/** Joins the server's `suggestions` with `queuedTrips`, the trips and drafts that it may lack, oldest first. */
export function mergeSuggestions(suggestions, queuedTrips, context) {
  const {company, vehicleTypes, sites, today} = context;
  const trips = queuedTrips.filter(trip => trip.status !== 'draft');
  const distancesByPair = indexDistances(suggestions.knownDistances, trips);
  const odometers = [
    ...suggestions.odometers,
    ...queuedTrips.map(({vehicleTypeId, date, odometerEnd}) => ({
      vehicleTypeId,
      date: date ?? today,
      reading: odometerEnd,
    })),
  ];
  const findType = typeId => vehicleTypes.find(({id}) => id === typeId);
  return {
    places: [
      ...suggestions.places,
      ...trips.flatMap(listPlaces),
      ...sites.map(site => site.name),
    ],
    stops: [...trips.flatMap(listStops).reverse(), ...suggestions.stops],
    lastPurpose: trips.at(-1)?.purpose ?? suggestions.lastPurpose,

    /** Without an id, or for a deleted type, returns the last one used. */
    getVehicleType: vehicleTypeId =>
      findType(vehicleTypeId) ??
      findType(trips.at(-1)?.vehicleTypeId ?? suggestions.lastVehicleTypeId) ??
      findType(getFirstVehicleTypeId(company.id)),

    /** Returns `{distance, isApproved}` between the two places of `leg`, or undefined. */
    findDistance: leg => distancesByPair.get(getLegKey(leg)),

    findLastReading: vehicleTypeId => findLastReading(odometers, vehicleTypeId),

    /** Returns the distance that already counts towards the tiers in the period of `date`. */
    getPeriodDistance(vehicleType, date) {
      const period = getTierPeriod(vehicleType, date);
      const hasType = ({vehicleTypeId}) => vehicleTypeId === vehicleType.id;
      const total = suggestions.periodTotals.find(
        item => hasType(item) && item.startDate === period.startDate,
      );
      return sumDecimals([
        total?.distance ?? 0,
        sumPeriodDistance(trips.filter(hasType), period),
      ]);
    },
  };
}

/** Fills in the form `values` that the driver left open: the vehicle type, and each `known` distance. */
export function applySuggestions(values, suggestions) {
  const places = listPlaces(values);
  return {
    ...values,
    vehicleTypeId: suggestions.getVehicleType(values.vehicleTypeId).id,
    legs: values.legs.map((leg, index) => {
      const known =
        leg.distance === null &&
        suggestions.findDistance({...leg, fromPlace: places[index]});
      return known
        ? {...leg, known, distance: formatDecimalInput(known.distance)}
        : leg;
    }),
  };
}

/** Returns the distinct `places` that contain `text` without being it. */
export function filterPlaces(places, text) {
  const typedKey = normalizePlace(text);
  const keys = places.map(normalizePlace);
  return places
    .filter(
      (_, index) =>
        keys[index] !== typedKey &&
        keys[index].includes(typedKey) &&
        keys.indexOf(keys[index]) === index,
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}
