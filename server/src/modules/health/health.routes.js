import {z} from 'zod';
import {checkHealth} from './health.service.js';

export default async function registerHealthRoutes(server) {
  server.get('/health', {
    config: {isPublic: true},
    // The phone's reachability check uses HEAD.
    exposeHeadRoute: true,
    logLevel: 'warn',
    schema: {
      summary: 'Check that the server reaches its database',
      response: {200: z.object({status: z.string()})},
    },
    handler: ({context}) => checkHealth(context),
  });
}
