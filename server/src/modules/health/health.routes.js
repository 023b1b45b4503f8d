import {z} from 'zod';
import {checkHealth, checkReachability} from './health.service.js';

export default async function registerHealthRoutes(server) {
  server.get('/health', {
    config: {isPublic: true},
    exposeHeadRoute: true,
    logLevel: 'warn',
    schema: {
      summary:
        'Check that the server can write to its database and its upload directory',
      response: {200: z.object({status: z.string()})},
    },
    // HEAD is the phone's reachability check. A server that still answers reads is not offline.
    handler: ({context, method}) =>
      method === 'HEAD' ? checkReachability(context) : checkHealth(context),
  });
}
