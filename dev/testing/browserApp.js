import path from 'node:path';
import {build, preview} from 'vite';
import {createApiProxy} from '../vite.config.js';

const VITE_OPTIONS = {
  configFile: path.join(import.meta.dirname, '../vite.config.js'),
  logLevel: 'warn',
};

/** Writes the production build of the browser entry point. */
export async function buildBrowserApp() {
  await build(VITE_OPTIONS);
}

/** Serves that build on a free port, in front of the API at `apiUrl`. */
export async function serveBrowserApp(apiUrl) {
  const previewServer = await preview({
    ...VITE_OPTIONS,
    preview: {host: '127.0.0.1', port: 0, proxy: createApiProxy(apiUrl)},
  });
  return {
    url: previewServer.resolvedUrls.local[0],
    close: () => previewServer.close(),
  };
}
