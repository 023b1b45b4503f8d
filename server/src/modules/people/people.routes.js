import {idempotencyKeySchema} from '@tallyday/domain/common/validation';
import {
  createPersonChangesSchema,
  createPersonSchema,
} from '@tallyday/domain/people/person';
import {DEFAULT_PERSON_TERMS} from '@tallyday/domain/people/personChanges';
import {z} from 'zod';
import {createAdditionHandler} from '../../lib/idempotency.js';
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
import {createDatedValueSchema} from '../terms/terms.schemas.js';
import {personDetailSchema, personSchema} from './people.schemas.js';
import {
  addPerson,
  editPerson,
  getPerson,
  listPeople,
  removePersonTerm,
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
      body: createPersonSchema(MAX_CURRENCY_DIGITS).extend({
        idempotencyKey: idempotencyKeySchema,
      }),
      response: {200: personDetailSchema, 201: personDetailSchema},
    },
    handler: createAdditionHandler((context, body) =>
      runCompanyCommand(context, addPerson, body),
    ),
  });

  server.get('/admin/people/:id', {
    schema: {
      summary: 'Get a person',
      params: idParamsSchema,
      response: {200: personDetailSchema},
    },
    handler: ({context, params}) => getPerson(context, params.id),
  });

  server.patch('/admin/people/:id', {
    schema: {
      summary: 'Edit, deactivate or reactivate a person',
      params: idParamsSchema,
      body: createPersonChangesSchema(MAX_CURRENCY_DIGITS),
      response: {200: personDetailSchema},
    },
    handler: ({context, params, body}) =>
      runCompanyCommand(context, editPerson, params.id, body),
  });

  server.delete('/admin/people/:id/terms/:field/:effectiveDate', {
    schema: {
      summary: "Remove a dated value from a person's terms",
      params: createDatedValueSchema(Object.keys(DEFAULT_PERSON_TERMS)).extend(
        idParamsSchema.shape,
      ),
      response: {200: personDetailSchema},
    },
    handler: ({context, params}) =>
      runCompanyCommand(context, removePersonTerm, params),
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
