import {useNavigation} from '@react-navigation/native';
import {getRequestRoute} from '../../utils/requests/requestRoutes';
import {useQueuedRequests} from '../requests/useQueuedRequests';

/**
 * Returns the `pendingCorrections` of the response of `query` and, if `isOwn`, those
 * in the outbox, each with its `statusText` and `openRequest`.
 */
export function usePendingCorrections(query, {isOwn}) {
  const navigation = useNavigation();
  const storedRequests = query.data?.pendingCorrections;
  const queuedRequests = useQueuedRequests(
    'punch_correction',
    query,
    storedRequests,
  );
  return [...(storedRequests ?? []), ...(isOwn ? queuedRequests : [])].map(
    request => ({
      ...request,
      statusText: request.outboxEntry
        ? 'Waiting to send'
        : 'Waiting for approval',
      openRequest: () =>
        navigation.navigate(
          ...getRequestRoute({type: 'punch_correction', ...request}),
        ),
    }),
  );
}
