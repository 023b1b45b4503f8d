import {writeMayAdjustments} from './datedTerms.js';

async function changeTermsBetweenLocks(history) {
  const {
    clients: {hr},
    ids,
    editPerson,
  } = history;
  await editPerson('staff', {baseSalary: 3300, monthlyAllowances: 200});
  await editPerson('nightWorker', {workStart: '21:00', workEnd: '06:00'});
  await editPerson('editedJoiner', {joinDate: '2026-04-13'});
  await hr.patch('/admin/settings', {
    workStart: '08:30',
    workEnd: '17:30',
    breakMinutes: 45,
    graceMinutes: 5,
    monthlyWorkDays: 22,
    monthlyClaimCap: 350,
    mileageRate: 0.655,
    otMultiplierWeekday: 1.75,
    otMultiplierRestDay: 2.25,
  });
  await hr.patch(`/admin/leave-types/${ids.paidThenUnpaidLeave}`, {
    isPaid: false,
  });
  await hr.delete(`/admin/holidays/${ids.deletedHoliday}`);
  await history.addCatalogEntry('addedHoliday', 'holidays', {
    date: '2026-04-21',
    name: 'Election day',
  });
  await hr.delete(`/admin/sites/${ids.archivedSite}`);
  await hr.delete(`/admin/claim-categories/${ids.archivedCategory}`);
}

export async function writeMay(history) {
  const {
    clients,
    ids,
    setTime,
    postPunch,
    addApprovedRequest,
    submitRequest,
    buildClaim,
    buildLeave,
    buildOvertime,
    buildTrip,
  } = history;
  setTime('05-05');
  for (const name of [
    'carriedOvertime',
    'carriedClaim',
    'carriedTrip',
    'carriedUnpaidLeave',
    'paidLeaveApprovedAfterLock',
  ]) {
    await history.decideRequest(name, 'supervisor');
  }
  setTime('05-11');
  await changeTermsBetweenLocks(history);
  await history.addPerson('addedBetweenLocks', {
    name: 'Kavita Nair',
    baseSalary: 3900,
    joinDate: '2026-04-08',
  });

  await postPunch('staff', '05-12', '08:28');
  ids.voidedPunch = (await postPunch('staff', '05-12', '08:29')).id;
  await postPunch('nightWorker', '05-12', '21:20');
  await postPunch('nightWorker', '05-13', '06:00');
  setTime('05-13');
  await clients.supervisor.post(`/attendance/${ids.voidedPunch}/void`, {
    reason: 'Tapped twice',
  });
  ids.addedPunch = (
    await history.postWithKey('supervisor', '/attendance/corrections', {
      employeeId: clients.staff.id,
      deviceTime: history.getInstant('05-12', '17:30'),
      reason: 'Forgot to clock out',
    })
  ).id;

  setTime('05-19');
  await addApprovedRequest('mayOvertime', 'staff', buildOvertime('05-07'));
  await addApprovedRequest('mayTrip', 'staff', buildTrip('05-12'));
  await addApprovedRequest(
    'mayClaimOverCap',
    'joiner',
    await buildClaim('joiner', '05-14', 410, 'travel'),
  );
  await addApprovedRequest(
    'nightOvertime',
    'nightWorker',
    buildOvertime('05-13', {startTime: '06:00', endTime: '08:00'}),
  );
  await addApprovedRequest(
    'leavePastLastDay',
    'leaver',
    buildLeave('unpaidLeave', '05-14', '05-15'),
  );
  await addApprovedRequest(
    'overtimeAfterLastDay',
    'leaver',
    buildOvertime('05-18'),
  );
  await addApprovedRequest(
    'leaveIntoUnlockedMonth',
    'supervisor',
    buildLeave('unpaidThenPaidLeave', '05-29', '06-02'),
  );
  await submitRequest('reassignedTrip', 'nightWorker', buildTrip('05-13'));
  await submitRequest('leaverTrip', 'leaver', buildTrip('05-08'));
  await submitRequest('unpaidCarriedOvertime', 'staff', buildOvertime('05-18'));
  await submitRequest(
    'pendingLeaveInLockedMonth',
    'joiner',
    buildLeave('unpaidLeave', '05-26', '05-26'),
  );
  setTime('05-20');
  await history.editPerson('leaver', {
    active: false,
    terminationDate: '2026-05-14',
  });
  await history.editPerson('nightWorker', {
    supervisorId: clients.supervisor.id,
  });
  await history.editPerson('returner', {active: true, baseSalary: 2850});
  await writeMayAdjustments(history);
  setTime('06-01');
  await history.lockMonth('mayRun', '2026-05');
}
