import {cancellationSchema} from '@tallyday/domain/cancellation/cancellation';
import {idempotencyKeySchema} from '@tallyday/domain/common/validation';
import {createAdditionHandler} from '../../lib/idempotency.js';
import {idParamsSchema} from '../../lib/routeSchemas.js';
import {runRequestCommand} from '../requests/requestAccess.js';
import {createCancellation} from './cancellation.service.js';

export default async function registerCancellationRoutes(
  server,
  {requestRegistry},
) {
  const requestSchema = requestRegistry.schemas.request;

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
