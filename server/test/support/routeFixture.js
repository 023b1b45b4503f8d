import {addDays} from '@tallyday/domain/common/dates';
import fastifyPlugin from 'fastify-plugin';
import {beforeAll} from 'vitest';
import {createCompany, createTeam} from '../../../dev/testing/company.js';
import {createJpeg} from '../../../dev/testing/images.js';
import {DEFAULT_INSTANT} from '../../../dev/testing/testServer.js';
import {TRIP} from '../../../dev/testing/trip.js';
import {useTestServer} from '../../../dev/testing/useTestServer.js';

/** Every date is a working day, so leave can take any of them. */
const SETTINGS = {workDays: [1, 2, 3, 4, 5, 6, 7]};

let dateCount = 0;

/** Returns a past date, two days after the last, so overnight overtime cannot overlap. */
export function createUniqueDate() {
  dateCount += 1;
  return addDays('2020-03-01', 2 * dateCount);
}

/** Builders of a valid submission of each type, for the fixture's `owner`. */
export const REQUEST_BODIES = {
  mileage: () => TRIP,
  leave({leaveTypeId}) {
    const date = createUniqueDate();
    return {type: 'leave', leaveTypeId, startDate: date, endDate: date};
  },
  claim: ({categoryId, receiptUrl}) => ({
    type: 'claim',
    categoryId,
    date: TRIP.date,
    amount: 25,
    reason: 'Parking',
    attachments: [receiptUrl],
  }),
  overtime: () => ({
    type: 'overtime',
    date: createUniqueDate(),
    startTime: '18:00',
    endTime: '20:00',
    reason: 'Stock count',
  }),
};

/** Creates what a request of `uploader` refers to, in the company of `hr`. */
export async function createReferences(hr, uploader) {
  const leaveType = await hr.post('/admin/leave-types', {
    name: 'Sabbatical',
    yearlyDays: null,
    isPaid: false,
  });
  const category = await hr.post('/admin/claim-categories', {name: 'Tolls'});
  return {
    leaveTypeId: leaveType.id,
    categoryId: category.id,
    receiptUrl: await uploader.uploadImage(await createJpeg()),
  };
}

/** Approves a request of each type and locks the run that pays them. */
async function payOwner(fixture) {
  const {hr, owner, supervisor} = fixture;
  for (const buildBody of Object.values(REQUEST_BODIES)) {
    const {id, version} = await owner.post('/requests', buildBody(fixture));
    await supervisor.post(`/requests/${id}/decide`, {
      version,
      decision: 'approve',
    });
  }
  const payRun = await hr.post('/admin/pay-runs/run', {month: '2025-01'});
  await hr.post(`/admin/pay-runs/${payRun.id}/lock`, payRun);
  return {payRun, payslip: (await owner.get('/payslips')).items[0]};
}

async function createFixture(backend) {
  const {
    hr,
    supervisor,
    staff: owner,
    addPerson,
  } = await createTeam(backend, {
    settings: SETTINGS,
    staff: {
      baseSalary: 7351.27,
      monthlyAllowances: 413.89,
      joinDate: '2020-01-01',
    },
  });
  const deactivated = await addPerson({name: 'Farid Osman', role: 'hr'});
  await hr.patch(`/admin/people/${deactivated.id}`, {active: false});
  const fixture = {
    anonymous: backend.anonymous,
    owner,
    colleague: await addPerson({supervisorId: supervisor.id}),
    delegate: await addPerson({name: 'Omar Idris'}),
    expiredDelegate: await addPerson({name: 'Siva Pillai'}),
    supervisor,
    hr,
    otherHr: (await createCompany(backend, {settings: SETTINGS})).hr,
    deactivated,
    mailbox: backend.mailbox,
    settings: await hr.get('/admin/settings'),
    ...(await createReferences(hr, owner)),
  };
  const ownerPunch = await owner.post('/attendance', {
    deviceTime: DEFAULT_INSTANT,
  });
  await owner.post('/requests', {...TRIP, toPlace: 'Private clinic'});
  return {...fixture, ownerPunch, ...(await payOwner(fixture))};
}

/**
 * Runs a server with two companies. Once tests run, `fixture` has a client for
 * each role and the records of `owner`, and `routeSchemas` maps each
 * `METHOD /pattern` of the route table to its schemas.
 */
export function useRouteFixture() {
  const routeSchemas = new Map();
  const collectRoutes = fastifyPlugin(async server => {
    server.addHook('onRoute', ({method, url, schema}) => {
      routeSchemas.set(`${method} ${url}`, schema);
    });
  });
  const backend = useTestServer({plugins: [collectRoutes]});
  const fixture = {};
  beforeAll(async () => {
    Object.assign(fixture, await createFixture(backend));
  });
  return {backend, fixture, routeSchemas};
}

/** Sends `{params, query, body}` to `route`. An array in `query` repeats its name. */
export function sendCall(client, route, {params, query = {}, body}) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(params[name]),
  );
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([name, values]) =>
      [values].flat().map(value => [name, value]),
    ),
  );
  return client.send(method, `${path}?${search}`, body);
}
