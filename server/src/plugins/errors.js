import fastifyPlugin from 'fastify-plugin';
import {
  ApiError,
  NotFoundError,
  PayloadTooLargeError,
  ServiceUnavailableError,
} from '../lib/errors.js';

const ROUTING_ERROR_CODES = ['FST_ERR_BAD_URL', 'FST_ERR_MAX_PARAM_LENGTH'];

const STORAGE_ERROR_CODES = ['ENOSPC', 'EDQUOT', 'EROFS'];

function convertToApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (ROUTING_ERROR_CODES.includes(error.code)) {
    return new NotFoundError();
  }
  if (STORAGE_ERROR_CODES.includes(error.code)) {
    return new ServiceUnavailableError(error);
  }
  if (error.statusCode === 413) {
    return new PayloadTooLargeError();
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(
      400,
      'malformed_request',
      'The request body is not valid JSON.',
    );
  }
  return new ApiError(
    500,
    'internal_error',
    'Something went wrong. Try again.',
  );
}

export function sendError(error, request, reply) {
  const {statusCode, code, message, details} = convertToApiError(error);
  if (statusCode >= 500) {
    request.log.error(error);
  }
  reply
    .code(statusCode)
    .type('application/json')
    .send({code, message, ...details});
}

export const errorsPlugin = fastifyPlugin(async server => {
  server.removeContentTypeParser('text/plain');
  server.setErrorHandler(sendError);
  server.setNotFoundHandler({config: {isPublic: true}}, () => {
    throw new NotFoundError();
  });
});
