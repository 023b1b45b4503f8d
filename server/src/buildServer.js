import path from 'node:path';
import autoload from '@fastify/autoload';
import Fastify from 'fastify';
import {composition} from './composition/index.js';
import {authenticationPlugin} from './plugins/authentication.js';
import {databasePlugin} from './plugins/database.js';
import {errorsPlugin, sendError} from './plugins/errors.js';
import {headersPlugin} from './plugins/headers.js';
import {jobsPlugin} from './plugins/jobs.js';
import {createLoggingOptions} from './plugins/logging.js';
import {createSmtpMailer} from './plugins/mail.js';
import {schemasPlugin} from './plugins/schemas.js';

const MAX_JSON_BODY_BYTES = 64 * 1024;

// Long enough for a 10 MB upload on a slow connection.
const REQUEST_TIMEOUT_MS = 300_000;

const systemClock = {now: () => new Date()};

/**
 * Migrates the database and returns the Fastify instance, ready to listen.
 * `clock.now()` is the only source of business time, and `mailer` has
 * nodemailer's `sendMail`. `plugins` are registered before the routes, so their
 * `onRoute` hooks see every route.
 */
export async function buildServer({
  config,
  clock = systemClock,
  mailer = createSmtpMailer(config),
  plugins = [],
}) {
  const server = Fastify({
    ...createLoggingOptions(config),
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Closes a socket with no traffic, such as that of a stalled download.
    connectionTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustProxy,
    frameworkErrors: sendError,
    exposeHeadRoutes: false,
    return503OnClosing: false,
    // A migration, or the wait for another process's, has no time limit.
    pluginTimeout: 0,
  });
  // Closing ends only the connections that are idle at that moment. One that is
  // still answering would then delay the exit by the whole keep-alive timeout.
  server.addHook('preClose', async () => {
    server.server.keepAliveTimeout = 1;
  });
  server.register(errorsPlugin);
  server.register(schemasPlugin);
  server.register(headersPlugin);
  server.register(databasePlugin, {config});
  server.register(jobsPlugin, {config, clock, mailer, composition});
  server.register(authenticationPlugin, {config, clock, composition});
  plugins.forEach(plugin => server.register(plugin));
  server.register(autoload, {
    dir: path.join(import.meta.dirname, 'modules'),
    dirNameRoutePrefix: false,
    matchFilter: /\.routes\.js$/,
    options: {config, ...composition},
  });
  await server.ready();
  return server;
}
