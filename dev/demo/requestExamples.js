import {addDays, addMonths, getMonth} from '@tallyday/domain/common/dates';
import {findFirstMonday, findNextMonday} from './demoDates.js';
import {createClaimBody, decideRequest} from './demoRequests.js';

const APPROVAL = {decision: 'approve'};

/** Adds pending leave, approved leave with a partial cancellation, and a delegation. */
async function addLeaveExamples({clients, leaveTypes, today}) {
  const {hr, supervisor, staff, chloe, meiling} = clients;
  const [annualLeave, , familyLeave] = leaveTypes;
  const weddingDate = findFirstMonday(addMonths(getMonth(today), 2));
  await staff.post('/requests', {
    type: 'leave',
    leaveTypeId: familyLeave.id,
    startDate: weddingDate,
    endDate: addDays(weddingDate, 1),
    reason: "My sister's wedding",
  });

  // Tuesday to Thursday: after the last date of `planHistory`, and never a holiday.
  const monday = findNextMonday(addDays(today, 4));
  const range = {startDate: addDays(monday, 1), endDate: addDays(monday, 3)};
  const body = {type: 'leave', leaveTypeId: annualLeave.id, ...range};
  const leave = await chloe.post('/requests', body);
  await decideRequest(supervisor, leave, APPROVAL);
  await chloe.post(`/requests/${leave.id}/cancel`, {
    startDate: range.endDate,
    endDate: range.endDate,
    reason: 'Flying back a day early',
  });

  await decideRequest(hr, await supervisor.post('/requests', body), APPROVAL);
  await supervisor.put('/me/delegation', {delegateId: meiling.id, ...range});
}

/** Adds a resubmitted claim, a duplicate, and one dated long before the join date. */
async function addClaimExamples(demo) {
  const {supervisor, staff, nurul, farah} = demo.clients;
  const submitClaim = async (client, index, fields) =>
    client.post('/requests', {
      ...(await createClaimBody(demo, client, index)),
      date: demo.missingPunchDate,
      ...fields,
    });

  const mistypedClaim = await submitClaim(staff, 0, {amount: 49.8});
  await decideRequest(supervisor, mistypedClaim, {
    decision: 'reject',
    comment: 'The amount differs from the receipt.',
  });
  await submitClaim(staff, 0, {sourceRequestId: mistypedClaim.id});

  await decideRequest(supervisor, await submitClaim(nurul, 1), APPROVAL);
  await submitClaim(nurul, 1);
  await submitClaim(farah, 2, {date: addDays(demo.today, -70)});
}

export async function addRequestExamples(demo) {
  await addLeaveExamples(demo);
  await addClaimExamples(demo);
}
