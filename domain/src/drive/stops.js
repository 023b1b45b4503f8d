import {findNearestSite} from '../common/geo.js';

export const STOP_RADIUS_M = 150;

/**
 * Returns the name of the nearest place within `STOP_RADIUS_M` of `point`, or
 * null. `placeLists` are lists of `{name, lat, lng}`; an earlier list wins.
 */
export function findStopName(point, placeLists) {
  const match = placeLists
    .map(places => findNearestSite(places, point).nearest)
    .find(nearest => nearest && nearest.distanceM <= STOP_RADIUS_M);
  return match?.site.name ?? null;
}
