import {delegationSchema} from '@tallyday/domain/delegation/delegation';
import {z} from 'zod';
import {
  createListQuerySchema,
  createListSchema,
  NAME_CURSOR,
} from '../../lib/pagination.js';
import {
  idField,
  noContentResponse,
  searchSchema,
} from '../../lib/routeSchemas.js';
import {runCompanyCommand} from '../access/commands.js';
import {
  delegationsSchema,
  storedDelegationSchema,
} from './delegation.schemas.js';
import {
  endDelegation,
  getDelegations,
  listColleagues,
  setDelegation,
} from './delegation.service.js';

export default async function registerDelegationRoutes(server) {
  server.get('/me/delegation', {
    schema: {
      summary: 'Get the delegations by and to the caller that have not ended',
      response: {200: delegationsSchema},
    },
    handler: ({context}) => getDelegations(context),
  });

  server.put('/me/delegation', {
    schema: {
      summary: "Let a colleague decide the caller's queue on some dates",
      body: delegationSchema,
      response: {200: storedDelegationSchema},
    },
    handler: ({context, body}) =>
      runCompanyCommand(context, setDelegation, body),
  });

  server.delete('/me/delegation', {
    schema: {
      summary: "End the caller's delegation",
      response: noContentResponse,
    },
    handler: ({context}) => runCompanyCommand(context, endDelegation),
  });

  server.get('/me/colleagues', {
    schema: {
      summary: 'List the names of the people whom the caller can delegate to',
      querystring: createListQuerySchema(NAME_CURSOR, {search: searchSchema}),
      response: {
        200: createListSchema(z.object({id: idField, name: z.string()})),
      },
    },
    handler: ({context, query}) => listColleagues(context, query),
  });
}
