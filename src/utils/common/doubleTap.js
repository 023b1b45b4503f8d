const DOUBLE_TAP_WINDOW_MS = 500;

/** A screen that awaits this before it closes keeps a second tap from reaching the next one. */
export function waitForDoubleTapWindow() {
  return new Promise(resolve => setTimeout(resolve, DOUBLE_TAP_WINDOW_MS));
}
