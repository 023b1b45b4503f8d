import {useNavigation} from '@react-navigation/native';
import {getRequestRoute} from '../../utils/requests/requestRoutes';
import {useQueuedRequests} from '../requests/useQueuedRequests';

/**
 * Returns the `pendingCorrections` of the response of `query` and, if `isOwn`, those
 * in the outbox, each as `{date, statusText, openRequest}`.
 */
export function usePendingCorrections(query, {isOwn}) {
  const navigation = useNavigation();
  const queuedRequests = useQueuedRequests('punch_correction', query);
  return [
    ...(query.data?.pendingCorrections ?? []),
    ...(isOwn ? queuedRequests : []),
  ].map(request => ({
    date: request.date,
    statusText: request.outboxEntry
      ? 'Waiting to send'
      : 'Waiting for approval',
    openRequest: () =>
      navigation.navigate(
        ...getRequestRoute({type: 'punch_correction', ...request}),
      ),
  }));
}
