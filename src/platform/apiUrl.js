import Config from 'react-native-config';

/** Returns the `API_URL` that the native build read from `.env.phone`. */
export function readApiUrl() {
  const apiUrl = Config.API_URL?.trim().replace(/\/+$/, '') ?? '';
  if (!/^https?:\/\/\S+$/i.test(apiUrl)) {
    throw new Error(
      `API_URL must be an HTTP(S) URL, but is "${apiUrl}". Set it in .env.phone and rebuild the app.`,
    );
  }
  if (!__DEV__ && !/^https:/i.test(apiUrl)) {
    throw new Error(
      `API_URL must use HTTPS in a release build, but is "${apiUrl}".`,
    );
  }
  return apiUrl;
}
