import Toast from 'react-native-toast-message';

const ERROR_VISIBILITY_MS = 6000;
const SUCCESS_VISIBILITY_MS = 3000;

export function showSuccessToast(message) {
  Toast.show({
    type: 'success',
    text1: message,
    visibilityTime: SUCCESS_VISIBILITY_MS,
  });
}

export function showErrorToast({message}) {
  Toast.show({
    type: 'error',
    text1: message,
    visibilityTime: ERROR_VISIBILITY_MS,
  });
}
