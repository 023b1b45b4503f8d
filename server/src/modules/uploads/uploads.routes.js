import multipart from '@fastify/multipart';
import {z} from 'zod';
import {PayloadTooLargeError, ValidationError} from '../../lib/errors.js';
import {idParamsSchema} from '../../lib/routeSchemas.js';
import {createImagePool} from './imagePool.js';
import {prepareUploadDirectory} from './uploadFiles.js';
import {openUpload, storeUpload} from './uploads.service.js';

const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

/** Yields the chunks of the multipart field `file`, or throws the matching 4xx. */
async function* readUploadedFile(request) {
  let part;
  try {
    part = await request.file();
    // A misnamed file is read too: unread bytes would block the connection.
    yield* part?.file ?? [];
  } catch {
    part = null;
  }
  if (part?.fieldname !== 'file') {
    throw new ValidationError({
      file: 'Attach one photo as the multipart field "file".',
    });
  }
  if (part.file.truncated) {
    throw new PayloadTooLargeError('Use a photo of 10 MB or less.');
  }
}

export default async function registerUploadRoutes(server, {config}) {
  await prepareUploadDirectory(config);
  const imagePool = createImagePool(server.log);
  server.addHook('onClose', () => imagePool.close());
  await server.register(multipart, {
    limits: {fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 8, fieldSize: 1024},
  });

  server.post('/uploads', {
    schema: {
      summary: 'Upload a photo as the multipart field "file"',
      consumes: ['multipart/form-data'],
      response: {201: z.object({url: z.string()})},
    },
    handler: request =>
      storeUpload(request.context, imagePool, readUploadedFile(request)),
  });

  server.get('/uploads/:id', {
    schema: {
      summary: 'Download a photo',
      produces: ['image/jpeg'],
      params: idParamsSchema,
      response: {200: z.string().meta({format: 'binary'})},
    },
    async handler({context, params}, reply) {
      const stream = await openUpload(context, params.id);
      return reply.type('image/jpeg').send(stream);
    },
  });
}
