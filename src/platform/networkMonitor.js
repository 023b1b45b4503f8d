import NetInfo from '@react-native-community/netinfo';

/** Creates a monitor for which online means that the API at `apiUrl` responds. */
export function createNetworkMonitor(apiUrl) {
  const listeners = new Set();
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // Android's events report an unvalidated network as unreachable, and NetInfo
    // overrides that only if the result of this test changes.
    async reachabilityTest({status}) {
      const isOnline = status === 200;
      listeners.forEach(listener => listener(isOnline));
      return isOnline;
    },
    useNativeReachability: false,
  });
  return {
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribe = NetInfo.addEventListener(({isInternetReachable}) => {
        // The value is null while the first reachability request is in flight.
        if (isInternetReachable != null) {
          listener(isInternetReachable);
        }
      });
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
  };
}
