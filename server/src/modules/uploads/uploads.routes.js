import {z} from 'zod';
import {readUploadedFile, registerMultipart} from '../../lib/multipart.js';
import {idParamsSchema} from '../../lib/routeSchemas.js';
import {createImagePool} from './imagePool.js';
import {prepareUploadDirectory} from './uploadFiles.js';
import {openUpload, storeUpload} from './uploads.service.js';

const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

const FILE_MESSAGES = {
  missingMessage: 'Attach one photo as the multipart field "file".',
  sizeMessage: 'Use a photo of 10 MB or less.',
};

export default async function registerUploadRoutes(server, {config}) {
  await prepareUploadDirectory(config);
  const imagePool = createImagePool(server.log);
  server.addHook('onClose', () => imagePool.close());
  await registerMultipart(server, MAX_UPLOAD_BYTES);

  server.post('/uploads', {
    schema: {
      summary: 'Upload a photo as the multipart field "file"',
      consumes: ['multipart/form-data'],
      response: {201: z.object({url: z.string()})},
    },
    handler: request =>
      storeUpload(
        request.context,
        imagePool,
        readUploadedFile(request, FILE_MESSAGES),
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
