import {AccessibilityInfo} from 'react-native';

const ERROR_VISIBILITY_MS = 6000;
const SUCCESS_VISIBILITY_MS = 3000;

// The toast outlives its host: a screen or a sheet often closes right after showing one.
let currentToast = null;
let hideTimer;
const listeners = new Set();

function setCurrentToast(toast) {
  clearTimeout(hideTimer);
  currentToast = toast;
  listeners.forEach(notify => notify());
}

/** Returns the `{type, message}` to show, or null. */
export function getCurrentToast() {
  return currentToast;
}

export function subscribeToToast(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function hideToast() {
  setCurrentToast(null);
}

function showToast(type, message, visibilityMs) {
  setCurrentToast({type, message});
  hideTimer = setTimeout(hideToast, visibilityMs);
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message) {
  showToast('success', message, SUCCESS_VISIBILITY_MS);
}

export function showErrorToast({message}) {
  showToast('error', message, ERROR_VISIBILITY_MS);
}
