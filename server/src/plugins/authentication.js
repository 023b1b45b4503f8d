import fastifyJwt from '@fastify/jwt';
import DataLoader from 'dataloader';
import fastifyPlugin from 'fastify-plugin';
import {prioritizeCall} from '../lib/bulkWork.js';
import {findSessionActors} from '../modules/access/actor.repository.js';
import {authorizeCaller} from '../modules/access/caller.js';
import {verifyAccessToken} from '../modules/credentials/accessToken.js';
import {
  completeDepartures,
  hasDueDeparture,
} from '../modules/people/departures.service.js';

/**
 * Gives each request the `context` that services take: `{database, config, jwt,
 * now}`, the fields of `composition` and, unless the route has `config.isPublic`,
 * those of `authorizeCaller`. `database` is the share of the caller's company.
 * A route under /admin/ is for HR only.
 */
export const authenticationPlugin = fastifyPlugin(
  async (server, {config, clock, composition}) => {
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

    async function loadActor(context, sessionId) {
      const actor = await actorLoader.load(sessionId);
      if (actor && hasDueDeparture(actor, context.now)) {
        await completeDepartures(context, actor.companyId);
        return actorLoader.load(sessionId);
      }
      return actor;
    }

    server.decorateRequest('context', null);
    server.addHook('onRequest', async request => {
      prioritizeCall();
      const now = clock.now();
      const route = request.routeOptions.config;
      const context = {
        database: database.getCompanyShare(null),
        config,
        jwt,
        now,
        ...composition,
      };
      if (route.isPublic) {
        request.context = context;
        return;
      }
      const actor = await loadActor(
        context,
        verifyAccessToken(jwt, request, now),
      );
      request.context = authorizeCaller(context, actor, {
        isAdminRoute: route.url.startsWith('/admin/'),
      });
      request.context.database = database.getCompanyShare(actor.companyId);
    });
  },
);
