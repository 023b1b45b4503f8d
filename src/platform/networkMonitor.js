import NetInfo from '@react-native-community/netinfo';

/** Creates a monitor for which online means that the API at `apiUrl` responds. */
export function createNetworkMonitor(apiUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.status === 200,
    useNativeReachability: false,
  });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(({isInternetReachable}) => {
        // The value is null while the first reachability request is in flight.
        if (isInternetReachable != null) {
          listener(isInternetReachable);
        }
      }),
  };
}
