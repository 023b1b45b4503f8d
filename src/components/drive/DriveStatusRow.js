import {formatCount} from '@tallyday/domain/common/format';
import {useDriveContext} from '../../hooks/drive/useDriveContext';
import {FAILURE_TEXTS} from '../../utils/drive/driveText';
import {
  getVisibleRoute,
  isRecording,
  sumRouteDistance,
} from '../../utils/drive/driveTrips';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';

function describeStatus(drive, failure) {
  if (!isRecording(drive)) {
    return {
      icon: 'flag',
      iconTone: 'warning',
      title: 'Drive not submitted yet',
    };
  }
  return failure
    ? {
        icon: 'alert-triangle',
        iconTone: 'warning',
        title: 'Check your recording',
        subtitle: FAILURE_TEXTS[failure].title,
      }
    : {icon: 'navigation', iconTone: 'success', title: 'Recording your drive'};
}

/** Summarizes the result of `useDrive`. */
export function DriveStatusRow({drive, trips, failure, onPress}) {
  const context = useDriveContext(drive);
  const route = getVisibleRoute(drive, trips);
  const distanceText = context.formatDistance(sumRouteDistance(route, context));
  return (
    <ListSection>
      <ListRow
        subtitle={`${distanceText} · ${formatCount(route.legs.length, 'stop')}`}
        {...describeStatus(drive, failure)}
        onPress={onPress}
      />
    </ListSection>
  );
}
