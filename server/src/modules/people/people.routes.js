import {
  createPersonChangesSchema,
  createPersonSchema,
} from '@tallyday/domain/people/person';
import {z} from 'zod';
import {
  createListQuerySchema,
  createListSchema,
  NAME_CURSOR,
} from '../../lib/pagination.js';
import {
  idParamsSchema,
  MAX_CURRENCY_DIGITS,
  noContentResponse,
  searchSchema,
} from '../../lib/routeSchemas.js';
import {runCompanyCommand} from '../access/commands.js';
import {personSchema} from './people.schemas.js';
import {
  addPerson,
  editPerson,
  getPerson,
  listPeople,
  resendInvitation,
} from './people.service.js';

export default async function registerPeopleRoutes(server) {
  server.get('/admin/people', {
    schema: {
      summary: 'List people by name',
      querystring: createListQuerySchema(NAME_CURSOR, {
        search: searchSchema,
        active: z.stringbool('Use true or false.').optional(),
      }),
      response: {200: createListSchema(personSchema)},
    },
    handler: ({context, query}) => listPeople(context, query),
  });

  server.post('/admin/people', {
    schema: {
      summary: 'Add a person and mail their invitation',
      body: createPersonSchema(MAX_CURRENCY_DIGITS),
      response: {201: personSchema},
    },
    handler: ({context, body}) => runCompanyCommand(context, addPerson, body),
  });

  server.get('/admin/people/:id', {
    schema: {
      summary: 'Get a person',
      params: idParamsSchema,
      response: {200: personSchema},
    },
    handler: ({context, params}) => getPerson(context, params.id),
  });

  server.patch('/admin/people/:id', {
    schema: {
      summary: 'Edit, deactivate or reactivate a person',
      params: idParamsSchema,
      body: createPersonChangesSchema(MAX_CURRENCY_DIGITS),
      response: {200: personSchema},
    },
    handler: ({context, params, body}) =>
      runCompanyCommand(context, editPerson, params.id, body),
  });

  server.post('/admin/people/:id/invitation', {
    schema: {
      summary: 'Mail a new invitation code',
      params: idParamsSchema,
      response: noContentResponse,
    },
    handler: ({context, params}) =>
      runCompanyCommand(context, resendInvitation, params.id),
  });
}
