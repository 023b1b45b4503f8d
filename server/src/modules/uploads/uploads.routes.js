import multipart from '@fastify/multipart';
import {z} from 'zod';
import {PayloadTooLargeError, ValidationError} from '../../lib/errors.js';
import {idParamsSchema} from '../../lib/routeSchemas.js';
import {createImagePool} from './imagePool.js';
import {prepareUploadDirectory} from './uploadFiles.js';
import {openUpload, storeUpload} from './uploads.service.js';

const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

/** Returns the path of a temporary file, which is deleted after the response. */
async function receiveUploadedFile(request) {
  const {files} = await request.saveRequestFiles().catch(error => {
    if (error.statusCode === 413) {
      throw new PayloadTooLargeError('Use one photo of 10 MB or less.');
    }
    // A failed system call is the server's fault; any other error is the body's.
    if (error.syscall) {
      throw error;
    }
    return {files: []};
  });
  if (files[0]?.fieldname !== 'file') {
    throw new ValidationError({
      file: 'Attach a photo as the multipart field "file".',
    });
  }
  return files[0].filepath;
}

export default async function registerUploadRoutes(server, {config}) {
  await prepareUploadDirectory(config);
  const imagePool = createImagePool();
  server.addHook('onClose', () => imagePool.destroy());
  await server.register(multipart, {
    limits: {fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 8, fieldSize: 1024},
  });

  server.post('/uploads', {
    schema: {
      summary: 'Upload a photo as the multipart field "file"',
      consumes: ['multipart/form-data'],
      response: {201: z.object({url: z.string()})},
    },
    handler: async request =>
      storeUpload(
        request.context,
        imagePool,
        await receiveUploadedFile(request),
      ),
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
