import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useMemo} from 'react';
import {useSelector} from 'react-redux';
import {isAccessError, selectSnapshot} from '../../store/snapshotsSlice';

function useSnapshotFallback(endpoint, argument, result) {
  const {refetch, isUninitialized} = result;
  const snapshot = useSelector(state =>
    selectSnapshot(state, endpoint.name, argument),
  );
  // Undefined above the navigator, where the profile is loaded.
  const navigation = useContext(NavigationContext);

  useEffect(
    () =>
      isUninitialized
        ? undefined
        : navigation?.addListener('focus', () => refetch()),
    [navigation, refetch, isUninitialized],
  );

  return {
    data: isAccessError(result.error)
      ? undefined
      : (result.currentData ?? snapshot?.data),
    error: result.error,
    isFetching: result.isFetching,
    requestedAt: snapshot?.requestedAt ?? result.fulfilledTimeStamp,
    refetch,
  };
}

/**
 * Subscribes to a query `endpoint`. `data` is the persisted snapshot until the
 * response arrives, and the query is refetched whenever the screen gains focus.
 */
export function useCachedQuery(endpoint, argument, options) {
  return useSnapshotFallback(
    endpoint,
    argument,
    endpoint.useQuery(argument, options),
  );
}

/** `useCachedQuery` for a list endpoint; adds `items` and `loadNextPage`. */
export function useCachedList(endpoint, argument, options) {
  const result = endpoint.useInfiniteQuery(argument, options);
  const query = useSnapshotFallback(endpoint, argument, result);
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.items) ?? [],
    [query.data],
  );
  return {
    ...query,
    items,
    hasNextPage: result.hasNextPage,
    loadNextPage: result.fetchNextPage,
  };
}
