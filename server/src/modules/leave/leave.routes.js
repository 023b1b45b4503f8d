import {leaveEntitlementSchema} from '@tallyday/domain/leave/leave';
import {
  dateSchema,
  idSchema,
  yearSchema,
} from '@tallyday/domain/common/validation';
import {z} from 'zod';
import {
  createListQuerySchema,
  createListSchema,
  NAME_CURSOR,
} from '../../lib/pagination.js';
import {idParamsSchema} from '../../lib/routeSchemas.js';
import {runEmployeeCommand} from '../access/commands.js';
import {setEntitlement} from './entitlements.service.js';
import {leaveBalanceSchema, leaveSpanSchema} from './leave.schemas.js';
import {listLeaveBalances} from './leave.service.js';
import {listUpcomingLeave} from './leaveSpans.service.js';

export default async function registerLeaveRoutes(server) {
  server.get('/leave-balances', {
    schema: {
      summary: "List a person's leave balances of one year",
      querystring: createListQuerySchema(NAME_CURSOR, {
        year: z.coerce.number('Choose a year.').pipe(yearSchema).optional(),
        employeeId: idSchema.optional(),
      }),
      response: {200: createListSchema(leaveBalanceSchema)},
    },
    handler: ({context, query}) => listLeaveBalances(context, query),
  });

  server.get('/team/leave', {
    schema: {
      summary:
        "List the team's pending and approved leave of the next two weeks",
      querystring: createListQuerySchema([dateSchema, idSchema]),
      response: {200: createListSchema(leaveSpanSchema)},
    },
    handler: ({context, query}) => listUpcomingLeave(context, query),
  });

  server.put('/admin/people/:id/leave-entitlement', {
    schema: {
      summary: "Set a person's days of one leave type and year",
      params: idParamsSchema,
      body: leaveEntitlementSchema,
      response: {200: leaveBalanceSchema},
    },
    handler: ({context, params, body}) =>
      runEmployeeCommand(context, params.id, setEntitlement, params.id, body),
  });
}
