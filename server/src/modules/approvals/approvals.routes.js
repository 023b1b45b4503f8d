import {
  MAX_BULK_APPROVAL_COUNT,
  versionSchema,
} from '@tallyday/domain/requests/lifecycle';
import {idSchema} from '@tallyday/domain/common/validation';
import {z} from 'zod';
import {
  createListQuerySchema,
  createListSchema,
  INSTANT_CURSOR,
} from '../../lib/pagination.js';
import {getApprovalSummary, listApprovals} from './approvals.service.js';
import {approveRequests} from '../requests/decision.service.js';
import {
  approvalSchema,
  approvalSummarySchema,
  requestTypeSchema,
} from '../requests/requests.schemas.js';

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

export default async function registerApprovalRoutes(server) {
  server.get('/approvals', {
    schema: {
      summary: 'List the pending requests for the caller, oldest first',
      querystring: createListQuerySchema(INSTANT_CURSOR, {
        type: requestTypeSchema.optional(),
        scope: scopeSchema,
      }),
      response: {200: createListSchema(approvalSchema)},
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
