/** Runs before May is locked, so that a locked run has adjustments and a shortfall. */
export async function writeMayAdjustments(history) {
  const {clients, postWithKey} = history;
  await postWithKey('hr', '/admin/pay-adjustments', {
    employeeId: clients.nightWorker.id,
    month: '2026-05',
    endMonth: '2026-07',
    amount: -80.5,
    description: 'Uniform',
  });
  await postWithKey('hr', '/admin/pay-adjustments', {
    employeeId: clients.editedJoiner.id,
    month: '2026-05',
    amount: -3500,
    description: 'Advance',
  });
}

/** Writes past and future terms, a notice period, a bonus and carried-over leave. */
export async function writeDatedTerms(history) {
  const {
    clients: {hr, staff},
    ids,
    editPerson,
  } = history;
  await editPerson('supervisor', {
    baseSalary: 5500,
    effectiveDate: '2026-04-16',
  });
  await editPerson('joiner', {baseSalary: 2600, effectiveDate: '2026-07-15'});
  await editPerson('returner', {
    workStart: '07:00',
    workEnd: '15:00',
    effectiveDate: '2026-06-22',
  });
  await editPerson('addedBetweenLocks', {terminationDate: '2026-07-10'});
  await hr.patch('/admin/settings', {
    monthlyClaimCap: 400,
    effectiveDate: '2026-07-01',
  });
  await history.postWithKey('hr', '/admin/pay-adjustments', {
    employeeId: staff.id,
    month: '2026-06',
    amount: 250,
    description: 'Safe driving bonus',
  });

  await hr.patch(`/admin/leave-types/${ids.annualLeave}`, {
    carryOverLimit: 5,
    isProrated: true,
  });
  await history.addApprovedRequest('leaveWithCarryOver', 'joiner', {
    type: 'leave',
    leaveTypeId: ids.annualLeave,
    startDate: '2026-12-30',
    endDate: '2027-01-05',
    attachments: [await history.uploadPhoto('joiner')],
  });
}
