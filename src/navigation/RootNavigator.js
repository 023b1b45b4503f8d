import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSelector} from 'react-redux';
import {useTheme} from 'styled-components/native';
import {useCachedQuery} from '../hooks/common/useCachedQuery';
import {ProfileContext} from '../hooks/profile/useProfile';
import {LaunchScreen} from '../screens/auth/LaunchScreen';
import {accountEndpoints} from '../services/account.service';
import {selectAuth} from '../store/authSlice';
import {PreloadBoundary} from './PreloadBoundary';
import {getRoutes} from './routes';
import {ScreenErrorBoundary} from './ScreenErrorBoundary';

const RootStack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  // On iOS 26 the back gesture would otherwise compete with a swipe to approve.
  fullScreenGestureEnabled: false,
};

function renderScreenLayout({navigation, route, children}) {
  return (
    <PreloadBoundary navigation={navigation} route={route}>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </PreloadBoundary>
  );
}

export function RootNavigator() {
  const {colors, isDark} = useTheme();
  const {isRestored, employeeId} = useSelector(selectAuth);
  const profileQuery = useCachedQuery(accountEndpoints.getProfile, undefined, {
    skip: !employeeId,
  });
  const profile = employeeId ? profileQuery.data : null;
  if (!isRestored || profile === undefined) {
    return <LaunchScreen profileQuery={profileQuery} />;
  }
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {...DefaultTheme.colors, background: colors.background},
  };
  // The key unmounts every signed-in screen in the render that removes the profile.
  return (
    <ProfileContext key={employeeId} value={profile}>
      <NavigationContainer
        theme={navigationTheme}
        documentTitle={{enabled: false}}>
        <RootStack.Navigator
          screenOptions={SCREEN_OPTIONS}
          screenLayout={renderScreenLayout}>
          {Object.entries(getRoutes(profile)).map(([name, component]) => (
            <RootStack.Screen key={name} name={name} component={component} />
          ))}
        </RootStack.Navigator>
      </NavigationContainer>
    </ProfileContext>
  );
}
