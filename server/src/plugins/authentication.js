import fastifyJwt from '@fastify/jwt';
import DataLoader from 'dataloader';
import fastifyPlugin from 'fastify-plugin';
import {UnauthenticatedError} from '../lib/errors.js';
import {getZone} from '../lib/timeZones.js';
import {assertAdministrator} from '../modules/access/visibility.js';
import {verifyAccessToken} from '../modules/auth/accessToken.js';
import {findSessionActors} from '../modules/auth/session.repository.js';

/**
 * Gives each request the `context` that services take: `{database, config, jwt,
 * now}` and, unless the route has `config.isPublic`, `actor` (the caller, read
 * from the database on every call), the company's `zone`, and `today` in it.
 */
export const authenticationPlugin = fastifyPlugin(
  async (server, {config, clock}) => {
    await server.register(fastifyJwt, {
      secret: config.jwtSecret,
      verify: {
        algorithms: ['HS256'],
        // Only the signature check is cached. The expiry is checked against the
        // injected clock, and the session against the database, on every call.
        ignoreExpiration: true,
        cache: true,
      },
    });
    const {database, jwt} = server;
    // Requests that arrive in one turn of the event loop share a query. It starts
    // after all of them, so none is answered from an earlier read.
    const actorLoader = new DataLoader(
      sessionIds => findSessionActors(database, sessionIds),
      {cache: false, batchScheduleFn: setImmediate},
    );

    server.decorateRequest('context', null);
    server.addHook('onRequest', async request => {
      const now = clock.now();
      const route = request.routeOptions.config;
      if (route.isPublic) {
        request.context = {database, config, jwt, now};
        return;
      }
      const sessionId = verifyAccessToken(jwt, request, now);
      const actor = await actorLoader.load(sessionId);
      if (!actor) {
        throw new UnauthenticatedError();
      }
      if (route.url.startsWith('/admin/')) {
        assertAdministrator(actor);
      }
      const zone = getZone(actor.timeZone);
      const today = zone.getDate(now);
      request.context = {database, config, jwt, now, actor, zone, today};
    });
  },
);
