import {COUNT_FIELD_BY_FILTER} from '@tallyday/domain/attendance/totals';
import {z} from 'zod';
import {
  createListQuerySchema,
  createListSchema,
  NAME_CURSOR,
} from '../../lib/pagination.js';
import {searchSchema} from '../../lib/routeSchemas.js';
import {daySchema} from '../attendance/attendance.schemas.js';
import {listTeam} from './team.service.js';

const STATUS_FILTERS = [...Object.keys(COUNT_FIELD_BY_FILTER), 'missingPunch'];

const teamMemberSchema = z.object({
  id: z.string(),
  name: z.string(),
  today: daySchema,
  workStart: z.string(),
  isDueToday: z.boolean(),
  leaveEndDate: z.string().nullable(),
  upcomingStartDate: z.string().nullable(),
  missingPunchDates: z.array(z.string()),
});

export default async function registerTeamRoutes(server) {
  server.get('/team', {
    schema: {
      summary: "List the caller's reports, or for HR the company, by name",
      querystring: createListQuerySchema(NAME_CURSOR, {
        search: searchSchema,
        status: z
          .enum(STATUS_FILTERS, `Use one of ${STATUS_FILTERS.join(', ')}.`)
          .optional(),
      }),
      response: {
        200: createListSchema(teamMemberSchema, {
          missingPunchPeopleCount: z.int(),
        }),
      },
    },
    handler: ({context, query}) => listTeam(context, query),
  });
}
