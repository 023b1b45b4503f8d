import {buildServer} from './buildServer.js';
import {ConfigError, readConfig} from './config.js';

async function startServer() {
  const config = readConfig(process.env);
  const server = await buildServer({config});
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      server.log.info({signal}, 'Shutting down');
      server.close();
    });
  }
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
