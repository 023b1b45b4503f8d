import {NavigationProvider, useIsFocused} from '@react-navigation/native';
import {useDeferredValue, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {Stack} from '../components/ui/Stack';
import {IsPreloadedContext} from '../hooks/common/useIsPreloaded';
import {useCompanyClock} from '../hooks/profile/useCompanyClock';
import {useProfile} from '../hooks/profile/useProfile';

function PreloadedScreen(currentProps) {
  const [preloadedProps] = useState(currentProps);
  const isFocused = useIsFocused();
  const {company} = useProfile();
  const {today} = useCompanyClock();
  // The navigator reuses a preloaded route for any params.
  const hasPreloadedParams = shallowEqual(
    currentProps.route.params ?? {},
    preloadedProps.route.params ?? {},
  );

  // A screen derives its initial state from these, so a change remounts it until it opens.
  const initialStateKey = JSON.stringify([hasPreloadedParams, today, company]);
  const [openedKey, setOpenedKey] = useState(null);
  if (isFocused && !openedKey) {
    setOpenedKey(initialStateKey);
  }

  // Each phase renders in the background: mounting does not block Home, and
  // opening paints the mounted views before it renders them again.
  const phase = useDeferredValue(openedKey ? 'open' : 'preloaded', 'empty');
  if (phase === 'empty' && !openedKey) {
    return null;
  }
  const isPreloaded = phase === 'preloaded' && hasPreloadedParams;
  const {navigation, route, children} = isPreloaded
    ? preloadedProps
    : currentProps;

  // A preloaded screen's `navigation` throws on any action, so it takes no input.
  return (
    <Stack
      key={openedKey ?? initialStateKey}
      flex={1}
      testID={isPreloaded ? 'preloaded-screen' : undefined}
      aria-hidden={isPreloaded}
      style={isPreloaded && {pointerEvents: 'none'}}>
      <NavigationProvider navigation={navigation} route={route}>
        <IsPreloadedContext value={isPreloaded}>{children}</IsPreloadedContext>
      </NavigationProvider>
    </Stack>
  );
}

/**
 * Wraps a screen, given the `navigation`, `route` and `children` of `screenLayout`.
 * A screen that mounts without the focus is a preloaded one.
 */
export function PreloadBoundary(props) {
  const [wasPreloaded] = useState(!useIsFocused());
  return wasPreloaded ? <PreloadedScreen {...props} /> : props.children;
}
