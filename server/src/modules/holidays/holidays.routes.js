import path from 'node:path';
import {
  createOptionalTextSchema,
  yearSchema,
} from '@tallyday/domain/common/validation';
import {holidayBatchSchema} from '@tallyday/domain/holidays/holidayBatch';
import {z} from 'zod';
import {createProcessPool} from '../../lib/poolOfProcesses.js';
import {runCompanyCommand} from '../access/commands.js';
import {CATALOGS} from '../settings/catalogs.js';
import {addHolidays, listPublicHolidays} from './holidays.service.js';

const codeSchema = createOptionalTextSchema(10);
const placesSchema = z.array(z.object({code: z.string(), name: z.string()}));

const publicHolidaysSchema = z.object({
  year: z.int(),
  country: z.string().nullable(),
  region: z.string().nullable(),
  countries: placesSchema,
  regions: placesSchema,
  holidays: z.array(
    z.object({date: z.string(), name: z.string(), isDayOff: z.boolean()}),
  ),
});

export default async function registerHolidayRoutes(server) {
  const holidayPool = createProcessPool({
    filename: path.join(import.meta.dirname, 'holidayWorker.js'),
    processCount: 1,
    logger: server.log,
  });
  server.addHook('onClose', () => holidayPool.close());

  server.get('/admin/public-holidays', {
    schema: {
      summary:
        "List a year's public holidays, from date-holidays (CC BY-SA 4.0)",
      querystring: z.object({
        year: z.coerce.number('Choose a year.').pipe(yearSchema).optional(),
        country: codeSchema,
        region: codeSchema,
      }),
      response: {200: publicHolidaysSchema},
    },
    handler: ({context, query}) =>
      listPublicHolidays(context, holidayPool, query),
  });

  server.post('/admin/holidays/batch', {
    schema: {
      summary: 'Add several holidays, skipping dates that are holidays already',
      body: holidayBatchSchema,
      response: {
        200: z.object({items: z.array(CATALOGS.holidays.entrySchema)}),
      },
    },
    handler: ({context, body}) =>
      runCompanyCommand(context, addHolidays, body.holidays),
  });
}
