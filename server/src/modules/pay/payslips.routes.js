import {createListQuerySchema, createListSchema} from '../../lib/pagination.js';
import {idParamsSchema} from '../../lib/routeSchemas.js';
import {getPayslip, listPayslips} from './payLines.service.js';
import {MONTH_CURSOR, payLineSchema} from './pay.schemas.js';

export default async function registerPayslipRoutes(server) {
  server.get('/payslips', {
    schema: {
      summary: "List the caller's payslips, latest month first",
      querystring: createListQuerySchema(MONTH_CURSOR),
      response: {200: createListSchema(payLineSchema)},
    },
    handler: ({context, query}) => listPayslips(context, query),
  });

  server.get('/payslips/:id', {
    schema: {
      summary: 'Get a payslip',
      params: idParamsSchema,
      response: {200: payLineSchema},
    },
    handler: ({context, params}) => getPayslip(context, params.id),
  });
}
