import {createSimulatedVehicle} from '@tallyday/dev/fakes/generatedDrive';
import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, NativeModules} from 'react-native';
import {App} from '../../App';
import {setEmployeeId} from '../../store/authSlice';
import {getServices} from '../../store/getServices';
import {demoServer, loadNativeApp} from '../../test/nativeApp';

const {RNFusedLocation} = NativeModules;
const {launchApp, pressText, waitUntilIdle} = loadNativeApp();

function emitDriveFromDepot() {
  const {fixes} = createSimulatedVehicle({
    origin: {lat: 3.0733, lng: 101.5185},
    startedAtMs: Date.now(),
    driftM: 0,
  }).moveTo([2000, 0]);
  for (const {timestampMs, lat, lng, accuracyM, speedMps} of fixes) {
    DeviceEventEmitter.emit('geolocationDidChange', {
      timestamp: timestampMs,
      coords: {
        latitude: lat,
        longitude: lng,
        accuracy: accuracyM,
        speed: speedMps,
      },
    });
  }
}

test('records native positions, recovers from disabled location, and stops on sign-out', async () => {
  await launchApp(demoServer.hrTokens);
  await pressText('Log a trip');
  expect(RNFusedLocation.startObserving).not.toHaveBeenCalled();
  await pressText('Record my drive');
  expect(screen.getByText('Finding your position')).toBeOnTheScreen();

  act(() =>
    DeviceEventEmitter.emit('geolocationError', {
      code: 2,
      message: 'Location service is turned off',
    }),
  );
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  await pressText('Try again');
  expect(RNFusedLocation.startObserving).toHaveBeenCalledTimes(2);

  await act(async () => emitDriveFromDepot());
  expect(screen.getByText('Good signal')).toBeOnTheScreen();
  expect(screen.getByText('Depot')).toBeOnTheScreen();
  expect(screen.getAllByText('2.0 km')).toHaveLength(2);

  // A real sign-out would revoke the session that the other tests share.
  const {store} = getServices(screen.UNSAFE_getByType(App).props.platform);
  await act(async () => store.dispatch(setEmployeeId(null)));
  await waitUntilIdle();
  expect(RNFusedLocation.stopObserving).toHaveBeenCalledTimes(2);
});
