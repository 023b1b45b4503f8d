import path from 'node:path';
import react from '@vitejs/plugin-react';
import {defineConfig, transformWithOxc} from 'vite';

// `.web.js` comes first for the libraries' own browser files; the app has none.
const extensions = ['.web.js', '.mjs', '.js', '.json'];

// React Native libraries publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'};

const jsxInJsPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: {id: {include: /\.js$/, exclude: /node_modules/}},
    handler: (code, id) => transformWithOxc(code, id, {lang: 'jsx'}),
  },
};

/** Serves the API under the app's own origin, so the server needs no CORS. */
export function createApiProxy(apiUrl) {
  return {'/api': {target: apiUrl, rewrite: url => url.replace(/^\/api/, '')}};
}

export default defineConfig(({mode}) => ({
  root: path.join(import.meta.dirname, 'browser'),
  plugins: [jsxInJsPlugin, react()],
  define: {__DEV__: mode === 'development', global: 'globalThis'},
  resolve: {
    extensions,
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
  },
  optimizeDeps: {rolldownOptions: {moduleTypes, resolve: {extensions}}},
  build: {rolldownOptions: {moduleTypes}, chunkSizeWarningLimit: 4000},
}));
