import {act, fireEvent, screen} from '@testing-library/react-native';
import {NativeModules} from 'react-native';
import {demoServer, loadNativeApp} from '../test/nativeApp';

const {RNFusedLocation, RNPermissions} = NativeModules;
const {launchApp, waitUntilIdle} = loadNativeApp();

const PRELOADED_TEXTS = [
  'Finding your location',
  'Delegate',
  'Record my drive',
  'Worked',
];

async function launchAndPreload() {
  await launchApp(demoServer.hrTokens);
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

beforeEach(() => jest.clearAllMocks());

test('preloaded screens are hidden from screen readers and call no device service', async () => {
  await launchAndPreload();

  for (const text of PRELOADED_TEXTS) {
    expect(screen.getByText(text, {includeHiddenElements: true})).toBeTruthy();
    expect(screen.queryByText(text)).toBeNull();
  }
  expect(RNPermissions.check).not.toHaveBeenCalled();
  expect(RNPermissions.request).not.toHaveBeenCalled();
  expect(RNFusedLocation.getCurrentPosition).not.toHaveBeenCalled();
});

test('Punch opens with its preloaded views, and then reads the location', async () => {
  await launchAndPreload();
  const noteInput = screen.getByPlaceholderText('For your supervisor', {
    includeHiddenElements: true,
  });

  fireEvent.press(screen.getByRole('button', {name: /^Clock (in|out)/}));
  await waitUntilIdle();

  expect(screen.getByPlaceholderText('For your supervisor') === noteInput).toBe(
    true,
  );
  expect(RNFusedLocation.getCurrentPosition).toHaveBeenCalledTimes(1);
});
