import {
  allowAnyHr,
  allowOwnHr,
  attachBody,
  defineCase,
  targetRecord,
} from '../support/caseBuilders.js';
import * as rules from '../support/fieldRules.js';
import {buildPerson, invitePerson} from '../support/records.js';

const PERSON_FIELDS = {
  name: rules.NAME,
  email: rules.EMAIL,
  ...rules.allowAllMissing({
    staffNumber: rules.matchOptionalText(40),
    role: rules.matchEnum('staff', 'hr'),
    supervisorId: rules.ID,
    baseSalary: rules.MONEY,
    monthlyAllowances: rules.MONEY,
    joinDate: rules.DATE,
    workStart: rules.TIME,
    workEnd: rules.TIME,
    workDays: rules.WORK_DAYS,
  }),
};

export default [
  defineCase('GET /admin/people', allowAnyHr(200), {
    fields: {
      ...rules.PAGE_FIELDS,
      search: rules.SEARCH,
      active: rules.QUERY_FLAG,
    },
  }),
  defineCase('POST /admin/people', allowAnyHr(201), {
    buildCall: attachBody(buildPerson),
    fields: {...PERSON_FIELDS, idempotencyKey: rules.IDEMPOTENCY_KEY},
  }),
  defineCase('GET /admin/people/:id', allowOwnHr(200), {
    buildCall: targetRecord(({owner}) => owner),
  }),
  defineCase('PATCH /admin/people/:id', allowOwnHr(200), {
    buildCall: targetRecord(invitePerson, () => ({baseSalary: 4000})),
    fields: rules.allowAllMissing({
      ...PERSON_FIELDS,
      active: rules.FLAG,
      terminationDate: rules.DATE,
      employmentPeriods: rules.matchList(
        rules.matchObject({
          startDate: rules.DATE,
          endDate: rules.allowMissing(rules.DATE),
        }),
        1,
        100,
      ),
      successorId: rules.ID,
      effectiveDate: rules.DATE,
    }),
  }),
  defineCase(
    'DELETE /admin/people/:id/terms/:field/:effectiveDate',
    allowOwnHr(200),
    {
      async buildCall(fixture) {
        const {id} = await invitePerson(fixture);
        const effectiveDate = '2026-08-01';
        await fixture.hr.patch(`/admin/people/${id}`, {
          baseSalary: 4000,
          effectiveDate,
        });
        return {params: {id, field: 'baseSalary', effectiveDate}};
      },
      fields: {field: rules.matchEnum('baseSalary'), effectiveDate: rules.DATE},
    },
  ),
  defineCase('POST /admin/people/:id/invitation', allowOwnHr(204), {
    buildCall: targetRecord(invitePerson),
  }),
];
