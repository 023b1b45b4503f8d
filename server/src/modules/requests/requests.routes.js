import {decisionSchema} from '@tallyday/domain/requests/lifecycle';
import {
  dateSchema,
  idempotencyKeySchema,
  idSchema,
  monthSchema,
  optionalFlagSchema,
} from '@tallyday/domain/common/validation';
import {attachmentsSchema} from '@tallyday/domain/uploads/upload';
import {z} from 'zod';
import {createAdditionHandler} from '../../lib/idempotency.js';
import {
  createListQuerySchema,
  createListSchema,
  INSTANT_CURSOR,
} from '../../lib/pagination.js';
import {idParamsSchema, noContentResponse} from '../../lib/routeSchemas.js';
import {addRequest} from './creation.service.js';
import {decideRequest, withdrawRequest} from './decision.service.js';
import {runRequestCommand} from './requestAccess.js';
import {
  ownerFilterFields,
  requestStatusSchema,
  requestTypeSchema,
  submittableTypeSchema,
} from './requests.schemas.js';
import {getRequestDetail, listRequests} from './requests.service.js';
import {deleteDraft, editDraft, submitDraft} from './submission.service.js';

const listQuerySchema = createListQuerySchema(
  [...INSTANT_CURSOR, dateSchema.nullable()],
  {
    ...ownerFilterFields,
    type: requestTypeSchema.optional(),
    status: requestStatusSchema.optional(),
    month: monthSchema.optional(),
    isPaid: z.stringbool('Use true or false.').optional(),
  },
);

// These two pass other fields through, for the type's handler to parse.
const newRequestSchema = z.looseObject({
  type: submittableTypeSchema,
  employeeId: idSchema.nullish(),
  isDraft: optionalFlagSchema,
  idempotencyKey: idempotencyKeySchema,
  sourceRequestId: idSchema.nullish(),
  attachments: attachmentsSchema,
});
const draftChangesSchema = z.looseObject({
  type: submittableTypeSchema.optional(),
  sourceRequestId: idSchema.nullish(),
  attachments: attachmentsSchema,
});

export default async function registerRequestRoutes(server, {requestRegistry}) {
  const {request: requestSchema, detail: requestDetailSchema} =
    requestRegistry.schemas;

  server.post('/requests', {
    schema: {
      summary: 'Submit a request or save a draft, with the fields of its type',
      body: newRequestSchema,
      response: {200: requestSchema, 201: requestSchema},
    },
    handler: createAdditionHandler(addRequest),
  });

  server.get('/requests', {
    schema: {
      summary:
        'List requests, newest first; for a month or a team, by their date',
      querystring: listQuerySchema,
      response: {200: createListSchema(requestSchema)},
    },
    handler: ({context, query}) => listRequests(context, query),
  });

  server.get('/requests/:id', {
    schema: {
      summary: 'Get a request with its timeline',
      params: idParamsSchema,
      response: {200: requestDetailSchema},
    },
    handler: ({context, params}) => getRequestDetail(context, params.id),
  });

  server.patch('/requests/:id', {
    schema: {
      summary: 'Edit the fields of a draft',
      params: idParamsSchema,
      body: draftChangesSchema,
      response: {200: requestSchema},
    },
    handler: ({context, params, body}) =>
      runRequestCommand(context, params.id, editDraft, body),
  });

  server.delete('/requests/:id', {
    schema: {
      summary: 'Delete a draft',
      params: idParamsSchema,
      response: noContentResponse,
    },
    handler: ({context, params}) =>
      runRequestCommand(context, params.id, deleteDraft),
  });

  server.post('/requests/:id/submit', {
    schema: {
      summary: 'Submit a draft, with any last edits',
      params: idParamsSchema,
      body: draftChangesSchema.nullish(),
      response: {200: requestSchema},
    },
    handler: ({context, params, body}) =>
      runRequestCommand(context, params.id, submitDraft, body ?? {}),
  });

  server.post('/requests/:id/withdraw', {
    schema: {
      summary: 'Withdraw a pending request',
      params: idParamsSchema,
      response: {200: requestSchema},
    },
    handler: ({context, params}) =>
      runRequestCommand(context, params.id, withdrawRequest),
  });

  server.post('/requests/:id/decide', {
    schema: {
      summary: 'Approve or reject a pending request',
      params: idParamsSchema,
      body: decisionSchema,
      response: {200: requestSchema},
    },
    handler: ({context, params, body}) =>
      runRequestCommand(context, params.id, decideRequest, body),
  });
}
