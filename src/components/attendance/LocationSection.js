import {locatePunch} from '@tallyday/domain/attendance/punchLocation';
import {useImperativeHandle} from 'react';
import {useDeviceLocation} from '../../hooks/attendance/useDeviceLocation';
import {useProfile} from '../../hooks/profile/useProfile';
import {
  FLAG_BADGES,
  formatSiteDistance,
} from '../../utils/attendance/punchEvidence';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {Spinner} from '../ui/Spinner';

const ROWS_WITHOUT_LOCATION = {
  locating: {
    title: 'Finding your location',
    subtitle: 'A punch now is saved without it.',
    trailing: <Spinner />,
  },
  timeout: {
    iconTone: 'warning',
    title: 'Your location is taking a while',
    subtitle:
      'If your phone asks for permission, allow it. You can also punch now without a location.',
  },
  denied: {
    iconTone: 'warning',
    title: 'Location access is off',
    subtitle:
      "You can still punch, without a location. To include it, allow it for Tallyday in your phone's settings.",
    canRetry: true,
  },
  disabled: {
    iconTone: 'warning',
    title: 'Location is turned off',
    subtitle:
      "You can still punch, without a location. To include it, turn it on in your phone's settings.",
    canRetry: true,
  },
};

function describeNearestSite(sites, location) {
  if (sites.length === 0) {
    return {
      title: 'No work sites yet',
      subtitle: 'Punches save without a site.',
    };
  }
  const {siteName, nearestSiteName, siteDistanceM, isApproximate} = locatePunch(
    sites,
    location,
  );
  const row = {
    title: siteName ?? nearestSiteName,
    subtitle: `${formatSiteDistance(siteDistanceM)} away`,
  };
  if (isApproximate) {
    return {
      ...row,
      badges: [FLAG_BADGES.isApproximate],
      footnote: `Your position is only accurate to ${formatSiteDistance(location.accuracyM)}. You can still punch.`,
    };
  }
  const status = siteName
    ? {label: 'Inside site', tone: 'success'}
    : FLAG_BADGES.outsideSite;
  return {
    ...row,
    iconTone: status.tone,
    status,
    footnote: siteName ? null : 'You can still punch. It gets this label.',
  };
}

/**
 * Tracks the location itself, so that a new reading does not render the form
 * around it. `ref` gets the `getCoordinates` of `useDeviceLocation`.
 */
export function LocationSection({ref}) {
  const {location, getCoordinates, retryLocation} = useDeviceLocation();
  useImperativeHandle(ref, () => ({getCoordinates}));
  const {sites} = useProfile();
  const {canRetry, footnote, ...rowProps} =
    ROWS_WITHOUT_LOCATION[location.status] ??
    describeNearestSite(sites, location);
  return (
    <ListSection
      title="Location"
      action={canRetry && {label: 'Try again', onPress: retryLocation}}
      footnote={footnote}>
      <ListRow icon="map-pin" {...rowProps} />
    </ListSection>
  );
}
