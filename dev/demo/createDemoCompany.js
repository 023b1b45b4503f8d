import {
  addDays,
  addMonths,
  getIsoWeekday,
  getMonth,
  getMonthRange,
} from '@tallyday/domain/common/dates';
import {getZone} from '../../server/src/lib/timeZones.js';
import {addActivatedPerson, registerCompany} from '../apiClient.js';
import {
  CLAIM_CATEGORIES,
  DEMO_LOGINS,
  DEMO_PASSWORD,
  DEMO_TIME_ZONE,
  EXPENSES,
  LEAVE_TYPES,
  REPORTS,
  ROUTES,
  SITES,
  SUPERVISOR,
} from './demoData.js';
import {planHistory} from './demoHistory.js';
import {drawReceipt} from './receiptImage.js';

function findFirstMonday(month) {
  const {startDate} = getMonthRange(month);
  return addDays(startDate, (8 - getIsoWeekday(startDate)) % 7);
}

async function addPeople(backend, hr) {
  const supervisor = await addActivatedPerson(backend, hr, {
    ...SUPERVISOR,
    supervisorId: hr.id,
  });
  const people = [
    {client: hr, approver: hr, tripProbability: 0.1},
    {client: supervisor, approver: hr, tripProbability: 0.4},
  ];
  for (const [index, report] of REPORTS.entries()) {
    const client = await addActivatedPerson(backend, hr, {
      ...report,
      monthlyAllowances: 150,
      supervisorId: supervisor.id,
    });
    people.push({
      ...report,
      client,
      approver: supervisor,
      tripProbability: index === 0 ? 0.9 : 0.15,
    });
  }
  return people;
}

async function lockPayRun(hr, month) {
  const {id, version} = await hr.post('/admin/pay-runs/run', {month});
  await hr.post(`/admin/pay-runs/${id}/lock`, {version});
}

// On any day, the supervisor's queue then has leave, overtime and a warning.
async function submitRecentRequests(staff, leaveType, today) {
  const leaveDate = findFirstMonday(addMonths(getMonth(today), 2));
  const [route] = ROUTES;
  for (const body of [
    {type: 'mileage', date: today, ...route, km: route.km * 2},
    {
      type: 'overtime',
      date: addDays(today, -1),
      startTime: '20:00',
      endTime: '22:00',
      reason: 'Stock count',
    },
    {
      type: 'leave',
      leaveTypeId: leaveType.id,
      startDate: leaveDate,
      endDate: addDays(leaveDate, 1),
      reason: "My sister's wedding",
    },
  ]) {
    await staff.post('/requests', body);
  }
}

/**
 * Creates the demo company through the API, moving `backend.clock` from the
 * start of last month to its current time.
 */
export async function createDemoCompany(backend) {
  const {server, clock} = backend;
  const now = clock.now();
  const zone = getZone(DEMO_TIME_ZONE);
  const today = zone.getDate(now);
  const previousMonth = addMonths(getMonth(today), -1);
  const {startDate, endDate} = getMonthRange(previousMonth);

  clock.set(zone.getTimestamp(startDate, '07:00'));
  const hr = await registerCompany(server, {
    companyName: 'Selat Logistics',
    currency: 'MYR',
    timeZone: DEMO_TIME_ZONE,
    workStart: '09:00',
    workEnd: '17:00',
    name: 'Daniel Lim',
    email: DEMO_LOGINS.HR,
    password: DEMO_PASSWORD,
  });
  const addEntries = (path, entries) =>
    Promise.all(entries.map(entry => hr.post(`/admin/${path}`, entry)));
  await hr.patch('/admin/settings', {
    mileageRate: 0.6,
    monthlyWorkDays: 26,
    monthlyClaimCap: 500,
  });
  await hr.patch(`/admin/people/${hr.id}`, {
    baseSalary: 6500,
    monthlyAllowances: 500,
  });
  await addEntries('sites', SITES);
  const holidays = await addEntries('holidays', [
    {date: findFirstMonday(previousMonth), name: "Founders' Day"},
    {date: addDays(findFirstMonday(getMonth(today)), 7), name: 'Family Day'},
  ]);

  const people = await addPeople(backend, hr);
  const leaveTypes = await addEntries('leave-types', LEAVE_TYPES);
  const events = planHistory({
    people,
    leaveTypes,
    categories: await addEntries('claim-categories', CLAIM_CATEGORIES),
    holidayDates: holidays.map(holiday => holiday.date),
    receipts: await Promise.all(EXPENSES.map(drawReceipt)),
    startDate,
    today,
    zone,
  });
  events.push({
    timestamp: zone.getTimestamp(endDate, '16:00'),
    run: () => lockPayRun(hr, previousMonth),
  });
  const pastEvents = events
    .filter(event => event.timestamp <= now)
    .sort((a, b) => a.timestamp - b.timestamp);
  for (const event of pastEvents) {
    clock.set(event.timestamp);
    await event.run();
  }
  clock.set(now);
  await submitRecentRequests(
    people.find(({email}) => email === DEMO_LOGINS.Staff).client,
    leaveTypes[2],
    today,
  );
}
