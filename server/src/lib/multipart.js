import multipart from '@fastify/multipart';
import {PayloadTooLargeError, ValidationError} from './errors.js';

/** Lets the routes of `server` take one file of at most `maxBytes`. */
export function registerMultipart(server, maxBytes) {
  return server.register(multipart, {
    limits: {fileSize: maxBytes, files: 1, fields: 8, fieldSize: 1024},
  });
}

/** Yields the chunks of the multipart field `file`, or throws the matching 4xx. */
export async function* readUploadedFile(request, {missingMessage, sizeMessage}) {
  let part;
  try {
    part = await request.file();
    // A misnamed file is read too: unread bytes would block the connection.
    yield* part?.file ?? [];
  } catch {
    part = null;
  }
  if (part?.fieldname !== 'file') {
    throw new ValidationError({file: missingMessage});
  }
  if (part.file.truncated) {
    throw new PayloadTooLargeError(sizeMessage);
  }
}
