import fastifyPlugin from 'fastify-plugin';
import helmet from 'helmet';

const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {defaultSrc: ["'none'"], frameAncestors: ["'none'"]},
  },
  // These apply to HTML documents, and the API serves none.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

export const headersPlugin = fastifyPlugin(async server => {
  server.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, done);
  });
});
