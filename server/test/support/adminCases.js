import {addMonths} from '@tallyday/domain/common/dates';
import {createEmail} from '../../../dev/testing/company.js';
import {
  allowAnyHr,
  allowOwnHr,
  defineCase,
  attachBody,
  targetRecord,
} from './caseBuilders.js';
import {createUniqueDate} from './routeFixture.js';

const buildPerson = () => ({name: 'Nur Aina', email: createEmail()});
export const invitePerson = ({hr}) => hr.post('/admin/people', buildPerson());
const getPayRun = ({payRun}) => payRun;

const CATALOG_CASES = Object.entries({
  '/admin/sites': {lat: 3.1, lng: 101.6, radiusM: 100},
  '/admin/leave-types': {yearlyDays: 10},
  '/admin/claim-categories': {},
  '/admin/holidays': {},
}).flatMap(([path, fields]) => {
  function buildEntry() {
    const date = createUniqueDate();
    return {...fields, name: `Entry ${date}`, date};
  }
  const addEntry = ({hr}) => hr.post(path, buildEntry());
  return [
    defineCase(`POST ${path}`, allowAnyHr(201), attachBody(buildEntry)),
    defineCase(`GET ${path}`, allowAnyHr(200)),
    defineCase(
      `PATCH ${path}/:id`,
      allowOwnHr(200),
      targetRecord(addEntry, buildEntry),
    ),
    defineCase(`DELETE ${path}/:id`, allowOwnHr(204), targetRecord(addEntry)),
  ];
});

const COMPANY_CASES = [
  defineCase('GET /admin/settings', allowAnyHr(200)),
  defineCase(
    'PATCH /admin/settings',
    allowAnyHr(200),
    attachBody(({settings}) => settings),
  ),
  defineCase('GET /admin/people', allowAnyHr(200)),
  defineCase('POST /admin/people', allowAnyHr(201), attachBody(buildPerson)),
  defineCase(
    'GET /admin/people/:id',
    allowOwnHr(200),
    targetRecord(({owner}) => owner),
  ),
  defineCase(
    'PATCH /admin/people/:id',
    allowOwnHr(200),
    targetRecord(invitePerson, () => ({baseSalary: 4000})),
  ),
  defineCase(
    'POST /admin/people/:id/invitation',
    allowOwnHr(204),
    targetRecord(invitePerson),
  ),
  defineCase(
    'PUT /admin/people/:id/leave-entitlement',
    allowOwnHr(200),
    targetRecord(
      ({owner}) => owner,
      ({leaveTypeId}) => ({leaveTypeId, year: 2026, entitled: 12}),
    ),
  ),
];

const PAY_RUN_CASES = [
  defineCase('GET /admin/pay-runs', allowAnyHr(200)),
  defineCase('POST /admin/pay-runs/run', allowAnyHr(200), () => ({
    body: {month: '2026-07'},
  })),
  ...['', '/lines', '/export'].map(suffix =>
    defineCase(
      `GET /admin/pay-runs/:id${suffix}`,
      allowOwnHr(200),
      targetRecord(getPayRun),
    ),
  ),
  defineCase(
    'GET /admin/pay-runs/:id/lines/:lineId',
    allowOwnHr(200),
    ({payRun, payslip}) => ({params: {id: payRun.id, lineId: payslip.id}}),
  ),
  defineCase('POST /admin/pay-runs/:id/lock', allowOwnHr(200), async ({hr}) => {
    const {items} = await hr.get('/admin/pay-runs');
    const {month} = items.find(({status}) => status === 'locked');
    const {id, version} = await hr.post('/admin/pay-runs/run', {
      month: addMonths(month, 1),
    });
    return {params: {id}, body: {version}};
  }),
];

export const ADMIN_CASES = [
  ...CATALOG_CASES,
  ...COMPANY_CASES,
  ...PAY_RUN_CASES,
];
