import {expect, test} from 'vitest';
import {createRandom} from '../../dev/random.js';
import {createRequestTypeSchemas} from '../../dev/testing/requestTypeSchemas.js';
import {listBodyValues, listUrlValues} from './support/candidateValues.js';
import {ID} from './support/fieldRules.js';
import {ROUTE_CASES} from './support/routeCases.js';
import {sendCall, useRouteFixture} from './support/routeFixture.js';

const SEED = 20260601;
const TYPE_SCHEMAS = createRequestTypeSchemas(2);

const {fixture, routeSchemas} = useRouteFixture();

/** A path parameter is an id unless `fields` has a rule of its name. */
function listFields({route, fields}) {
  const parameterNames = route.match(/(?<=:)\w+/g) ?? [];
  const inputPart = routeSchemas.get(route).querystring ? 'query' : 'body';
  return Object.entries({
    ...Object.fromEntries(parameterNames.map(name => [name, ID])),
    ...fields,
  }).map(([name, rule]) => ({
    part: parameterNames.includes(name) ? 'params' : inputPart,
    name,
    rule,
  }));
}

function getExpectedError({part, name}) {
  return part === 'params'
    ? {status: 404, body: {code: 'not_found'}}
    : {
        status: 422,
        body: {code: 'validation_failed', fields: {[name]: expect.any(String)}},
      };
}

// Other variants of a route have the same fields.
const CASES = ROUTE_CASES.filter(
  ({title, route, fields}) => title === route || fields,
);

test('every route of the route table is covered', () => {
  expect(new Set(CASES.map(({route}) => route))).toEqual(
    new Set(routeSchemas.keys()),
  );
});

// The server's schemas supply field names only, never an expected result.
test('every input field has a rule in server/test/cases/', () => {
  const declaredFields = CASES.flatMap(({title, route, fields = {}}) =>
    Object.keys(fields).flatMap(name => [
      `${route}: ${name}`,
      `${title}: ${name}`,
    ]),
  );
  const serverFields = [
    ...[...routeSchemas].map(([route, {querystring, body}]) => [
      route,
      querystring ?? body,
    ]),
    ...Object.entries(TYPE_SCHEMAS).map(([type, {submission}]) => [
      `POST /requests ${type}`,
      submission,
    ]),
  ].flatMap(([title, schema]) =>
    Object.keys(schema?.shape ?? {}).map(name => `${title}: ${name}`),
  );
  expect(serverFields.filter(field => !declaredFields.includes(field))).toEqual(
    [],
  );
});

for (const routeCase of CASES) {
  const {title, route, access, buildCall} = routeCase;
  test(`${title} names each invalid field and never answers 500`, async () => {
    const role = access.owner < 400 ? 'owner' : 'hr';
    const client = fixture[role];
    const random = createRandom(`${SEED}:${title}`);
    let call = await buildCall(fixture);

    async function sendValue({part, name}, value) {
      const {status, body} = await sendCall(client, route, {
        ...call,
        [part]: {...call[part], [name]: value},
      });
      if (status < 400 && !route.startsWith('GET')) {
        call = await buildCall(fixture);
      }
      return {status, body};
    }

    for (const field of listFields(routeCase)) {
      const listValues = field.part === 'body' ? listBodyValues : listUrlValues;
      for (const value of listValues(
        field.rule,
        random.getInteger(0, 2 ** 30),
      )) {
        const response = await sendValue(field, value);
        const description = `${field.name}=${JSON.stringify(value)}`;
        if (field.rule.isWellFormed(value)) {
          expect.soft(response.status, description).toBeLessThan(500);
        } else {
          expect
            .soft(response, description)
            .toMatchObject(getExpectedError(field));
        }
      }
    }

    // The unchanged call is valid, and restores the company's settings. The
    // wrong passwords above have exhausted the sign-in limit.
    expect((await sendCall(client, route, call)).status).toBe(
      route === 'POST /auth/login' ? 429 : access[role],
    );
  });
}
