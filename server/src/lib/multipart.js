import multipart from '@fastify/multipart';
import {PayloadTooLargeError, ValidationError} from './errors.js';

/** Lets the routes of `server` take one file of at most `maxBytes`. */
export function registerMultipart(server, maxBytes) {
  return server.register(multipart, {
    limits: {fileSize: maxBytes, files: 1, fields: 8, fieldSize: 1024},
  });
}

/**
 * Yields the chunks of the multipart field `file`, or throws the matching 4xx.
 * Calls `onField(name, value)` for each text field, before or after the file.
 */
export async function* readUploadedFile(
  request,
  {missingMessage, sizeMessage, onField},
) {
  let filePart;
  try {
    for await (const part of request.parts({throwFileSizeLimit: false})) {
      if (part.file) {
        filePart = part;
        // A misnamed file is read too: unread bytes would block the connection.
        yield* part.file;
      } else {
        onField?.(part.fieldname, part.value);
      }
    }
  } catch {
    filePart = null;
  }
  if (filePart?.fieldname !== 'file') {
    throw new ValidationError({file: missingMessage});
  }
  if (filePart.file.truncated) {
    throw new PayloadTooLargeError(sizeMessage);
  }
}
