import {bulkApprovalSchema} from '@tallyday/domain/approvals/bulkApproval';
import {idSchema} from '@tallyday/domain/common/validation';
import {z} from 'zod';
import {
  createListQuerySchema,
  createListSchema,
  INSTANT_CURSOR,
  NAME_CURSOR,
} from '../../lib/pagination.js';
import {requestTypeSchema} from '../requests/requests.schemas.js';
import {
  approvalSummarySchema,
  approverSchema,
  createGroupSchema,
  reminderSettingSchema,
} from './approvals.schemas.js';
import {
  getApprovalSummary,
  listApprovalGroups,
  listApprovals,
  listApprovers,
} from './approvals.service.js';
import {approveRequests} from './bulkApproval.js';
import {saveReminderSetting} from './reminders.service.js';

const scopeSchema = z
  .enum(['assigned', 'company'], 'Use assigned or company.')
  .default('assigned');

const typeListSchema = z
  .string('Separate several types with commas.')
  .transform(text => text.split(','))
  .pipe(z.array(requestTypeSchema));

const QUEUE_FILTERS = {
  scope: scopeSchema,
  type: typeListSchema.optional(),
  approverId: idSchema.optional(),
};

export default async function registerApprovalRoutes(
  server,
  {requestRegistry},
) {
  const approvalSchema = requestRegistry.schemas.approval;

  server.get('/approvals', {
    schema: {
      summary: 'List the pending requests for the caller, oldest first',
      querystring: createListQuerySchema(INSTANT_CURSOR, {
        ...QUEUE_FILTERS,
        employeeId: idSchema.optional(),
      }),
      response: {200: createListSchema(approvalSchema)},
    },
    handler: ({context, query}) => listApprovals(context, query),
  });

  server.get('/approvals/groups', {
    schema: {
      summary: 'List the pending requests for the caller by person',
      querystring: createListQuerySchema(NAME_CURSOR, QUEUE_FILTERS),
      response: {
        200: createListSchema(createGroupSchema(approvalSchema), {
          totalCount: z.int(),
        }),
      },
    },
    handler: ({context, query}) => listApprovalGroups(context, query),
  });

  server.get('/approvals/summary', {
    schema: {
      summary: 'Count the pending requests for the caller by type',
      querystring: z.object({scope: scopeSchema}),
      response: {200: approvalSummarySchema},
    },
    handler: ({context, query}) => getApprovalSummary(context, query.scope),
  });

  server.get('/admin/approvers', {
    schema: {
      summary: "Count the company's pending and overdue requests by approver",
      response: {200: z.object({items: z.array(approverSchema)})},
    },
    handler: ({context}) => listApprovers(context),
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
    handler: ({context, body}) => approveRequests(context, body),
  });

  server.put('/me/approval-reminders', {
    schema: {
      summary: 'Turn the daily e-mail about waiting requests on or off',
      body: reminderSettingSchema,
      response: {200: reminderSettingSchema},
    },
    handler: ({context, body}) => saveReminderSetting(context, body),
  });
}
