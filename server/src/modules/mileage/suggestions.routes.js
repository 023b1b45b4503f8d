import {dateSchema} from '@tallyday/domain/common/validation';
import {z} from 'zod';
import {
  createListQuerySchema,
  createListSchema,
  NAME_CURSOR,
} from '../../lib/pagination.js';
import {requestReferenceSchema} from '../requests/requestReference.schemas.js';
import {legSchema, periodTotalSchema} from './mileage.schemas.js';
import {getSuggestions, listRoutes} from './suggestions.service.js';

const [placeKeySchema] = NAME_CURSOR;
const ROUTE_CURSOR = [z.int(), dateSchema, placeKeySchema, placeKeySchema];

const routeSchema = z.object({
  fromPlace: z.string(),
  toPlace: z.string(),
  legs: z.array(legSchema.pick({toPlace: true, distance: true})),
  distance: z.number(),
  km: z.number(),
  isRoundTrip: z.boolean(),
  commuteDistance: z.number().nullable(),
  purpose: z.string(),
  tripCount: z.int(),
});

const suggestionsSchema = z.object({
  places: z.array(z.string()),
  knownDistances: z.array(
    z.object({
      placeKeys: z.array(z.string()),
      distance: z.number(),
      isApproved: z.boolean(),
    }),
  ),
  stops: z.array(
    z.object({name: z.string(), lat: z.number(), lng: z.number()}),
  ),
  odometers: z.array(
    z.object({
      vehicleTypeId: z.string(),
      date: z.string(),
      reading: z.number(),
    }),
  ),
  periodTotals: z.array(periodTotalSchema),
  // They identify a queued trip that `periodTotals` already counts.
  latestTrips: z.array(requestReferenceSchema),
  lastOdometer: z.number().nullable(),
  lastPurpose: z.string().nullable(),
  lastVehicleTypeId: z.string().nullable(),
});

export default async function registerSuggestionRoutes(server) {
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
      summary: "Get what the trip form fills in from the caller's trips",
      response: {200: suggestionsSchema},
    },
    handler: ({context}) => getSuggestions(context),
  });
}
