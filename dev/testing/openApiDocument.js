import {STATUS_CODES} from 'node:http';
import path from 'node:path';
import swagger from '@fastify/swagger';
import fastifyPlugin from 'fastify-plugin';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {composition} from '../../server/src/composition/index.js';
import {MAX_CURRENCY_DIGITS} from '../../server/src/lib/routeSchemas.js';
import {
  daySchema,
  recordSchema,
} from '../../server/src/modules/attendance/attendance.schemas.js';
import {
  payLineSchema,
  payRunSchema,
} from '../../server/src/modules/pay/pay.schemas.js';
import {personSchema} from '../../server/src/modules/people/people.schemas.js';
import {createRequestTypeSchemas} from './requestTypeSchemas.js';
import {startTestServer} from './testServer.js';

export const OPENAPI_FILE = path.join(
  import.meta.dirname,
  '../../docs/openapi.json',
);

const TYPE_SCHEMAS = Object.entries(
  createRequestTypeSchemas(MAX_CURRENCY_DIGITS),
);

const errorSchema = z.looseObject({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

// A registered schema is written once, under `components`.
for (const [id, schema] of Object.entries({
  AttendanceDay: daySchema,
  AttendanceRecord: recordSchema,
  Error: errorSchema,
  PayLine: payLineSchema,
  PayRun: payRunSchema,
  Person: personSchema,
  Request: composition.requestRegistry.schemas.request,
})) {
  z.globalRegistry.add(schema, {id});
}

function removeDefaults(shape) {
  return Object.fromEntries(
    Object.entries(shape).map(([name, field]) => [
      name,
      field instanceof z.ZodDefault ? field.unwrap().optional() : field,
    ]),
  );
}

/** Completes the bodies that a handler parses, given the route's own schema. */
const BODY_BUILDERS = {
  'POST /requests': body =>
    z.union(
      TYPE_SCHEMAS.flatMap(([type, {submission, draft}]) => {
        const typedBody = body.extend({type: z.literal(type)});
        return [
          typedBody.extend(submission.shape).meta({title: type}),
          typedBody
            .extend({...draft.shape, isDraft: z.literal(true)})
            .meta({title: `${type} draft`}),
        ];
      }),
    ),
  'PATCH /requests/:id': body =>
    z.union(
      TYPE_SCHEMAS.map(([type, {draft}]) =>
        body
          .extend({
            ...removeDefaults(draft.shape),
            type: z.literal(type).optional(),
          })
          .meta({
            title: `${type} draft`,
            description:
              'An omitted field keeps its value, and null clears it.',
          }),
      ),
    ),
  'POST /uploads': () => z.object({file: z.file()}),
};

function describeResponse(statusCode, schema, mediaType = 'application/json') {
  const description = STATUS_CODES[statusCode] ?? 'Error';
  return statusCode === '204'
    ? z.undefined().meta({description})
    : {description, content: {[mediaType]: {schema}}};
}

function transformRoute({schema, route, ...document}) {
  const buildBody = BODY_BUILDERS[`${route.method} ${route.url}`];
  const responses = Object.entries({...schema.response, default: errorSchema});
  return jsonSchemaTransform({
    ...document,
    schema: {
      ...schema,
      tags: [route.url.match(/^\/((admin\/)?[^/]+)/)[1]],
      security: route.config?.isPublic && [],
      body: buildBody ? buildBody(schema.body) : schema.body,
      response: Object.fromEntries(
        responses.map(([statusCode, responseSchema]) => [
          statusCode,
          describeResponse(
            statusCode,
            responseSchema,
            statusCode === '200' ? schema.produces?.[0] : undefined,
          ),
        ]),
      ),
    },
  });
}

// The transform also adds an input variant of each component, which no route uses.
function transformDocument(document) {
  const {components, ...rest} = jsonSchemaTransformObject(document);
  const schemas = Object.entries(components.schemas).filter(
    ([id]) => !id.endsWith('Input'),
  );
  return {
    ...rest,
    components: {...components, schemas: Object.fromEntries(schemas)},
  };
}

/** Builds the server on a temporary database, and describes its routes. */
export async function buildOpenApiDocument() {
  const options = {
    openapi: {
      openapi: '3.0.3',
      info: {title: 'Tallyday API', version: '1'},
      components: {
        securitySchemes: {
          bearer: {type: 'http', scheme: 'bearer', bearerFormat: 'JWT'},
        },
      },
      security: [{bearer: []}],
    },
    transform: transformRoute,
    transformObject: transformDocument,
  };
  const backend = await startTestServer({
    plugins: [fastifyPlugin(async server => server.register(swagger, options))],
  });
  try {
    return JSON.parse(JSON.stringify(backend.server.swagger()));
  } finally {
    await backend.close();
  }
}
