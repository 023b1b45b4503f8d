import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useMemo} from 'react';
import {useSelector} from 'react-redux';
import {isAccessError, selectSnapshot} from '../../store/snapshotsSlice';
import {useIsPreloaded} from './useIsPreloaded';

// Only values that a screen shows are selected, so that a refetch renders nothing
// when it starts, nor when its response is unchanged.
function useSnapshotFallback(useEndpointQuery, endpoint, argument, options) {
  const selectOwnSnapshot = state =>
    selectSnapshot(state, endpoint.name, argument);
  const snapshotData = useSelector(state => selectOwnSnapshot(state)?.data);
  const isSkipped = useIsPreloaded() || options?.skip;
  const query = useEndpointQuery(argument, {
    ...options,
    skip: isSkipped,
    selectFromResult: ({currentData, error, isFetching, hasNextPage}) => ({
      data: isAccessError(error) ? undefined : (currentData ?? snapshotData),
      error,
      isRetrying: isFetching && Boolean(error),
      hasNextPage,
      canLoadNextPage: Boolean(hasNextPage) && !isFetching,
    }),
  });

  const {refetch} = query;
  // Undefined above the navigator, where the profile is loaded.
  const navigation = useContext(NavigationContext);
  useEffect(
    () =>
      isSkipped ? undefined : navigation?.addListener('focus', () => refetch()),
    [navigation, refetch, isSkipped],
  );

  return {
    ...query,
    selectRequestedAt: state =>
      selectOwnSnapshot(state)?.requestedAt ??
      endpoint.select(argument)(state).fulfilledTimeStamp,
  };
}

/**
 * Subscribes to a query `endpoint`, and returns `{data, error, isRetrying, refetch,
 * selectRequestedAt}`. `data` is the persisted snapshot until the response arrives,
 * and the query is refetched whenever the screen gains focus. A preloaded screen gets
 * only the snapshot.
 */
export function useCachedQuery(endpoint, argument, options) {
  return useSnapshotFallback(endpoint.useQuery, endpoint, argument, options);
}

/** `useCachedQuery` for a list endpoint; adds `items`, `hasNextPage`, `canLoadNextPage` and `loadNextPage`. */
export function useCachedList(endpoint, argument, options) {
  const {fetchNextPage, ...query} = useSnapshotFallback(
    endpoint.useInfiniteQuery,
    endpoint,
    argument,
    options,
  );
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.items) ?? [],
    [query.data],
  );
  return {...query, items, loadNextPage: fetchNextPage};
}
