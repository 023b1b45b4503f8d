import {
  createListQuerySchema,
  createListSchema,
  NAME_CURSOR,
} from '../../lib/pagination.js';
import {
  idParamsSchema,
  MAX_CURRENCY_DIGITS,
  noContentResponse,
} from '../../lib/routeSchemas.js';
import {runCompanyCommand} from '../access/commands.js';
import {
  addEntry,
  deleteEntry,
  editEntry,
  listEntries,
} from './catalog.service.js';
import {CATALOGS} from './catalogs.js';

export default async function registerCatalogRoutes(server) {
  for (const catalog of Object.values(CATALOGS)) {
    const {path, label, entrySchema} = catalog;
    const inputSchema = catalog.createInputSchema(MAX_CURRENCY_DIGITS);

    server.get(path, {
      schema: {
        summary: `List each ${label} by ${catalog.sortField}`,
        querystring: createListQuerySchema(NAME_CURSOR),
        response: {200: createListSchema(entrySchema)},
      },
      handler: ({context, query}) => listEntries(context, catalog, query),
    });

    server.post(path, {
      schema: {
        summary: `Add a ${label}`,
        body: inputSchema,
        response: {201: entrySchema},
      },
      handler: ({context, body}) =>
        runCompanyCommand(context, addEntry, catalog, body),
    });

    server.patch(`${path}/:id`, {
      schema: {
        summary: `Edit a ${label}`,
        params: idParamsSchema,
        body: inputSchema.partial(),
        response: {200: entrySchema},
      },
      handler: ({context, params, body}) =>
        runCompanyCommand(context, editEntry, catalog, params.id, body),
    });

    server.delete(`${path}/:id`, {
      schema: {
        summary: `Delete a ${label}`,
        params: idParamsSchema,
        response: noContentResponse,
      },
      handler: ({context, params}) =>
        runCompanyCommand(context, deleteEntry, catalog, params.id),
    });
  }
}
