import {readFile} from 'node:fs/promises';
import {expect, test} from 'vitest';
import {buildOpenApiDocument, OPENAPI_FILE} from './testing/openApiDocument.js';

const document = JSON.parse(await readFile(OPENAPI_FILE, 'utf8'));

test('docs/openapi.json is current; `npm run openapi` updates it', async () => {
  expect(document).toEqual(await buildOpenApiDocument());
});

test('it has the required fields of each request type', () => {
  const {anyOf} =
    document.paths['/requests'].post.requestBody.content['application/json']
      .schema;
  expect(
    anyOf.map(({title, required}) => `${title}: ${required.join(' ')}`),
  ).toEqual([
    'mileage: type date fromPlace purpose',
    'mileage draft: type isDraft',
    'leave: type leaveTypeId startDate endDate',
    'leave draft: type isDraft',
    'claim: type attachments categoryId date amount reason',
    'claim draft: type isDraft',
    'overtime: type date startTime endTime reason',
    'overtime draft: type isDraft',
    'punch_correction: type reason deviceTime',
    'punch_correction draft: type isDraft',
  ]);
});

test('it has the bearer scheme and the error shape', () => {
  expect(document).toMatchObject({
    security: [{bearer: []}],
    components: {
      securitySchemes: {bearer: {scheme: 'bearer'}},
      schemas: {Error: {required: ['code', 'message']}},
    },
  });
  const {security, responses} = document.paths['/auth/login'].post;
  expect(security).toEqual([]);
  expect(responses.default.content['application/json'].schema).toEqual({
    $ref: '#/components/schemas/Error',
  });
  expect(document.paths['/me'].get).not.toHaveProperty('security');
});
