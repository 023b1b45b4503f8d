// What tells a supervisor whether to trust a punch, or a correction request.
import {
  formatDateTime,
  formatDecimal,
  formatDuration,
} from '@tallyday/domain/common/format';
import {joinDetails} from '../common/text';

const METRES_PER_KILOMETRE = 1000;

export const FLAG_BADGES = {
  isMocked: {label: 'Mocked location', tone: 'danger'},
  clockOffsetMinutes: {label: 'Wrong phone clock', tone: 'danger'},
  noLocation: {label: 'No location', tone: 'warning'},
  outsideSite: {label: 'Outside site', tone: 'warning'},
  isApproximate: {label: 'Approximate location', tone: 'neutral'},
  isDelayed: {label: 'Sent later', tone: 'neutral'},
  isWaiting: {label: 'Waiting to send', tone: 'neutral'},
};

// A clock that is behind makes a punch look delayed.
function hasFlag(punch, flag) {
  return punch[flag] && !(flag === 'isDelayed' && punch.clockOffsetMinutes);
}

/** Returns one badge for each flag that any of `punches` has. */
export function listFlagBadges(punches) {
  return Object.keys(FLAG_BADGES)
    .filter(flag => punches.some(punch => hasFlag(punch, flag)))
    .map(flag => FLAG_BADGES[flag]);
}

/** "35 m", "1.2 km". */
export function formatSiteDistance(distanceM) {
  const metres = Math.round(distanceM);
  return metres < METRES_PER_KILOMETRE
    ? `${metres} m`
    : `${formatDecimal((metres / METRES_PER_KILOMETRE).toFixed(1))} km`;
}

/** "1.5 km from Head office · accurate to 2 km", for a position outside every site. */
export function describeDistance({nearestSiteName, siteDistanceM, accuracyM}) {
  return (
    nearestSiteName &&
    joinDetails(
      `${formatSiteDistance(siteDistanceM)} from ${nearestSiteName}`,
      accuracyM && `accurate to ${formatSiteDistance(accuracyM)}`,
    )
  );
}

export function describeClockOffset(minutes) {
  return (
    minutes &&
    `The phone's clock was ${formatDuration(Math.abs(minutes))} ${minutes > 0 ? 'ahead' : 'behind'}`
  );
}

/** Returns the details behind the badges of `punch`. */
export function listEvidence(punch, today) {
  return [
    describeDistance(punch),
    (punch.isDelayed || punch.clockOffsetMinutes) &&
      `Punch received ${formatDateTime(punch.serverTime, today)}`,
    describeClockOffset(punch.clockOffsetMinutes),
  ].filter(Boolean);
}
