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
import {
  getMonthSummary,
  getSuggestions,
  listRoutes,
} from './mileage.service.js';
import {prepareMileageExport} from './mileageExport.service.js';

const [placeKeySchema] = NAME_CURSOR;
const ROUTE_CURSOR = [z.int(), dateSchema, placeKeySchema, placeKeySchema];

const routeSchema = z.object({
  fromPlace: z.string(),
  toPlace: z.string(),
  km: z.number(),
  isRoundTrip: z.boolean(),
  purpose: z.string(),
  tripCount: z.int(),
});

const totalsSchema = z.object({
  tripCount: z.int(),
  km: z.number(),
  amount: z.number(),
});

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

export default async function registerMileageRoutes(server) {
  server.get('/mileage/routes', {
    schema: {
      summary: "List the caller's routes, most used first",
      querystring: createListQuerySchema(ROUTE_CURSOR),
      response: {200: createListSchema(routeSchema)},
    },
    handler: ({context, query}) => listRoutes(context, query),
  });

  server.get('/mileage/suggestions', {
    schema: {
      summary: "Get the caller's places and last odometer reading",
      response: {
        200: z.object({
          places: z.array(z.string()),
          lastOdometer: z.number().nullable(),
        }),
      },
    },
    handler: ({context}) => getSuggestions(context),
  });

  server.get('/mileage/summary', {
    schema: {
      summary: "Total a person's trips of one month by status",
      querystring: z.object({
        month: monthSchema.optional(),
        employeeId: idSchema.optional(),
      }),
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
