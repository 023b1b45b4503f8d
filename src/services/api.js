import {
  copyWithStructuralSharing,
  createApi,
} from '@reduxjs/toolkit/query/react';

async function sendBaseQuery(config, {extra, getState, queryCacheKey}) {
  const meta = {
    requestedAt: Date.now(),
    isPersistable: !config.isPublic && !config.data && !config.params?.search,
  };
  try {
    const {data, status, headers} = await extra.httpClient.sendRequest(config);
    const snapshot = getState().snapshots.entries[queryCacheKey];
    return {
      // An unchanged response keeps the identity of the snapshot that is on screen.
      data: copyWithStructuralSharing(snapshot?.data, data),
      meta: {...meta, statusCode: status, etag: headers.etag},
    };
  } catch (error) {
    return {error: error.body ?? {message: error.message}};
  }
}

/** Each `<feature>.service.js` injects endpoints whose `query` is an axios config. */
export const api = createApi({
  baseQuery: sendBaseQuery,
  tagTypes: [
    'Attendance',
    'Notification',
    'Pay',
    'Person',
    'Request',
    'Settings',
  ],
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

/** Defines an endpoint for `useCachedList` over a `{items, nextCursor}` route. */
export function defineListEndpoint(builder, {query, ...definition}) {
  return builder.infiniteQuery({
    ...definition,
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: lastPage => lastPage.nextCursor,
    },
    query({queryArg, pageParam}) {
      const config = query(queryArg);
      return {...config, params: {...config.params, cursor: pageParam}};
    },
  });
}
