import {expect, test} from 'vitest';
import {createRandom} from '../../dev/random.js';
import {createRequestTypeSchemas} from '../../dev/testing/requestTypeSchemas.js';
import {listBodyValues, listUrlValues} from './support/candidateValues.js';
import {ROUTE_CASES} from './support/routeCases.js';
import {sendCall, useRouteFixture} from './support/routeFixture.js';

const SEED = 20260601;
const INVALID_VALUES_PER_FIELD = 10;
const TYPE_SCHEMAS = createRequestTypeSchemas(2);

const {fixture, routeSchemas} = useRouteFixture();

function listFields({route, requestType}, {body: validBody}) {
  const {params, querystring, body} = routeSchemas.get(route);
  const isSubmission = route === 'POST /requests' && !validBody.isDraft;
  const typeSchema =
    TYPE_SCHEMAS[requestType]?.[isSubmission ? 'submission' : 'draft'];
  return Object.entries({
    params: {...params?.shape},
    query: {...querystring?.shape},
    body: {...body?.shape, ...typeSchema?.shape},
  }).flatMap(([part, shape]) =>
    Object.entries(shape).map(([name, schema]) => ({part, name, schema})),
  );
}

/** Returns a sample of the candidates that `schema` refuses, and all that it accepts. */
function selectValues({part, schema}, random) {
  const listValues = part === 'body' ? listBodyValues : listUrlValues;
  const values = listValues(schema, random.getInteger(0, 2 ** 30));
  const acceptedValues = values.filter(
    value => schema.safeParse(value).success,
  );
  const refusedValues = values.filter(value => !acceptedValues.includes(value));
  return {
    acceptedValues,
    invalidValues: Array.from({length: INVALID_VALUES_PER_FIELD}, () =>
      random.pickItem(refusedValues),
    ),
  };
}

function getExpectedRefusal({part, name}) {
  return part === 'params'
    ? {status: 404, body: {code: 'not_found'}}
    : {
        status: 422,
        body: {code: 'validation_failed', fields: {[name]: expect.any(String)}},
      };
}

// Other variants of a route have the same fields.
const CASES = ROUTE_CASES.filter(
  ({title, route, requestType}) => title === route || requestType,
);

test('every route of the route table is covered', () => {
  expect(new Set(CASES.map(({route}) => route)).size).toBe(routeSchemas.size);
});

for (const routeCase of CASES) {
  const {title, route, access, buildCall} = routeCase;
  test(`${title} names each invalid field and never answers 500`, async () => {
    const client = access.owner < 400 ? fixture.owner : fixture.hr;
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

    for (const field of listFields(routeCase, call)) {
      const {invalidValues, acceptedValues} = selectValues(field, random);
      const describeValue = value => `${field.name}=${JSON.stringify(value)}`;
      for (const value of invalidValues) {
        expect
          .soft(await sendValue(field, value), describeValue(value))
          .toMatchObject(getExpectedRefusal(field));
      }
      // These reach the service and the database, where a rule may refuse them.
      for (const value of acceptedValues) {
        const {status} = await sendValue(field, value);
        expect.soft(status, describeValue(value)).toBeLessThan(500);
      }
    }

    // The unchanged call is valid, and restores the company's settings. The
    // wrong passwords above have exhausted the sign-in limit.
    expect((await sendCall(client, route, call)).status).toBe(
      route === 'POST /auth/login' ? 429 : Math.min(access.owner, access.hr),
    );
  });
}
