import {idSchema, monthSchema} from '@tallyday/domain/common/validation';
import {REVIEW_FLAGS} from '@tallyday/domain/pay/reviewFlags';
import {z} from 'zod';
import {csvRouteSchema, sendCsv} from '../../lib/csv.js';
import {
  createListQuerySchema,
  createListSchema,
  NAME_CURSOR,
} from '../../lib/pagination.js';
import {
  idParamsSchema,
  noContentResponse,
  searchSchema,
} from '../../lib/routeSchemas.js';
import {runCompanyCommand} from '../access/commands.js';
import {preparePayExport} from './payExport.service.js';
import {getPayLine, listPayLines} from './payLines.service.js';
import {
  MONTH_CURSOR,
  payLineSchema,
  payRunDetailSchema,
  payRunSchema,
} from './pay.schemas.js';
import {lockPayRun} from './payLock.service.js';
import {
  discardPayRun,
  getPayRun,
  listPayRuns,
  runPayMonth,
} from './payRuns.service.js';

export default async function registerPayRunRoutes(server) {
  server.post('/admin/pay-runs/run', {
    schema: {
      summary: "Create a month's draft run, or replace its lines",
      body: z.object({month: monthSchema}),
      response: {200: payRunSchema},
    },
    handler: ({context, body}) =>
      runCompanyCommand(context, runPayMonth, body.month),
  });

  server.get('/admin/pay-runs', {
    schema: {
      summary: 'List pay runs, latest month first',
      querystring: createListQuerySchema(MONTH_CURSOR, {
        month: monthSchema.optional(),
      }),
      response: {200: createListSchema(payRunSchema)},
    },
    handler: ({context, query}) => listPayRuns(context, query),
  });

  server.get('/admin/pay-runs/:id', {
    schema: {
      summary:
        'Get a pay run with its totals and the counts to review before locking',
      params: idParamsSchema,
      response: {200: payRunDetailSchema},
    },
    handler: ({context, params}) => getPayRun(context, params.id),
  });

  server.delete('/admin/pay-runs/:id', {
    schema: {
      summary: 'Discard a draft run',
      params: idParamsSchema,
      response: noContentResponse,
    },
    async handler({context, params}, reply) {
      await runCompanyCommand(context, discardPayRun, params.id);
      return reply.code(204).send();
    },
  });

  server.get('/admin/pay-runs/:id/lines', {
    schema: {
      summary: "List a run's lines by name",
      params: idParamsSchema,
      querystring: createListQuerySchema(NAME_CURSOR, {
        search: searchSchema,
        flag: z
          .enum(REVIEW_FLAGS, `Use one of ${REVIEW_FLAGS.join(', ')}.`)
          .optional(),
      }),
      response: {200: createListSchema(payLineSchema)},
    },
    handler: ({context, params, query}) =>
      listPayLines(context, params.id, query),
  });

  server.get('/admin/pay-runs/:id/lines/:lineId', {
    schema: {
      summary: 'Get one line of a run',
      params: idParamsSchema.extend({lineId: idSchema}),
      response: {200: payLineSchema},
    },
    handler: ({context, params}) =>
      getPayLine(context, params.id, params.lineId),
  });

  server.get('/admin/pay-runs/:id/export', {
    schema: {
      summary: "Export a run's lines as CSV",
      params: idParamsSchema,
      ...csvRouteSchema,
    },
    handler: async ({context, params}, reply) =>
      sendCsv(reply, await preparePayExport(context, params.id)),
  });

  server.post('/admin/pay-runs/:id/lock', {
    schema: {
      summary: 'Lock a reviewed draft and publish its payslips',
      params: idParamsSchema,
      body: z.object({
        version: z.int('Send the version of the run that you reviewed.'),
      }),
      response: {200: payRunSchema},
    },
    handler: ({context, params, body}) =>
      runCompanyCommand(context, lockPayRun, params.id, body.version),
  });
}
