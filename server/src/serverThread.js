import {parentPort} from 'node:worker_threads';
import {buildServer} from './buildServer.js';
import {ConfigError, readConfig} from './config.js';

/** Exits once the work in progress is complete, or after `timeoutMs`. Abandoning that work loses nothing. */
async function shutDown(server, timeoutMs) {
  setTimeout(() => {
    // The logger does not flush when a worker thread exits.
    console.error('Shutdown timed out; abandoning the work in progress.');
    process.exit(0);
  }, timeoutMs);
  await server.close();
  process.exit(0);
}

async function startServer() {
  const config = readConfig(process.env);
  const server = await buildServer({config});
  parentPort.once('message', signal => {
    server.log.info({signal}, 'Shutting down');
    shutDown(server, config.shutdownTimeoutMs);
  });
  parentPort.postMessage('ready');
  await server.listen({host: config.host, port: config.port}).catch(error => {
    throw new ConfigError(`HOST and PORT cannot be bound: ${error.message}.`);
  });
}

try {
  await startServer();
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
