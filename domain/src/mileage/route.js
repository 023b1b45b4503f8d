import {formatCount} from '../common/format.js';

/** Returns a key that is equal for places that differ in case or spacing only. */
export function normalizePlace(place) {
  // Upper case first folds ß and ς. Lower case leaves a combining dot on İ.
  return place
    .trim()
    .replace(/\s+/g, ' ')
    .toUpperCase()
    .toLowerCase()
    .replace(/i\u0307/g, 'i')
    .normalize('NFC');
}

/** Returns the places of a trip in the order driven. */
export function listPlaces({fromPlace, toPlace, legs}) {
  return legs?.length > 0
    ? [fromPlace, ...legs.map(leg => leg.toPlace)]
    : [fromPlace, toPlace];
}

/** "Head office → Port Klang", "Depot → Mall → Depot", "Depot → 7 stops → Depot". */
export function formatRoute(trip, formatPlace = place => place) {
  const places = listPlaces(trip).map(place => formatPlace(place));
  const stopCount = places.length - 2;
  return (
    stopCount > 1
      ? [places[0], formatCount(stopCount, 'stop'), places.at(-1)]
      : places
  ).join(' → ');
}
