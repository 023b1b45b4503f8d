import createSerializer from 'fast-json-stringify';
import fastifyPlugin from 'fastify-plugin';
import {validatorCompiler} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {NotFoundError, ValidationError} from '../lib/errors.js';

// `?month=` means the same as no `month` parameter, and no body the same as `{}`.
async function normalizeInput(request) {
  request.query = Object.fromEntries(
    Object.entries(request.query).filter(([, value]) => value !== ''),
  );
  request.body ??= {};
}

function createInputError(issues, httpPart) {
  if (httpPart === 'params') {
    return new NotFoundError();
  }
  const fields = {};
  for (const {instancePath, message} of issues) {
    fields[instancePath.split('/')[1] || 'body'] ??= message;
  }
  return new ValidationError(fields);
}

// fast-json-stringify does not escape a string that has a date or time `format`.
function removeFormat({jsonSchema}) {
  delete jsonSchema.format;
}

// The type provider's serializer takes 2.3 times as long, and with it the month
// and the queue reach 0.11 and 0.12 of the baseline against budgets of 0.15 and 0.17.
// Like it, this one writes declared properties only. The OpenAPI 3.0 target marks
// null with `nullable`, which needs no validation pass, unlike `anyOf`.
function compileSerializer({schema}) {
  // Compiled on first use: each serializer holds its own Ajv instance.
  let serialize;
  return data =>
    (serialize ??= createSerializer(
      z.toJSONSchema(schema, {target: 'openapi-3.0', override: removeFormat}),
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
  server.setValidatorCompiler(validatorCompiler);
  server.setSchemaErrorFormatter(createInputError);
  server.setSerializerCompiler(compileSerializer);
  server.addHook('preValidation', normalizeInput);
  server.addHook('onRoute', applyDeclaredStatus);
});
