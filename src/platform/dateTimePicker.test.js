import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {NativeModules, Platform} from 'react-native';
import {ThemeProvider} from 'styled-components/native';
import {lightTheme} from '../theme/tokens';
import {dateTimePicker} from './dateTimePicker';

const {Picker} = dateTimePicker;
const onConfirm = jest.fn();
const onCancel = jest.fn();

function createAndroidDriver(mode) {
  const {open} =
    NativeModules[mode === 'date' ? 'RNCDatePicker' : 'RNCTimePicker'];
  let resolveDialog;
  open.mockImplementation(
    () => new Promise(resolve => (resolveDialog = resolve)),
  );
  return {
    getNativeProps: () => open.mock.lastCall[0],
    confirmSelection: (timestamp = open.mock.lastCall[0].value) =>
      act(async () => resolveDialog({action: `${mode}SetAction`, timestamp})),
    cancelSelection: () =>
      act(async () => resolveDialog({action: 'dismissedAction'})),
  };
}

function createIosDriver() {
  const getNativeView = () => screen.UNSAFE_getByType('RNDateTimePicker');
  return {
    getNativeProps: () => getNativeView().props,
    confirmSelection(timestamp) {
      if (timestamp) {
        fireEvent(getNativeView(), 'change', {nativeEvent: {timestamp}});
      }
      fireEvent.press(screen.getByLabelText('Done'));
    },
    cancelSelection: () => fireEvent.press(screen.getByLabelText('Close')),
  };
}

function renderPicker(props) {
  const driver = Platform.select({
    android: createAndroidDriver,
    ios: createIosDriver,
  })(props.mode);
  render(
    <ThemeProvider theme={lightTheme}>
      <Picker
        title="When"
        onConfirm={onConfirm}
        onCancel={onCancel}
        {...props}
      />
    </ThemeProvider>,
  );
  return driver;
}

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

test.each([
  ['date', '2026-03-08'],
  ['time', '02:30'],
])('confirms the unchanged %s %s', async (mode, value) => {
  await renderPicker({mode, value}).confirmSelection();
  expect(onConfirm.mock.calls).toEqual([[value]]);
});

test.each([
  ['date', '2026-06-03', '2026-06-30'],
  ['time', '09:00', '23:45'],
])(
  'exchanges the %s with the native picker in UTC',
  async (mode, value, expectedValue) => {
    const driver = renderPicker({mode, value});
    const nativeProps = driver.getNativeProps();
    expect(nativeProps.timeZoneName).toBe('UTC');
    expect(
      new Date(nativeProps.date ?? nativeProps.value).toISOString(),
    ).toContain(value);
    await driver.confirmSelection(Date.UTC(2026, 5, 30, 23, 45));
    expect(onConfirm.mock.calls).toEqual([[expectedValue]]);
  },
);

test('passes the bounds, and clamps the value to them', async () => {
  const driver = renderPicker({
    mode: 'date',
    value: '2026-06-03',
    minimum: '2026-06-10',
    maximum: '2026-06-20',
  });
  expect(driver.getNativeProps()).toMatchObject({
    minimumDate: Date.UTC(2026, 5, 10),
    maximumDate: Date.UTC(2026, 5, 20),
  });
  await driver.confirmSelection();
  expect(onConfirm.mock.calls).toEqual([['2026-06-10']]);
});

test('cancels without confirming', async () => {
  await renderPicker({mode: 'date', value: '2026-06-03'}).cancelSelection();
  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
