import {
  allowAnyHr,
  allowAnyone,
  allowOwnHr,
  attachBody,
  defineCase,
  targetRecord,
} from '../support/caseBuilders.js';
import * as rules from '../support/fieldRules.js';
import {createUniqueDate} from '../support/routeFixture.js';

const MULTIPLIER = rules.matchNumber(0, 100);

function defineCatalogCases(path, values, entryFields, changeFields) {
  const fields = {name: rules.NAME, ...entryFields};
  function buildEntry() {
    const date = createUniqueDate();
    return {...values, name: `Entry ${date}`, date};
  }
  const addEntry = ({hr}) => hr.post(path, buildEntry());
  return [
    defineCase(`POST ${path}`, allowAnyHr(201), {
      buildCall: attachBody(buildEntry),
      fields: {...fields, idempotencyKey: rules.IDEMPOTENCY_KEY},
    }),
    defineCase(`GET ${path}`, allowAnyHr(200), {fields: rules.PAGE_FIELDS}),
    defineCase(`PATCH ${path}/:id`, allowOwnHr(200), {
      buildCall: targetRecord(addEntry, buildEntry),
      fields: rules.allowAllMissing({...fields, ...changeFields}),
    }),
    defineCase(`DELETE ${path}/:id`, allowOwnHr(204), {
      buildCall: targetRecord(addEntry),
    }),
  ];
}

export default [
  defineCase('GET /locale-options', allowAnyone(200)),
  ...defineCatalogCases(
    '/admin/sites',
    {lat: 3.1, lng: 101.6, radiusM: 100},
    {
      lat: rules.LATITUDE,
      lng: rules.LONGITUDE,
      radiusM: rules.matchNumber(0, 100_000),
    },
  ),
  ...defineCatalogCases(
    '/admin/leave-types',
    {yearlyDays: 10},
    rules.allowAllMissing({
      yearlyDays: rules.matchNumber(0, 366),
      allowHalfDay: rules.FLAG,
      isPaid: rules.FLAG,
      carryOverLimit: rules.matchNumber(0, 366),
      isProrated: rules.FLAG,
      requiresAttachment: rules.FLAG,
    }),
    {effectiveDate: rules.DATE},
  ),
  defineCase(
    'DELETE /admin/leave-types/:id/terms/:field/:effectiveDate',
    allowOwnHr(200),
    {
      async buildCall({hr}) {
        const effectiveDate = createUniqueDate();
        const {id} = await hr.post('/admin/leave-types', {
          name: `Entry ${effectiveDate}`,
          yearlyDays: 10,
        });
        await hr.patch(`/admin/leave-types/${id}`, {
          isPaid: false,
          effectiveDate,
        });
        return {params: {id, field: 'isPaid', effectiveDate}};
      },
      fields: {field: rules.matchEnum('isPaid'), effectiveDate: rules.DATE},
    },
  ),
  ...defineCatalogCases(
    '/admin/claim-categories',
    {},
    {capPerClaim: rules.allowMissing(rules.MONEY)},
  ),
  ...defineCatalogCases(
    '/admin/vehicle-types',
    {},
    rules.allowAllMissing({
      resetPeriod: rules.matchEnum('month', 'year'),
      yearStart: rules.matchPattern(/^\d\d-\d\d$/),
    }),
    {effectiveDate: rules.DATE},
  ),
  ...defineCatalogCases('/admin/holidays', {}, {date: rules.DATE}),
  defineCase('GET /admin/settings', allowAnyHr(200)),
  defineCase('PATCH /admin/settings', allowAnyHr(200), {
    buildCall: attachBody(({settings}) => settings),
    fields: rules.allowAllMissing({
      name: rules.NAME,
      currency: rules.matchText(3),
      timeZone: rules.matchText(64),
      workStart: rules.TIME,
      workEnd: rules.TIME,
      workDays: rules.WORK_DAYS,
      breakMinutes: rules.matchInteger(0, 720),
      graceMinutes: rules.matchInteger(0, 720),
      otMultiplierWeekday: MULTIPLIER,
      otMultiplierRestDay: MULTIPLIER,
      otMultiplierHoliday: MULTIPLIER,
      mileageRate: rules.matchNumber(0, 999_999_999),
      distanceUnit: rules.matchEnum('km', 'mi'),
      monthlyWorkDays: rules.matchNumber(1, 31),
      monthlyClaimCap: rules.MONEY,
      effectiveDate: rules.DATE,
    }),
  }),
  defineCase(
    'DELETE /admin/settings/terms/:field/:effectiveDate',
    allowOwnHr(200),
    {
      async buildCall({hr}) {
        const effectiveDate = '2030-01-01';
        await hr.patch('/admin/settings', {graceMinutes: 5, effectiveDate});
        return {params: {field: 'graceMinutes', effectiveDate}};
      },
      fields: {
        field: rules.matchEnum('graceMinutes'),
        effectiveDate: rules.DATE,
      },
    },
  ),
];
