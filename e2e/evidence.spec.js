import {createTeam} from '@tallyday/dev/testing/company.js';
import {
  createApprovedLeave,
  getJuneInstant,
  postPunch,
} from './support/attendance.js';
import {expect, test} from './support/fixtures.js';
import {decideRequest, submitClaim, submitTrip} from './support/requests.js';

async function workMonday(backend, employee) {
  await postPunch(backend, employee, getJuneInstant(1, '08:35'), {kind: 'in'});
  await postPunch(backend, employee, getJuneInstant(1, '17:05'), {kind: 'out'});
}

test("the approver sees warnings from attendance, and that day's punches", async ({
  backend,
  openPhone,
  setTime,
}) => {
  const {supervisor, staff} = await createTeam(backend);
  await workMonday(backend, staff);
  await setTime(getJuneInstant(3, '10:00'));
  await submitTrip(staff, {date: '2026-06-02', km: 480});
  await staff.post('/requests', {
    type: 'overtime',
    date: '2026-06-01',
    startTime: '17:00',
    endTime: '22:00',
    reason: 'Stock count',
  });
  const phone = await openPhone(supervisor);
  await phone.tapControl('Approvals');
  await phone.expectText('Absent that day', '4 h 55 min not clocked');
  await phone.auditScreen('approvals-warnings');
  await phone.tapControl('Head office');
  await phone.expectText(/^No punches that day/);
  await phone.auditScreen('request-absent');
  await phone.tapButtons('Back', 'Overtime');
  await phone.expectText('Clocked 08:35–17:05', 'More than was clocked');
  await phone.auditScreen('request-overtime-punches');
});

test('who else is off shows in the queue, on the request and in Team', async ({
  backend,
  openPhone,
}) => {
  const {hr, supervisor, staff, addPerson} = await createTeam(backend);
  const {id: leaveTypeId} = await hr.post('/admin/leave-types', {
    name: 'Annual leave',
    yearlyDays: 14,
  });
  const bookLeave = (client, startDate, endDate) =>
    client.post('/requests', {type: 'leave', leaveTypeId, startDate, endDate});
  const addReport = name => addPerson({name, supervisorId: supervisor.id});
  await bookLeave(staff, '2026-06-08', '2026-06-12');
  await bookLeave(
    await addReport('Nurul Izzah binti Abdul Rahman Al-Haj'),
    '2026-06-11',
    '2026-06-17',
  );
  await decideRequest(
    supervisor,
    await bookLeave(await addReport('Omar Idris'), '2026-06-01', '2026-06-09'),
  );
  const phone = await openPhone(supervisor);
  await phone.tapControl('Approvals');
  await phone.expectText(/Omar and Nurul are also off/, /Ravi is also off/);
  await phone.auditScreen('approvals-also-off');
  await phone.tapControl(/^Annual leave.*Omar and Nurul/);
  await phone.expectText('Also off on these days', '8–9 Jun', '11–12 Jun');
  await phone.auditScreen('request-also-off');

  await phone.tapButtons('Back', 'Back', 'Team');
  await phone.expectText('Omar and 2 others');
  await phone.auditScreen('team-leave');
  await phone.tapControl('Leave in the next two weeks');
  await phone.expectText('From today', '1–9 Jun', 'Coming up', '11–17 Jun');
  await phone.auditScreen('upcoming-leave');
});

test('from "Check before locking", HR returns a worked leave day and files leave for an absence', async ({
  backend,
  openPhone,
  setTime,
}) => {
  const {hr, staff} = await createTeam(backend);
  await createApprovedLeave(hr, staff, '2026-06-01', '2026-06-02');
  await workMonday(backend, staff);
  await workMonday(backend, hr);
  await setTime(getJuneInstant(2, '08:00'));
  await hr.post('/admin/pay-runs/run', {month: '2026-06'});
  const phone = await openPhone(hr);
  await phone.tapButtons('Pay run', 'Days worked during leave 1', 'Mon, 1 Jun');
  await phone.auditScreen('exception-options');
  await phone.tapControl('Return the leave day');
  await phone.expectText('1 day given back');
  await phone.fillInputs({Reason: 'Worked that day'});
  await phone.tapControl('Shorten leave');
  await phone.expectText('Nothing to check');

  await phone.tapButtons('Back', 'Absences 1', 'Mon, 1 Jun', 'Record as leave');
  await phone.expectText('Approved at once. Aisha is notified.');
  await phone.tapControl('Add leave');
  await phone.expectText('Leave added for Aisha', 'Nothing to check');
  await phone.tapControl('Back');
  await phone.expectNoText(/^(Absences|Days worked during leave)$/);
});

test('a receipt zooms on its centre', async ({backend, openPhone}) => {
  const team = await createTeam(backend);
  await submitClaim(team);
  const phone = await openPhone(team.staff);
  await phone.tapButtons('Requests', 'Meals', 'Open receipt 1');
  const image = phone.activeLayer.getByAltText('Receipt');
  async function measureImage() {
    const {x, y, width, height} = await image.boundingBox();
    return {width, centreX: x + width / 2, centreY: y + height / 2};
  }
  await expect(phone.getControl('Zoom in')).toBeVisible();
  const {width} = phone.page.viewportSize();
  await expect.poll(measureImage).toMatchObject({width});
  const {centreX, centreY} = await measureImage();
  await phone.tapControl('Zoom in');
  await expect.poll(measureImage).toEqual({
    width: width * 2.5,
    centreX: expect.closeTo(centreX, -1),
    centreY: expect.closeTo(centreY, -1),
  });
});
