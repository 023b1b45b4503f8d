import {
  idempotencyKeySchema,
  idSchema,
  monthSchema,
} from '@tallyday/domain/common/validation';
import {createAdjustmentFields} from '@tallyday/domain/pay/adjustment';
import {z} from 'zod';
import {createAdditionHandler} from '../../lib/idempotency.js';
import {createListQuerySchema, createListSchema} from '../../lib/pagination.js';
import {
  idParamsSchema,
  MAX_CURRENCY_DIGITS,
  noContentResponse,
} from '../../lib/routeSchemas.js';
import {runCompanyCommand} from '../access/commands.js';
import {payAdjustmentSchema} from './pay.schemas.js';
import {
  addAdjustment,
  editAdjustment,
  listAdjustments,
  removeAdjustment,
} from './payAdjustments.service.js';

const inputFields = createAdjustmentFields(MAX_CURRENCY_DIGITS);

export default async function registerPayAdjustmentRoutes(server) {
  server.get('/admin/pay-adjustments', {
    schema: {
      summary: 'List pay adjustments, newest first',
      querystring: createListQuerySchema([idSchema], {
        employeeId: idSchema.optional(),
        month: monthSchema.optional(),
      }),
      response: {200: createListSchema(payAdjustmentSchema)},
    },
    handler: ({context, query}) => listAdjustments(context, query),
  });

  server.post('/admin/pay-adjustments', {
    schema: {
      summary: "Add a signed amount to a person's pay in one or more months",
      body: z.object({
        employeeId: idSchema,
        ...inputFields,
        idempotencyKey: idempotencyKeySchema,
      }),
      response: {200: payAdjustmentSchema, 201: payAdjustmentSchema},
    },
    handler: createAdditionHandler((context, body) =>
      runCompanyCommand(context, addAdjustment, body),
    ),
  });

  server.patch('/admin/pay-adjustments/:id', {
    schema: {
      summary: 'Change an adjustment for its unlocked months',
      params: idParamsSchema,
      body: z
        .object({...inputFields, endMonth: monthSchema.nullable()})
        .partial(),
      response: {200: payAdjustmentSchema},
    },
    handler: ({context, params, body}) =>
      runCompanyCommand(context, editAdjustment, params.id, body),
  });

  server.delete('/admin/pay-adjustments/:id', {
    schema: {
      summary: 'Remove an adjustment from its unlocked months',
      params: idParamsSchema,
      response: noContentResponse,
    },
    async handler({context, params}, reply) {
      await runCompanyCommand(context, removeAdjustment, params.id);
      return reply.code(204).send();
    },
  });
}
