import {formatDateTime} from '@tallyday/domain/common/format';
import {useSelector} from 'react-redux';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {Banner} from './Banner';

/** Says when the cached data of `query` was loaded. */
export function StaleDataBanner({query, isOnline}) {
  const {zone, today} = useCompanyClock();
  const {selectRequestedAt, isRetrying, refetch} = query;
  const requestedAt = useSelector(selectRequestedAt);
  const timeText =
    zone.getDate(requestedAt) === today
      ? zone.getTime(requestedAt)
      : formatDateTime(zone.formatInstant(requestedAt), today);
  return (
    <Banner
      icon={isOnline ? 'cloud-off' : 'wifi-off'}
      title={isOnline ? 'Could not refresh' : 'You are offline'}
      message={`Last updated ${timeText}`}
      action={
        isOnline && {label: 'Retry', isDisabled: isRetrying, onPress: refetch}
      }
    />
  );
}
