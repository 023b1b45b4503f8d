import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

const ERROR_VISIBILITY_MS = 6000;
const SUCCESS_VISIBILITY_MS = 3000;

let latestToast = {expiresAt: 0};

/** Makes the host that is now on top show the latest toast for its remaining time, or none. */
export function restoreLatestToast() {
  const {type, message, expiresAt} = latestToast;
  const visibilityTime = expiresAt - performance.now();
  if (visibilityTime > 0) {
    Toast.show({type, text1: message, visibilityTime});
  } else {
    Toast.hide();
  }
}

function showToast(type, message, visibilityMs) {
  latestToast = {type, message, expiresAt: performance.now() + visibilityMs};
  restoreLatestToast();
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message) {
  showToast('success', message, SUCCESS_VISIBILITY_MS);
}

export function showErrorToast({message}) {
  showToast('error', message, ERROR_VISIBILITY_MS);
}

export function hideToast() {
  latestToast = {expiresAt: 0};
  Toast.hide();
}
