import {
  dateSchema,
  idSchema,
  monthSchema,
} from '@tallyday/domain/common/validation';
import {z} from 'zod';
import {csvRouteSchema, sendCsv} from '../../lib/csv.js';
import {
  createListQuerySchema,
  createListSchema,
  NAME_CURSOR,
} from '../../lib/pagination.js';
import {ownerFilterFields} from '../requests/requests.schemas.js';
import {totalsSchema} from './mileage.schemas.js';
import {
  getMonthReport,
  getMonthSummary,
  getStatement,
} from './mileage.service.js';
import {prepareMileageExport} from './mileageExport.service.js';

const personMonthSchema = z.object({
  month: monthSchema.optional(),
  employeeId: idSchema.optional(),
});

const reportTotalsSchema = totalsSchema.extend({pendingAmount: z.number()});

const exportQuerySchema = z
  .object({
    ...ownerFilterFields,
    startDate: dateSchema.optional(),
    endDate: dateSchema.optional(),
  })
  .refine(
    ({startDate, endDate}) => !startDate || !endDate || startDate <= endDate,
    {path: ['endDate'], error: 'The end date cannot be before the start date.'},
  );

export default async function registerMileageRoutes(server, {requestRegistry}) {
  server.get('/mileage/summary', {
    schema: {
      summary: "Total a person's trips of one month by status",
      querystring: personMonthSchema,
      response: {
        200: z.object({
          month: z.string(),
          pending: totalsSchema,
          approved: totalsSchema,
          paid: totalsSchema,
          rejected: totalsSchema,
        }),
      },
    },
    handler: ({context, query}) => getMonthSummary(context, query),
  });

  server.get('/mileage/statement', {
    schema: {
      summary:
        "Get a person's pending and approved trips of one month, by date",
      querystring: personMonthSchema,
      response: {
        200: z.object({
          month: z.string(),
          issueDate: z.string(),
          companyName: z.string(),
          employeeName: z.string(),
          staffNumber: z.string().nullable(),
          trips: z.array(requestRegistry.schemas.request),
        }),
      },
    },
    handler: ({context, query}) => getStatement(context, query),
  });

  server.get('/mileage/report', {
    schema: {
      summary:
        "Total a month's pending and approved trips for each person in the caller's team",
      querystring: createListQuerySchema(NAME_CURSOR, {
        month: monthSchema.optional(),
      }),
      response: {
        200: createListSchema(
          reportTotalsSchema.extend({
            id: z.string(),
            employeeId: z.string(),
            employeeName: z.string(),
          }),
          {month: z.string(), totals: reportTotalsSchema},
        ),
      },
    },
    handler: ({context, query}) => getMonthReport(context, query),
  });

  server.get('/mileage/export', {
    schema: {
      summary: 'Export submitted trips as CSV, by date',
      querystring: exportQuerySchema,
      ...csvRouteSchema,
    },
    handler: async ({context, query}, reply) =>
      sendCsv(reply, await prepareMileageExport(context, query)),
  });
}
