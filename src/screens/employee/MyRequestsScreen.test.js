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

const getFilters = () =>
  screen.UNSAFE_getByType(MyRequestsScreen).props.route.params;

test('at 320 dp, the type is a tab and the status a sheet', async () => {
  await openMyRequests(1);
  await pressText('Mileage');
  expect(screen.getByRole('radio', {name: 'Mileage'})).toBeChecked();
  await pressText('Any status');
  await pressText('Withdrawn');
  expect(getFilters()).toEqual({type: 'mileage', status: 'withdrawn'});
});

test('with large text at 320 dp, a sheet replaces the tabs', async () => {
  await openMyRequests(1.3);
  expect(screen.queryAllByRole('radio')).toEqual([]);
  await pressText('Any type');
  await pressText('Mileage');
  expect(getFilters().type).toBe('mileage');
  await pressText('Mileage');
  await pressText('Any type');
  expect(getFilters().type).toBeUndefined();
});
