import {useEffect} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import styled, {ThemeProvider} from 'styled-components/native';
import {ToastHost} from './components/ui/ToastHost';
import {ServicesContext} from './hooks/common/useServices';
import {RootNavigator} from './navigation/RootNavigator';
import {getServices} from './store/getServices';
import {subscribeToPlatform} from './store/subscribeToPlatform';
import {darkTheme, lightTheme} from './theme/tokens';

const Page = styled(GestureHandlerRootView)`
  flex: 1;
  align-items: center;
  background-color: ${({theme}) => theme.colors.page};
`;

const Column = styled.View`
  flex: 1;
  width: 100%;
  max-width: ${({theme}) => theme.sizes.column}px;
`;

/** `platform` holds the device services that docs/architecture.md lists. */
export function App({platform, apiUrl}) {
  const services = getServices(platform, apiUrl);
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  useEffect(() => subscribeToPlatform(services), [services]);

  return (
    <ServicesContext value={services}>
      <Provider store={services.store}>
        <ThemeProvider theme={theme}>
          <SafeAreaProvider>
            <StatusBar
              barStyle={theme.isDark ? 'light-content' : 'dark-content'}
            />
            <Page>
              <Column>
                <RootNavigator />
              </Column>
              <ToastHost />
            </Page>
          </SafeAreaProvider>
        </ThemeProvider>
      </Provider>
    </ServicesContext>
  );
}
