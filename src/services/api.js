import {createApi} from '@reduxjs/toolkit/query/react';

async function sendBaseQuery(config, {extra}) {
  const meta = {
    requestedAt: Date.now(),
    isPersistable: !config.isPublic && !config.data && !config.params?.search,
  };
  try {
    const {data, status, headers} = await extra.httpClient.sendRequest(config);
    return {data, meta: {...meta, statusCode: status, etag: headers.etag}};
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
