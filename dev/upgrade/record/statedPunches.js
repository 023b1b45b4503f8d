/** Writes punches with a `kind` and evidence, and correction requests, on 12 and 13 June. */
export async function writeStatedPunches(history) {
  const {getInstant, postPunch, submitRequest} = history;
  await postPunch('staff', '06-12', '10:30', {kind: 'in', accuracyM: 8});
  await postPunch('staff', '06-12', '10:31', {kind: 'in', isMocked: true});
  await postPunch('returner', '06-12', '10:40', {
    kind: 'in',
    lat: 3.141,
    accuracyM: 400,
    sentAt: getInstant('06-12', '10:52'),
  });
  const mistakenPunch = await postPunch('joiner', '06-12', '18:00', {
    kind: 'in',
  });
  await postPunch('staff', '06-12', '18:10', {kind: 'out'});

  history.setTime('06-13');
  await submitRequest('pendingCorrection', 'returner', {
    type: 'punch_correction',
    kind: 'out',
    deviceTime: getInstant('06-12', '18:00'),
    reason: 'My battery ran out',
  });
  await history.addApprovedRequest('wholeDayCorrection', 'joiner', {
    type: 'punch_correction',
    kind: 'in',
    deviceTime: getInstant('06-12', '09:00'),
    clockOutTime: getInstant('06-12', '18:00'),
    clockOutReplacesRecordId: mistakenPunch.id,
    reason: 'Forgot the morning',
  });
}
