import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {demoServer, loadNativeApp} from '../../test/nativeApp';
import {MyRequestsScreen} from './MyRequestsScreen';

const {launchApp, pressText} = loadNativeApp();

async function openMyRequests(fontScale) {
  Dimensions.set({window: {width: 320, height: 640, scale: 2, fontScale}});
  await launchApp(demoServer.hrTokens);
  await pressText('Requests');
}

const getFilteredType = () =>
  screen.UNSAFE_getByType(MyRequestsScreen).props.route.params.type;

test('the types are tabs at 320 dp', async () => {
  await openMyRequests(1);
  await pressText('Mileage');
  expect(screen.getByRole('radio', {name: 'Mileage'})).toBeChecked();
  expect(getFilteredType()).toBe('mileage');
});

test('with large text at 320 dp, a sheet replaces the tabs', async () => {
  await openMyRequests(1.3);
  expect(screen.queryAllByRole('radio')).toEqual([]);
  await pressText('Any type');
  await pressText('Mileage');
  expect(getFilteredType()).toBe('mileage');
  await pressText('Mileage');
  await pressText('Any type');
  expect(getFilteredType()).toBeUndefined();
});
