import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

// The `navigate` arguments of Home's most used buttons, in preloading order.
const PRELOADED_ROUTES = [
  ['Punch'],
  ['Approvals'],
  ['RequestForm', {type: 'mileage'}],
  ['AttendanceHistory'],
];

function findRouteToPreload({routeNames, preloadedRoutes}) {
  return PRELOADED_ROUTES.find(
    ([name]) =>
      routeNames.includes(name) &&
      !preloadedRoutes.some(route => route.name === name),
  );
}

/** While the calling screen is focused, preloads one of `PRELOADED_ROUTES` per idle period. */
export function useScreenPreloading() {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      let idleCallbackId = requestIdleCallback(preloadNextRoute);

      function preloadNextRoute() {
        const route = findRouteToPreload(navigation.getState());
        if (route) {
          navigation.preload(...route);
          idleCallbackId = requestIdleCallback(preloadNextRoute);
        }
      }

      return () => cancelIdleCallback(idleCallbackId);
    }, [navigation]),
  );
}
