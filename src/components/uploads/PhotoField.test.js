import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {configureStore} from '@reduxjs/toolkit';
import {NavigationContainer} from '@react-navigation/native';
import {Provider} from 'react-redux';
import {ThemeProvider} from 'styled-components/native';
import {ServicesContext} from '../../hooks/common/useServices';
import {useValidatedForm} from '../../hooks/forms/useValidatedForm';
import {outboxSlice} from '../../store/outbox/outboxSlice';
import {lightTheme} from '../../theme/tokens';
import {PhotoField} from './PhotoField';

function ReceiptForm() {
  const form = useValidatedForm({defaultValues: {photos: []}});
  return (
    <PhotoField
      form={form}
      name="photos"
      limit={5}
      buttonLabels={{camera: 'Camera', library: 'Library'}}
    />
  );
}

function renderReceiptForm(imagePicker) {
  render(
    <ServicesContext value={{platform: {imagePicker}}}>
      <Provider
        store={configureStore({reducer: {outbox: outboxSlice.reducer}})}>
        <ThemeProvider theme={lightTheme}>
          <NavigationContainer>
            <ReceiptForm />
          </NavigationContainer>
        </ThemeProvider>
      </Provider>
    </ServicesContext>,
  );
}

test('a denied source is disabled with an explanation, also when it is denied at the prompt', async () => {
  renderReceiptForm({
    isDenied: async source => source === 'library',
    pickImages: async () => ({status: 'denied'}),
  });
  await act(async () => {});
  expect(screen.getByText('Photo access is off')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Library'})).toBeDisabled();

  await act(async () =>
    fireEvent.press(screen.getByRole('button', {name: 'Camera'})),
  );
  expect(screen.getByText('Camera access is off')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Camera'})).toBeDisabled();
});
