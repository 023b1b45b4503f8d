const MEAN_EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

function getHaversine(degrees) {
  return Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
}

/** Returns the great-circle distance in metres between two `{lat, lng}` points. */
export function calculateDistance(origin, destination) {
  const haversine =
    getHaversine(destination.lat - origin.lat) +
    Math.cos(origin.lat * RADIANS_PER_DEGREE) *
      Math.cos(destination.lat * RADIANS_PER_DEGREE) *
      getHaversine(destination.lng - origin.lng);
  return 2 * MEAN_EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/**
 * Returns `{nearest, containing}`, each `{site, distanceM}` or null: the nearest
 * of `sites` to `point`, and the nearest whose `radiusM` contains it.
 */
export function findNearestSite(sites, point) {
  const candidates = sites
    .map(site => ({site, distanceM: calculateDistance(site, point)}))
    .sort((left, right) => left.distanceM - right.distanceM);
  return {
    nearest: candidates[0] ?? null,
    containing:
      candidates.find(({site, distanceM}) => distanceM <= site.radiusM) ?? null,
  };
}
