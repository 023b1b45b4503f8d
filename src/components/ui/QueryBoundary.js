import {useSelector} from 'react-redux';
import {selectIsOnline} from '../../store/networkSlice';
import {isAccessError} from '../../store/snapshotsSlice';
import {EmptyPlaceholder} from './EmptyPlaceholder';
import {Spinner} from './Spinner';
import {Stack} from './Stack';
import {StaleDataBanner} from './StaleDataBanner';

function describeFailure(error, isOnline) {
  if (isAccessError(error)) {
    return {icon: 'eye-off', title: 'Not available', message: error.message};
  }
  return isOnline
    ? {icon: 'cloud-off', title: 'Could not load this', message: error.message}
    : {
        icon: 'wifi-off',
        title: 'You are offline',
        message: 'This loads when you reconnect.',
      };
}

/**
 * Renders `children(data)` once `query` has data, under a "Last updated" banner
 * if it may be outdated. Until then it shows a spinner, or the error with Retry.
 * A screen's second boundary sets `hasBanner` to false.
 */
export function QueryBoundary({query, hasBanner = true, children}) {
  const isOnline = useSelector(selectIsOnline);
  const {data, error, isRetrying, refetch} = query;
  if (data !== undefined) {
    return (
      <>
        {hasBanner && (Boolean(error) || !isOnline) && (
          <StaleDataBanner query={query} isOnline={isOnline} />
        )}
        {children(data)}
      </>
    );
  }
  return error ? (
    <EmptyPlaceholder
      {...describeFailure(error, isOnline)}
      action={{
        label: 'Retry',
        icon: 'refresh-cw',
        isBusy: isRetrying,
        onPress: refetch,
      }}
    />
  ) : (
    <Stack padding="xxl">
      <Spinner />
    </Stack>
  );
}
