import {useNavigation, useRoute} from '@react-navigation/native';
import {ErrorBoundary} from 'react-error-boundary';
import {useDispatch} from 'react-redux';
import {EmptyPlaceholder} from '../components/ui/EmptyPlaceholder';
import {Stack} from '../components/ui/Stack';
import {useAction} from '../hooks/common/useAction';
import {useProfile} from '../hooks/profile/useProfile';
import {accountEndpoints} from '../services/account.service';
import {api} from '../services/api';
import {dropUnpinnedSnapshots} from '../store/snapshotsSlice';

function ScreenErrorFallback() {
  const navigation = useNavigation();
  const isSignedIn = Boolean(useProfile());
  const route = useRoute();
  const dispatch = useDispatch();

  // A screen that throws on cached data never mounts, so it cannot refetch it.
  const [resetToInitialRoute, isResetting] = useAction(async () => {
    dispatch(api.util.resetApiState());
    dispatch(dropUnpinnedSnapshots());
    if (route.name === 'Home') {
      await dispatch(
        accountEndpoints.getHome.initiate(undefined, {subscribe: false}),
      );
    }
    const [name] = navigation.getState().routeNames;
    navigation.reset({routes: [{name}]});
  });

  return (
    <Stack role="alert" flex={1} justify="center">
      <EmptyPlaceholder
        icon="alert-triangle"
        title="Could not show this screen"
        message="What you have saved is safe. If this happens again, update Tallyday."
        action={{
          label: isSignedIn ? 'Back to Home' : 'Back to sign-in',
          isBusy: isResetting,
          onPress: resetToInitialRoute,
        }}
      />
    </Stack>
  );
}

/** Confines a render error to one screen, so that the others keep their state. */
export function ScreenErrorBoundary({children}) {
  return (
    <ErrorBoundary FallbackComponent={ScreenErrorFallback}>
      {children}
    </ErrorBoundary>
  );
}
