import {
  dateSchema,
  idempotencyKeySchema,
} from '@tallyday/domain/common/validation';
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
} from '../../lib/routeSchemas.js';
import {runCompanyCommand} from '../access/commands.js';
import {createDatedValueSchema} from '../terms/terms.schemas.js';
import {
  addEntry,
  deleteEntry,
  editEntry,
  listEntries,
  removeEntryTerm,
} from './catalog.service.js';
import {CATALOGS} from './catalogs.js';

export default async function registerCatalogRoutes(server) {
  for (const catalog of Object.values(CATALOGS)) {
    const {path, label, entrySchema, datedFields} = catalog;
    const hasTerms = datedFields.length > 0;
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
        body: inputSchema.extend({idempotencyKey: idempotencyKeySchema}),
        response: {200: entrySchema, 201: entrySchema},
      },
      handler: createAdditionHandler((context, body) =>
        runCompanyCommand(context, addEntry, catalog, body),
      ),
    });

    server.patch(`${path}/:id`, {
      schema: {
        summary: `Edit a ${label}`,
        params: idParamsSchema,
        body: inputSchema
          .extend(hasTerms ? {effectiveDate: dateSchema.nullable()} : {})
          .partial(),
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

    if (hasTerms) {
      server.delete(`${path}/:id/terms/:field/:effectiveDate`, {
        schema: {
          summary: `Remove a dated value from a ${label}`,
          params: createDatedValueSchema(datedFields).extend(
            idParamsSchema.shape,
          ),
          response: {200: entrySchema},
        },
        handler: ({context, params}) =>
          runCompanyCommand(context, removeEntryTerm, catalog, params),
      });
    }
  }
}
