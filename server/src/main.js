// V8 sizes its heap from the machine's memory, and on a large machine lets garbage
// double the resident size. A program can set heap limits only for a worker
// thread, so the server runs in one.
import {Worker} from 'node:worker_threads';

const HEAP_LIMITS = {maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 512};

// graphile-worker calls `os.homedir()` on import, which throws for a user id
// that has neither HOME nor a passwd entry.
process.env.HOME ??= '/';

const serverThread = new Worker(new URL('serverThread.js', import.meta.url), {
  resourceLimits: HEAP_LIMITS,
});
// Until the thread is ready, a signal ends the process at once.
serverThread.once('message', () => {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => serverThread.postMessage(signal));
  }
});
serverThread.on('exit', exitCode => {
  process.exitCode = exitCode;
});
