import {dateSchema} from '@tallyday/domain/common/validation';
import {
  openingDistanceSchema,
  rateTableSchema,
} from '@tallyday/domain/mileage/rates';
import {z} from 'zod';
import {idParamsSchema} from '../../lib/routeSchemas.js';
import {runCompanyCommand, runEmployeeCommand} from '../access/commands.js';
import {CATALOGS} from '../settings/catalogs.js';
import {periodTotalSchema} from './mileage.schemas.js';
import {
  listOpeningDistances,
  previewOpeningDistance,
  setOpeningDistance,
} from './openingDistances.service.js';
import {addRateTable} from './rates.service.js';

export default async function registerRateRoutes(server) {
  server.post('/admin/vehicle-types/:id/rates', {
    schema: {
      summary: 'Give a vehicle type a rate table from a date',
      params: idParamsSchema,
      body: rateTableSchema,
      response: {201: CATALOGS.vehicleTypes.entrySchema},
    },
    handler: ({context, params, body}) =>
      runCompanyCommand(context, addRateTable, params.id, body),
  });

  server.get('/admin/people/:id/opening-distances', {
    schema: {
      summary: "List a person's distance towards each vehicle type's tiers",
      params: idParamsSchema,
      querystring: z.object({date: dateSchema.optional()}),
      response: {200: z.object({items: z.array(periodTotalSchema)})},
    },
    handler: ({context, params, query}) =>
      listOpeningDistances(context, params.id, query.date),
  });

  server.post('/admin/people/:id/opening-distances/preview', {
    schema: {
      summary: 'Total the trips that an opening distance would reprice',
      params: idParamsSchema,
      body: openingDistanceSchema,
      response: {
        200: z.object({
          tripCount: z.int(),
          oldAmount: z.number(),
          newAmount: z.number(),
        }),
      },
    },
    handler: ({context, params, body}) =>
      previewOpeningDistance(context, params.id, body),
  });

  server.put('/admin/people/:id/opening-distances', {
    schema: {
      summary:
        'Set the distance that a person drove in a period outside Tallyday',
      params: idParamsSchema,
      body: openingDistanceSchema,
      response: {200: periodTotalSchema},
    },
    handler: ({context, params, body}) =>
      runEmployeeCommand(
        context,
        params.id,
        setOpeningDistance,
        params.id,
        body,
      ),
  });
}
