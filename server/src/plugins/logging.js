import {LogController} from 'fastify';

// One line per request, with the route pattern: a URL can hold a searched name.
class RouteLogController extends LogController {
  incomingRequest() {}

  requestCompleted(error, request, reply) {
    reply.log[error || reply.statusCode >= 400 ? 'info' : 'debug'](
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
        err: error ?? undefined,
      },
      'Request completed',
    );
  }
}

// A PostgreSQL error's `detail` quotes the failing row, salary and password hash
// included, so only these properties are logged.
function serializeError(error) {
  return {
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack,
    cause:
      error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

export function createLoggingOptions(config) {
  return {
    logger: {level: config.logLevel, serializers: {err: serializeError}},
    logController: new RouteLogController(),
  };
}
