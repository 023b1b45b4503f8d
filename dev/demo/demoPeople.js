import {addDays, listDates} from '@tallyday/domain/common/dates';
import {addActivatedPerson} from '../apiClient.js';
import {DEPOT, REPORTS, STAFF, SUPERVISOR} from './demoData.js';

/** Adds `STAFF` for one worked week from the clock's date, a Monday, and returns their client. */
export async function addFormerEmployee(backend, hr, zone) {
  const startDate = zone.getDate(backend.clock.now());
  const terminationDate = addDays(startDate, 4);
  const staff = await addActivatedPerson(backend, hr, STAFF);
  await hr.patch(`/admin/people/${staff.id}`, {terminationDate});
  for (const date of listDates(startDate, terminationDate)) {
    for (const [kind, time] of Object.entries({in: '08:55', out: '17:05'})) {
      const timestamp = zone.getTimestamp(date, time);
      backend.clock.set(timestamp);
      await staff.post('/attendance', {
        kind,
        deviceTime: zone.formatInstant(timestamp),
        lat: DEPOT.lat,
        lng: DEPOT.lng,
      });
    }
  }
  return staff;
}

/** Employs everyone from `startDate`, the clock's date, and returns the `people` of `planHistory`. */
export async function addPeople(
  backend,
  {hr, staff, startDate, missingPunchDate},
) {
  await hr.patch(`/admin/people/${hr.id}`, {joinDate: startDate});
  const supervisor = await addActivatedPerson(backend, hr, {
    ...SUPERVISOR,
    supervisorId: hr.id,
  });
  await hr.patch(`/admin/people/${staff.id}`, {
    active: true,
    supervisorId: supervisor.id,
  });
  const people = [
    {client: hr, approver: hr, tripProbability: 0.1},
    {client: supervisor, approver: hr, tripProbability: 0.4},
    {
      client: staff,
      approver: supervisor,
      tripProbability: 0.9,
      missingPunchDate,
    },
  ];
  for (const [index, report] of REPORTS.entries()) {
    const client = await addActivatedPerson(backend, hr, {
      ...report,
      monthlyAllowances: STAFF.monthlyAllowances,
      supervisorId: supervisor.id,
    });
    people.push({
      ...report,
      client,
      approver: supervisor,
      tripProbability: 0.15,
      ...(index === 0 && {missingPunchDate}),
    });
  }
  return people;
}
