import {registerCompany} from '../../apiClient.js';
import {createRegistration} from '../../testing/company.js';
import {writeApprovalFlows} from './approvalFlows.js';
import {writeDatedTerms} from './datedTerms.js';
import {writeStatedPunches} from './statedPunches.js';
import {writeTieredTrips} from './tieredTrips.js';

const DATES_BY_STATUS = {
  draft: '06-02',
  pending: '06-03',
  approved: '06-04',
  rejected: '06-05',
  withdrawn: '06-08',
};

async function changeTermsAfterLocks({clients: {hr, staff}, ids, editPerson}) {
  await editPerson('staff', {baseSalary: 3456.78, monthlyAllowances: 180});
  await editPerson('hr', {baseSalary: 6000});
  await editPerson('joiner', {
    name: 'Siti Noor Hassan',
    joinDate: '2026-04-13',
  });
  await hr.patch('/admin/settings', {
    workStart: '09:00',
    workEnd: '18:00',
    workDays: [1, 2, 3, 4, 5, 6],
    breakMinutes: 30,
    monthlyWorkDays: 24,
    monthlyClaimCap: 200,
    mileageRate: 0.7,
    otMultiplierWeekday: 1.6,
    otMultiplierHoliday: 2.5,
  });
  await hr.patch(`/admin/leave-types/${ids.unpaidThenPaidLeave}`, {
    isPaid: true,
  });
  await hr.patch(`/admin/leave-types/${ids.annualLeave}`, {yearlyDays: 16});
  await hr.put(`/admin/people/${staff.id}/leave-entitlement`, {
    leaveTypeId: ids.annualLeave,
    year: 2026,
    entitled: 12.5,
  });
}

/** Names each request by its status and type, as in `rejectedClaim`. */
async function writeEveryStatus(history) {
  const {
    clients: {staff},
    ids,
  } = history;
  const builders = {
    Trip: monthDay =>
      history.buildTrip(monthDay, {toPlace: `Warehouse ${monthDay}`}),
    Overtime: history.buildOvertime,
    Claim: monthDay => history.buildClaim('staff', monthDay, 120.35),
    Leave: monthDay => history.buildLeave('annualLeave', monthDay, monthDay),
  };
  for (const [typeName, buildBody] of Object.entries(builders)) {
    for (const [status, monthDay] of Object.entries(DATES_BY_STATUS)) {
      const body = await buildBody(monthDay);
      await history.submitRequest(status + typeName, 'staff', {
        ...body,
        isDraft: status === 'draft',
      });
    }
    await history.decideRequest(`approved${typeName}`, 'supervisor', {
      comment: 'Fine',
    });
    await history.decideRequest(`rejected${typeName}`, 'supervisor', {
      decision: 'reject',
      comment: 'Not agreed',
    });
    await staff.post(`/requests/${ids[`withdrawn${typeName}`]}/withdraw`, {});
  }
}

export async function writeJune(history) {
  const {clients, ids, setTime, postPunch, submitRequest, buildLeave} = history;
  setTime('06-02');
  await history.decideRequest('unpaidCarriedOvertime', 'supervisor');
  await history.decideRequest('leaverTrip');
  await history.addApprovedRequest(
    'leaveAcrossWorkWeekChange',
    'returner',
    buildLeave('unpaidLeave', '06-26', '07-02'),
  );
  setTime('06-08');
  await changeTermsAfterLocks(history);
  await history.addPerson('addedAfterLocks', {
    name: 'Wong Jun',
    baseSalary: 2950,
    joinDate: '2026-05-18',
  });
  setTime('06-10');
  await writeEveryStatus(history);

  setTime('06-11');
  await submitRequest('emptyDraft', 'joiner', {type: 'claim', isDraft: true});
  await submitRequest(
    'submittedDraft',
    'joiner',
    history.buildTrip('06-09', {isDraft: true}),
  );
  setTime('06-12');
  await clients.joiner.patch(`/requests/${ids.submittedDraft}`, {km: 41});
  await clients.joiner.post(`/requests/${ids.submittedDraft}/submit`, {});
  await submitRequest(
    'tripWithWarning',
    'joiner',
    history.buildTrip('06-09', {km: 41}),
  );
  await history.addApprovedRequest(
    'paidHalfDay',
    'staff',
    buildLeave('annualLeave', '06-15', '06-15', {
      halfDay: true,
      halfDayPart: 'first',
    }),
  );
  await writeDatedTerms(history);
  await writeTieredTrips(history);
  await writeApprovalFlows(history);
  await writeStatedPunches(history);
  await postPunch('staff', '06-15', '13:25');
  await postPunch('staff', '06-15', '20:00', {
    deviceTime: history.getInstant('06-15', '18:02'),
  });
  await postPunch('nightWorker', '06-16', '20:58');
  await postPunch('nightWorker', '06-17', '06:01');
  await postPunch('supervisor', '06-17', '08:50');
  await postPunch('joiner', '06-17', '09:20');
  ids.invitee = (
    await clients.hr.post('/admin/people', {
      name: 'Nur Izzah',
      email: 'invitee@example.com',
      baseSalary: 2200,
    })
  ).id;
  ids.juneRun = (
    await clients.hr.post('/admin/pay-runs/run', {month: '2026-06'})
  ).id;
}

/** A company in another time zone, with a currency without decimals and no locked month. */
export async function writeOtherCompany(history) {
  const {clients} = history;
  history.setTime('05-25');
  clients.otherHr = await registerCompany(
    history.server,
    createRegistration({
      companyName: 'Kita Shoten',
      currency: 'JPY',
      timeZone: 'Asia/Tokyo',
      name: 'Yui Sato',
      email: 'otherhr@example.com',
    }),
  );
  await history.addPerson(
    'otherStaff',
    {name: 'Ren Ito', baseSalary: 285000},
    'otherHr',
  );
  await history.postPunch('otherStaff', '06-03', '07:55');
  history.setTime('06-04');
  await history.submitRequest(
    'otherCompanyOvertime',
    'otherStaff',
    history.buildOvertime('06-03'),
  );
  await history.decideRequest('otherCompanyOvertime', 'otherHr');
  await history.submitRequest(
    'selfAssignedOvertime',
    'otherHr',
    history.buildOvertime('06-02'),
  );
}
