import {
  addDays,
  addMonths,
  getIsoWeekday,
  getMonth,
  getMonthRange,
  getYear,
  listDates,
} from '@tallyday/domain/common/dates';
import {getZone} from '../../server/src/lib/timeZones.js';
import {registerCompany} from '../apiClient.js';
import {addAdministrationExamples} from './administrationExamples.js';
import {planAttendanceExamples} from './attendanceExamples.js';
import {
  CLAIM_CATEGORIES,
  DEMO_LOGINS,
  DEMO_PASSWORD,
  DEMO_TIME_ZONE,
  EXPENSES,
  LEAVE_TYPES,
  SITES,
} from './demoData.js';
import {findFirstMonday} from './demoDates.js';
import {planHistory} from './demoHistory.js';
import {addFormerEmployee, addPeople} from './demoPeople.js';
import {addMileageExamples} from './mileageExamples.js';
import {drawReceipt} from './receiptImage.js';
import {addRequestExamples} from './requestExamples.js';

const addEntries = (hr, path, entries) =>
  Promise.all(entries.map(entry => hr.post(`/admin/${path}`, entry)));

async function registerDemoCompany(server) {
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
  await hr.patch('/admin/settings', {
    mileageRate: 0.6,
    monthlyWorkDays: 26,
    monthlyClaimCap: 500,
  });
  await hr.patch(`/admin/people/${hr.id}`, {
    baseSalary: 6500,
    monthlyAllowances: 500,
  });
  await addEntries(hr, 'sites', SITES);
  return {
    hr,
    leaveTypes: await addEntries(hr, 'leave-types', LEAVE_TYPES),
    categories: await addEntries(hr, 'claim-categories', CLAIM_CATEGORIES),
  };
}

async function lockPayRun(hr, month) {
  const {id, version} = await hr.post('/admin/pay-runs/run', {month});
  await hr.post(`/admin/pay-runs/${id}/lock`, {version});
}

/** Runs the `events` up to `now` in time order, and leaves `clock` at `now`. */
async function runEvents(clock, events, now) {
  const pastEvents = events
    .filter(event => event.timestamp <= now)
    .sort((a, b) => a.timestamp - b.timestamp);
  for (const event of pastEvents) {
    clock.set(event.timestamp);
    await event.run();
  }
  clock.set(now);
}

/**
 * Creates the demo company through the API, moving `backend.clock` up to its
 * current time. Daily history starts last month; the registration is in last
 * year, because carry-over needs a previous leave year.
 */
export async function createDemoCompany(backend) {
  const {server, clock} = backend;
  const now = clock.now();
  const zone = getZone(DEMO_TIME_ZONE);
  const today = zone.getDate(now);
  const previousMonth = addMonths(getMonth(today), -1);
  const {startDate, endDate} = getMonthRange(previousMonth);

  const registrationDate = findFirstMonday(`${getYear(today) - 1}-11`);
  clock.set(zone.getTimestamp(registrationDate, '07:00'));
  const {hr, ...catalogs} = await registerDemoCompany(server);
  const staff = await addFormerEmployee(backend, hr, zone);

  clock.set(zone.getTimestamp(startDate, '05:00'));
  // Never today, when it would leave the dashboard empty.
  const holidayDate = [7, 14]
    .map(dayCount => addDays(findFirstMonday(getMonth(today)), dayCount))
    .find(date => date !== today);
  const holidays = await addEntries(hr, 'holidays', [
    {date: findFirstMonday(previousMonth), name: "Founders' Day"},
    {date: holidayDate, name: 'Family Day'},
  ]);
  const holidayDates = holidays.map(holiday => holiday.date);
  // Over 24 hours ago, so that its clock-in is no longer open.
  const missingPunchDate = listDates(startDate, addDays(today, -2)).findLast(
    date => getIsoWeekday(date) <= 5 && !holidayDates.includes(date),
  );
  const people = await addPeople(backend, {
    hr,
    staff,
    startDate,
    missingPunchDate,
  });
  const demo = {
    ...catalogs,
    people,
    // Keyed by the local part of the e-mail address.
    clients: Object.fromEntries(
      people.map(({client}) => [client.email.split('@')[0], client]),
    ),
    receipts: await Promise.all(EXPENSES.map(drawReceipt)),
    holidayDates,
    missingPunchDate,
    startDate,
    today,
    zone,
  };
  await runEvents(
    clock,
    [
      ...planHistory(demo),
      ...planAttendanceExamples(demo),
      {
        timestamp: zone.getTimestamp(endDate, '16:00'),
        run: () => lockPayRun(hr, previousMonth),
      },
    ],
    now,
  );
  await addMileageExamples(demo);
  await addRequestExamples(demo);
  await addAdministrationExamples(demo);
}
