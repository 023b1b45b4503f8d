import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import {createEmail} from '@tallyday/dev/testing/company.js';
import {createPersonChangesSchema} from '@tallyday/domain/people/person';
import {
  createSettingsChangesSchema,
  leaveTypeSchema,
} from '@tallyday/domain/settings/settings';
import {getFieldTiming} from '@tallyday/domain/terms/fieldTiming';
import {beforeAll, expect, test} from 'vitest';
import {
  buildOvertime,
  buildTrip,
  createPayrollFixture,
} from '../pay/test/payFixture.js';

const NOW = '2027-01-13T18:00:00+08:00';
const LAST_MONTH = '2026-12';

const SCHEMAS = {
  person: createPersonChangesSchema(2).omit({effectiveDate: true}),
  settings: createSettingsChangesSchema(2).omit({effectiveDate: true}),
  leaveType: leaveTypeSchema,
};

// Each value would alter the recorded past if it applied to it. Employment
// fields name their own dates, so theirs lie outside that past.
const NEW_VALUES = {
  person: {
    name: 'Ravi Kumar Nair',
    email: createEmail(),
    staffNumber: 'E-17',
    role: 'hr',
    supervisorId: null,
    baseSalary: 4000,
    monthlyAllowances: 500,
    workStart: '07:00',
    workEnd: '11:00',
    workDays: [3, 4, 5, 6],
    joinDate: '2024-01-01',
    terminationDate: '2027-03-31',
    employmentPeriods: [{startDate: '2025-01-01', endDate: '2027-02-28'}],
    successorId: ({hr}) => hr.id,
    active: false,
  },
  settings: {
    name: 'Selat Freight',
    currency: 'JPY',
    distanceUnit: 'mi',
    timeZone: 'America/Toronto',
    workStart: '05:00',
    workEnd: '13:00',
    workDays: [1, 7],
    breakMinutes: 60,
    graceMinutes: 45,
    otMultiplierWeekday: 4,
    otMultiplierRestDay: 5,
    otMultiplierHoliday: 6,
    mileageRate: 0.9,
    monthlyWorkDays: 20,
    monthlyClaimCap: 10,
  },
  leaveType: {
    name: 'Holiday leave',
    yearlyDays: 1,
    carryOverLimit: 5,
    isProrated: true,
    requiresAttachment: true,
    allowHalfDay: false,
    isPaid: false,
  },
};

// Once the company has a past, these cannot change at all.
const REFUSED_FIELDS = ['currency', 'distanceUnit'];

const FIELD_CASES = Object.entries(SCHEMAS).flatMap(([subject, schema]) =>
  Object.keys(schema.shape).map(field => [subject, field]),
);

const backend = useTestServer();
let fixture;

async function recordHistory(payroll, leaveTypeId) {
  const {hr, staff, supervisor, addApprovedRequest, buildClaim, buildLeave} =
    payroll;
  await hr.post('/admin/holidays', {name: 'Christmas', date: '2026-12-25'});
  backend.clock.set('2027-01-13T17:30:00+08:00');
  for (const body of [
    ...['2026-12-02', '2026-12-05', '2026-12-25'].map(date =>
      buildOvertime(date),
    ),
    buildTrip(25, '2026-12-02'),
    buildClaim(80, '2026-12-02'),
    buildLeave('2026-12-07'),
    buildLeave('2026-12-14', '2026-12-20', {leaveTypeId}),
    buildLeave('2026-12-22', '2026-12-22', {
      leaveTypeId,
      halfDay: true,
      halfDayPart: 'first',
    }),
  ]) {
    await addApprovedRequest(body);
  }
  for (const {id: employeeId} of [staff, supervisor]) {
    for (const date of ['2026-12-02', '2027-01-12', '2027-01-13']) {
      for (const time of ['09:20', '17:05']) {
        await hr.post('/attendance/corrections', {
          employeeId,
          deviceTime: `${date}T${time}:00+08:00`,
          reason: 'Flat battery',
        });
      }
    }
  }
}

// Names are labels: they follow the record everywhere.
function omitLabels(value) {
  const isLabel = key =>
    /^(id|name|description|staffNumber)$|Name$|Email$/.test(key);
  return JSON.parse(
    JSON.stringify(value, (key, item) => (isLabel(key) ? undefined : item)),
  );
}

/** `staff` gets their own hours during the test, and `supervisor` keeps the company's. */
async function readPast({hr, staff, supervisor, runMonth, listLines}) {
  const readPerson = async ({id}) => {
    const readDays = async month =>
      (await hr.get(`/attendance?employeeId=${id}&month=${month}`))
        .attendanceDays;
    const {items} = await hr.get(`/leave-balances?employeeId=${id}&year=2026`);
    return {
      balances: Object.fromEntries(items.map(item => [item.leaveTypeId, item])),
      lastMonth: await readDays(LAST_MONTH),
      thisMonth: (await readDays('2027-01')).slice(0, 13),
    };
  };
  return omitLabels({
    lines: await listLines(await runMonth(LAST_MONTH)),
    people: await Promise.all([staff, supervisor].map(readPerson)),
  });
}

beforeAll(async () => {
  const payroll = await createPayrollFixture(backend, {
    staff: {joinDate: '2025-01-01', monthlyAllowances: 150},
  });
  const leaveType = await payroll.hr.post('/admin/leave-types', {
    name: 'Annual',
    yearlyDays: 14,
  });
  await recordHistory(payroll, leaveType.id);
  fixture = {
    ...payroll,
    past: await readPast(payroll),
    paths: {
      person: `/admin/people/${payroll.staff.id}`,
      settings: '/admin/settings',
      leaveType: `/admin/leave-types/${leaveType.id}`,
    },
  };
});

test('the recorded past depends on every kind of term', () => {
  const {lines, people} = fixture.past;
  expect(
    lines.find(line => line.employeeId === fixture.staff.id),
  ).toMatchObject({
    base: 3000,
    allowances: 150,
    overtimePay: 187.5,
    claims: 80,
    mileage: 15,
    unpaidLeaveDeduction: 115.38,
  });
  expect(Object.values(people[0].balances)[0]).toMatchObject({
    entitled: 14,
    taken: 5.5,
  });
  expect(people[0].thisMonth.at(-1)).toMatchObject({
    status: 'late',
    lateMinutes: 10,
    workedMinutes: 465,
  });
});

test.each(FIELD_CASES)(
  'an undated change of %s.%s leaves the past unchanged',
  async (subject, field) => {
    expect(
      getFieldTiming(field),
      'its entry in FIELDS_BY_TIMING',
    ).toBeDefined();
    expect(NEW_VALUES[subject]).toHaveProperty(field);
    const newValue = NEW_VALUES[subject][field];
    const changes = {
      [field]: typeof newValue === 'function' ? newValue(fixture) : newValue,
    };
    backend.clock.set(NOW);
    const past = await readPast(fixture);
    expect(
      await fixture.hr.send('PATCH', fixture.paths[subject], changes),
    ).toMatchObject(
      REFUSED_FIELDS.includes(field)
        ? {status: 422}
        : {status: 200, body: changes},
    );
    expect(await readPast(fixture)).toEqual(past);
  },
);
