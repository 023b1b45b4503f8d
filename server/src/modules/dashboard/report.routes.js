import {dateSchema, monthSchema} from '@tallyday/domain/common/validation';
import {z} from 'zod';
import {csvRouteSchema, sendCsv} from '../../lib/csv.js';
import {
  createListQuerySchema,
  createListSchema,
  NAME_CURSOR,
} from '../../lib/pagination.js';
import {dateField, idField} from '../../lib/routeSchemas.js';
import {EXCEPTION_KINDS, listExceptions} from './exceptions.service.js';
import {getMonthReport} from './report.service.js';
import {prepareReportExport} from './reportExport.service.js';

const MONTH_FILTER = {month: monthSchema.optional()};

const totalsSchema = z.object({
  presentCount: z.int(),
  lateCount: z.int(),
  absentCount: z.int(),
  workedMinutes: z.int(),
  missingPunchCount: z.int(),
});

const reportRowSchema = z.object({
  employeeId: idField,
  employeeName: z.string(),
  needsReview: z.boolean(),
  ...totalsSchema.shape,
  lateMinutes: z.int(),
  leaveDays: z.number(),
  overtimeHours: z.number(),
});

const kindSchema = z.enum(
  EXCEPTION_KINDS,
  `Use one of ${EXCEPTION_KINDS.join(', ')}.`,
);

const exceptionSchema = z.object({
  kind: kindSchema,
  employeeId: idField,
  employeeName: z.string(),
  date: dateField,
  leaveRequestIds: z.array(idField),
});

export default async function registerReportRoutes(server) {
  server.get('/timesheet', {
    schema: {
      summary:
        "List each person's month: those with an absence or a missing punch first, then by name",
      querystring: createListQuerySchema(
        [...NAME_CURSOR, z.boolean()],
        MONTH_FILTER,
      ),
      response: {
        200: createListSchema(reportRowSchema, {
          month: z.string(),
          totals: totalsSchema,
        }),
      },
    },
    handler: ({context, query}) => getMonthReport(context, query),
  });

  server.get('/timesheet/export', {
    schema: {
      summary: 'Download a month as CSV, with a row per person and date',
      querystring: z.object(MONTH_FILTER),
      ...csvRouteSchema,
    },
    handler: async ({context, query}, reply) =>
      sendCsv(reply, await prepareReportExport(context, query)),
  });

  server.get('/timesheet/exceptions', {
    schema: {
      summary:
        "List and count a month's absences, missing punches and days worked during leave",
      querystring: createListQuerySchema(
        [...NAME_CURSOR, dateSchema, kindSchema],
        {...MONTH_FILTER, kind: kindSchema.optional()},
      ),
      response: {
        200: createListSchema(exceptionSchema, {
          counts: z.object(
            Object.fromEntries(EXCEPTION_KINDS.map(kind => [kind, z.int()])),
          ),
        }),
      },
    },
    handler: ({context, query}) => listExceptions(context, query),
  });
}
