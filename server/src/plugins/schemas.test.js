import Fastify from 'fastify';
import {expect, test} from 'vitest';
import {z} from 'zod';
import {dateField, idField, instantField} from '../lib/routeSchemas.js';
import {schemasPlugin} from './schemas.js';

test('a response escapes every string and omits undeclared properties', async () => {
  const text = '","injected":"\\\n';
  const expected = {id: text, date: text, instant: text};
  const server = Fastify();
  await server.register(schemasPlugin);
  server.get('/', {
    schema: {
      response: {
        200: z.object({id: idField, date: dateField, instant: instantField}),
      },
    },
    handler: () => ({...expected, passwordHash: 'secret'}),
  });
  expect((await server.inject('/')).json()).toEqual(expected);
});
