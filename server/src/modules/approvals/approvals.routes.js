import {
  MAX_BULK_APPROVAL_COUNT,
  versionSchema,
} from '@tallyday/domain/requests/lifecycle';
import {idSchema} from '@tallyday/domain/common/validation';
import {REQUEST_TYPES} from '@tallyday/domain/requests/requestTypes';
import {z} from 'zod';
import {instantField} from '../../lib/routeSchemas.js';
import {
  createListQuerySchema,
  createListSchema,
  INSTANT_CURSOR,
} from '../../lib/pagination.js';
import {getApprovalSummary, listApprovals} from './approvals.service.js';
import {approveRequests} from './bulkApproval.js';
import {requestTypeSchema} from '../requests/requests.schemas.js';

const ITEMS_MESSAGE = `Choose up to ${MAX_BULK_APPROVAL_COUNT} requests.`;

const scopeSchema = z
  .enum(['assigned', 'company'], 'Use assigned or company.')
  .default('assigned');

const bulkApprovalSchema = z.object({
  items: z
    .array(
      z.object({id: idSchema, version: versionSchema}, ITEMS_MESSAGE),
      ITEMS_MESSAGE,
    )
    .max(MAX_BULK_APPROVAL_COUNT, ITEMS_MESSAGE),
});

const approvalSummarySchema = z.object({
  totalCount: z.int(),
  oldestSubmittedAt: instantField.nullable(),
  countsByType: z.object(
    Object.fromEntries(REQUEST_TYPES.map(type => [type, z.int()])),
  ),
});

export default async function registerApprovalRoutes(
  server,
  {requestRegistry},
) {
  server.get('/approvals', {
    schema: {
      summary: 'List the pending requests for the caller, oldest first',
      querystring: createListQuerySchema(INSTANT_CURSOR, {
        type: requestTypeSchema.optional(),
        scope: scopeSchema,
      }),
      response: {200: createListSchema(requestRegistry.schemas.approval)},
    },
    handler: ({context, query}) => listApprovals(context, query),
  });

  server.get('/approvals/summary', {
    schema: {
      summary: 'Count the pending requests for the caller by type',
      querystring: z.object({scope: scopeSchema}),
      response: {200: approvalSummarySchema},
    },
    handler: ({context, query}) => getApprovalSummary(context, query.scope),
  });

  server.post('/approvals/approve', {
    schema: {
      summary: 'Approve several requests, with an outcome for each',
      body: bulkApprovalSchema,
      response: {
        200: z.object({
          results: z.array(z.object({id: z.string(), outcome: z.string()})),
        }),
      },
    },
    handler: ({context, body}) => approveRequests(context, body.items),
  });
}
