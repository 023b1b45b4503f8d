import {
  cancellationRangeSchema,
  cancellationSchema,
} from '@tallyday/domain/cancellation/cancellation';
import {idempotencyKeySchema} from '@tallyday/domain/common/validation';
import {z} from 'zod';
import {createAdditionHandler} from '../../lib/idempotency.js';
import {idParamsSchema} from '../../lib/routeSchemas.js';
import {runRequestCommand} from '../requests/requestAccess.js';
import {createCancellation} from './cancellation.service.js';
import {getCancellationEffect} from './cancellationEffect.service.js';

const effectSchema = z.object({
  days: z.number().nullable(),
  remainingDays: z.number().nullable(),
  payChange: z.enum(['none', 'increase', 'decrease']),
  payDifference: z.number().nullable(),
  isCorrection: z.boolean(),
});

export default async function registerCancellationRoutes(
  server,
  {requestRegistry},
) {
  const requestSchema = requestRegistry.schemas.request;

  server.get('/requests/:id/cancellation-effect', {
    schema: {
      summary: 'Preview the days and the pay that a cancellation changes',
      params: idParamsSchema,
      querystring: cancellationRangeSchema,
      response: {200: effectSchema},
    },
    handler: ({context, params, query}) =>
      runRequestCommand(context, params.id, getCancellationEffect, query),
  });

  server.post('/requests/:id/cancel', {
    schema: {
      summary:
        'Create the cancellation of an approved request, or of some of its dates',
      params: idParamsSchema,
      body: cancellationSchema.extend({idempotencyKey: idempotencyKeySchema}),
      response: {200: requestSchema, 201: requestSchema},
    },
    handler: createAdditionHandler((context, body, params) =>
      runRequestCommand(context, params.id, createCancellation, body),
    ),
  });
}
