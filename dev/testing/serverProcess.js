import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

const MAIN_FILE = path.join(import.meta.dirname, '../../server/src/main.js');

/**
 * Runs `server/src/main.js` on a free loopback port. `exited` resolves with the
 * exit code, or with the name of the signal that ended the process.
 */
export function spawnServer(variables) {
  const child = spawn(process.execPath, [MAIN_FILE], {
    env: {...process.env, HOST: '127.0.0.1', PORT: '0', ...variables},
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }
  const exited = once(child, 'close').then(([code, signal]) => code ?? signal);

  /** Returns the match of `pattern`; rejects if the process exits without one. */
  async function waitForOutput(pattern) {
    let hasExited = false;
    while (!pattern.test(output)) {
      if (hasExited) {
        throw new Error(`Server exited before logging ${pattern}:\n${output}`);
      }
      hasExited = await Promise.race([
        once(child.stdout, 'data').then(() => false),
        exited.then(() => true),
      ]);
    }
    return output.match(pattern);
  }

  return {
    exited,
    waitForOutput,
    getOutput: () => output,
    /** Needs a `LOG_LEVEL` of `info` or a more verbose one. */
    waitForUrl: async () =>
      (await waitForOutput(/listening at (http:[^"]+)"/))[1],
    sendSignal(signal) {
      child.kill(signal);
      return exited;
    },
  };
}

/** Implements Fastify's `inject` over HTTP, for `createApiClient` and JSON bodies. */
export function createHttpInjector(getBaseUrl) {
  return {
    async inject({method, url, body, headers}) {
      const response = await fetch(getBaseUrl() + url, {
        method,
        headers: {
          ...(body && {'content-type': 'application/json'}),
          ...headers,
        },
        body: typeof body === 'string' ? body : JSON.stringify(body),
      });
      const text = await response.text();
      return {
        statusCode: response.status,
        headers: Object.fromEntries(response.headers),
        body: text,
        json: () => JSON.parse(text),
      };
    },
  };
}
