import {z} from 'zod';
import {startCompanyExport} from './exports.service.js';

export default async function registerExportRoutes(server) {
  server.get('/admin/export', {
    schema: {
      summary: "Download the company's records and photos as a ZIP",
      produces: ['application/zip'],
      response: {200: z.string().meta({format: 'binary'})},
    },
    async handler({context}, reply) {
      const stream = await startCompanyExport(context);
      return reply
        .type('application/zip')
        .header(
          'content-disposition',
          `attachment; filename="tallyday-${context.today}.zip"`,
        )
        .send(stream);
    },
  });
}
