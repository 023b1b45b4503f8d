import {createStore} from './createStore';

const servicesByPlatform = new WeakMap();

/**
 * Returns the store, HTTP client and outbox of `platform`, which an entry point
 * creates once per JavaScript runtime. Android remounts the app when it recreates
 * the activity, and a second outbox would race the first over the same storage.
 */
export function getServices(platform, apiUrl) {
  if (!servicesByPlatform.has(platform)) {
    servicesByPlatform.set(platform, {
      platform,
      ...createStore({platform, apiUrl}),
    });
  }
  return servicesByPlatform.get(platform);
}
