import {parseFields} from '@tallyday/domain/common/validation';
import createSerializer from 'fast-json-stringify';
import fastifyPlugin from 'fastify-plugin';
import {z} from 'zod';
import {NotFoundError, ValidationError} from '../lib/errors.js';

// `?month=` means the same as no `month` parameter.
function omitBlankValues(query) {
  return Object.fromEntries(
    Object.entries(query).filter(([, value]) => value !== ''),
  );
}

function compileValidator({schema, httpPart}) {
  return input => {
    const {value, fields} = parseFields(
      schema,
      httpPart === 'querystring' ? omitBlankValues(input) : (input ?? {}),
    );
    if (!fields) {
      return {value};
    }
    return {
      error:
        httpPart === 'params'
          ? new NotFoundError()
          : new ValidationError(fields),
    };
  };
}

// Ids, dates and instants hold no user text, and nothing that JSON escapes.
function skipEscaping({jsonSchema}) {
  if (['uuid', 'date', 'date-time'].includes(jsonSchema.format)) {
    jsonSchema.format = 'unsafe';
  }
}

// The serializer writes declared properties only, so a column that a response
// schema omits cannot leak. The OpenAPI 3.0 target marks null with `nullable`,
// which serializes without the validation pass that `anyOf` needs.
function compileSerializer({schema}) {
  // Compiled on first use: each serializer holds its own Ajv instance.
  let serialize;
  return data =>
    (serialize ??= createSerializer(
      z.toJSONSchema(schema, {target: 'openapi-3.0', override: skipEscaping}),
    ))(data);
}

function applyDeclaredStatus(route) {
  const statusCodes = Object.keys(route.schema.response).map(Number);
  if (statusCodes.length === 1 && statusCodes[0] !== 200) {
    const {handler} = route;
    route.handler = (request, reply) =>
      handler(request, reply.code(statusCodes[0]));
  }
}

/**
 * Lets routes declare their request and response schemas with zod. A route that
 * declares one response answers with that status.
 */
export const schemasPlugin = fastifyPlugin(async server => {
  server.setValidatorCompiler(compileValidator);
  server.setSerializerCompiler(compileSerializer);
  server.addHook('onRoute', applyDeclaredStatus);
});
