import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {cloneElement} from 'react';
import {AppRegistry, NativeModules} from 'react-native';
import Config from 'react-native-config';
import {keyValueStorage} from '../platform/keyValueStorage';
import {tokenStorage} from '../platform/tokenStorage';

const TIMER_STEP_MS = 100;
const MAX_STEP_COUNT = 100;

export const demoServer = JSON.parse(process.env.DEMO_SERVER);

const nodeFetch = globalThis.fetch;

/** Returns the body of `GET path` as the demo company's HR administrator. */
export async function fetchAsHr(path) {
  const response = await nodeFetch(`${demoServer.apiUrl}${path}`, {
    headers: {authorization: `Bearer ${demoServer.hrTokens.accessToken}`},
  });
  return response.json();
}

// React Native implements FileReader natively, and Node has none.
class DataUrlReader {
  async readAsDataURL(blob) {
    const base64 = Buffer.from(await blob.arrayBuffer()).toString('base64');
    this.result = `data:${blob.type};base64,${base64}`;
    this.onload();
  }
}

/**
 * Loads index.js against the demo server, on fake timers at the server's instant.
 * A test then fails if it logs an error or a warning.
 */
export function loadNativeApp() {
  const responses = [];
  jest.useFakeTimers({
    now: new Date(demoServer.instant),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  globalThis.FileReader = DataUrlReader;
  globalThis.requestIdleCallback = callback => setTimeout(callback);
  globalThis.cancelIdleCallback = timer => clearTimeout(timer);
  globalThis.fetch = (...fetchArguments) => {
    const bufferedResponse = nodeFetch(...fetchArguments).then(response =>
      response
        .clone()
        .arrayBuffer()
        .then(() => response),
    );
    responses.push(bufferedResponse);
    return bufferedResponse;
  };

  const loggedMessages = [];
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) => loggedMessages.push(parts.join(' ')));
  }
  afterEach(() => expect(loggedMessages.splice(0)).toEqual([]));

  Config.API_URL = demoServer.apiUrl;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [appName, getComponent] = registerComponent.mock.lastCall;
  const NativeApp = getComponent();

  /** Resolves once no request is in flight and no spinner is rendered. */
  async function waitUntilIdle() {
    for (let stepIndex = 0; stepIndex < MAX_STEP_COUNT; stepIndex++) {
      const pendingResponses = responses.splice(0);
      await act(async () => {
        await Promise.allSettled(pendingResponses);
        await jest.advanceTimersByTimeAsync(TIMER_STEP_MS);
      });
      const isBusy =
        pendingResponses.length > 0 ||
        responses.length > 0 ||
        screen.queryAllByLabelText('Loading').length > 0;
      if (!isBusy) {
        return;
      }
    }
    throw new Error(`The app is still loading after ${MAX_STEP_COUNT} steps.`);
  }

  /** Renders the app with no cached data and with `tokens` in the keychain. */
  async function launchApp(tokens) {
    await keyValueStorage.clear();
    if (tokens) {
      await tokenStorage.saveTokens(tokens);
      NativeModules.RNKeychainManager.getGenericPasswordForOptions.mockResolvedValue(
        {password: JSON.stringify(tokens)},
      );
    }
    // A new `platform` object gets new services, as a new runtime does.
    const app = NativeApp();
    render(cloneElement(app, {platform: {...app.props.platform}}));
    await waitUntilIdle();
  }

  async function pressText(text) {
    fireEvent.press(screen.getByText(text));
    await waitUntilIdle();
  }

  return {appName, launchApp, pressText, waitUntilIdle};
}
