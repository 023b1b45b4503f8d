import {addMonths} from '@tallyday/domain/common/dates';
import {
  allowAnyHr,
  allowOwnHr,
  allowSignedIn,
  attachBody,
  defineAccess,
  defineCase,
  targetRecord,
} from '../support/caseBuilders.js';
import * as rules from '../support/fieldRules.js';

const targetPayRun = targetRecord(({payRun}) => payRun);

const ADJUSTMENT_FIELDS = {
  month: rules.MONTH,
  endMonth: rules.allowMissing(rules.MONTH),
  amount: rules.matchNumber(-999_999_999_999.99, 999_999_999_999.99),
  description: rules.NAME,
};

// The month is one that no case runs.
const buildAdjustment = ({owner}) => ({
  employeeId: owner.id,
  month: '2100-01',
  amount: 50,
  description: 'Bonus',
});

const addAdjustment = fixture =>
  fixture.hr.post('/admin/pay-adjustments', buildAdjustment(fixture));

export default [
  defineCase('GET /admin/pay-adjustments', allowAnyHr(200), {
    fields: {...rules.PAGE_FIELDS, employeeId: rules.ID, month: rules.MONTH},
  }),
  defineCase('POST /admin/pay-adjustments', allowOwnHr(201), {
    buildCall: attachBody(buildAdjustment),
    fields: {
      ...ADJUSTMENT_FIELDS,
      employeeId: rules.ID,
      idempotencyKey: rules.IDEMPOTENCY_KEY,
    },
  }),
  defineCase('PATCH /admin/pay-adjustments/:id', allowOwnHr(200), {
    buildCall: targetRecord(addAdjustment, () => ({amount: -20})),
    fields: rules.allowAllMissing(ADJUSTMENT_FIELDS),
  }),
  defineCase('DELETE /admin/pay-adjustments/:id', allowOwnHr(204), {
    buildCall: targetRecord(addAdjustment),
  }),
  defineCase('DELETE /admin/pay-runs/:id', allowOwnHr(204), {
    buildCall: targetRecord(({hr}) =>
      hr.post('/admin/pay-runs/run', {month: '2026-07'}),
    ),
  }),
  defineCase('GET /payslips', allowSignedIn(200), {fields: rules.PAGE_FIELDS}),
  defineCase('GET /payslips/:id', defineAccess(200, 404, 404, 200, 404), {
    buildCall: targetRecord(({payslip}) => payslip),
  }),
  defineCase('GET /admin/pay-runs', allowAnyHr(200), {
    fields: {...rules.PAGE_FIELDS, month: rules.MONTH},
  }),
  defineCase('POST /admin/pay-runs/run', allowAnyHr(200), {
    buildCall: () => ({body: {month: '2026-07'}}),
    fields: {month: rules.MONTH},
  }),
  defineCase('GET /admin/pay-runs/:id', allowOwnHr(200), {
    buildCall: targetPayRun,
  }),
  defineCase('GET /admin/pay-runs/:id/export', allowOwnHr(200), {
    buildCall: targetPayRun,
  }),
  defineCase('GET /admin/pay-runs/:id/lines', allowOwnHr(200), {
    buildCall: targetPayRun,
    fields: {
      ...rules.PAGE_FIELDS,
      search: rules.SEARCH,
      flag: rules.matchEnum(
        'noSalary',
        'prorated',
        'overCap',
        'corrected',
        'shortfall',
      ),
    },
  }),
  defineCase('GET /admin/pay-runs/:id/lines/:lineId', allowOwnHr(200), {
    buildCall: ({payRun, payslip}) => ({
      params: {id: payRun.id, lineId: payslip.id},
    }),
  }),
  defineCase('POST /admin/pay-runs/:id/lock', allowOwnHr(200), {
    async buildCall({hr}) {
      const {items} = await hr.get('/admin/pay-runs');
      const {month} = items.find(({status}) => status === 'locked');
      const {id, version} = await hr.post('/admin/pay-runs/run', {
        month: addMonths(month, 1),
      });
      return {params: {id}, body: {version}};
    },
    fields: {version: rules.defineRule(Number.isSafeInteger)},
  }),
];
