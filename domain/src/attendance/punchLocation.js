import {calculateDistance, findNearestSite} from '../common/geo.js';

/**
 * Returns the location fields of a punch's record. Outside every site's radius, it
 * `isApproximate` if its error circle reaches one, and else `outsideSite`.
 * `siteDistanceM` is measured to the centre of its site, or of the nearest.
 */
export function locatePunch(sites, {lat, lng, accuracyM, isMocked}) {
  if (lat == null) {
    return {noLocation: true};
  }
  const position = {lat, lng};
  const {nearest, containing} = findNearestSite(sites, position);
  const nearestSite = containing ? undefined : nearest?.site;
  const isInReach = site =>
    calculateDistance(site, position) - (accuracyM ?? 0) <= site.radiusM;
  const isApproximate = !containing && sites.some(isInReach);
  return {
    lat,
    lng,
    accuracyM,
    isMocked,
    siteId: containing?.site.id,
    siteName: containing?.site.name,
    nearestSiteId: nearestSite?.id,
    nearestSiteName: nearestSite?.name,
    siteDistanceM: nearest && Math.round((containing ?? nearest).distanceM),
    isApproximate,
    outsideSite: nearestSite !== undefined && !isApproximate,
  };
}
