async function writeComments({ids, postWithKey}) {
  for (const [name, caller, text] of [
    ['pendingTieredTrip', 'supervisor', 'Is there a receipt?'],
    ['pendingTieredTrip', 'staff', 'The machine printed none.'],
    ['pendingClaim', 'supervisor', 'Which client was it?'],
  ]) {
    await postWithKey(caller, `/requests/${ids[name]}/comments`, {text});
  }
}

async function writeCancellations({ids, postWithKey}) {
  const lastDay = {startDate: '2026-07-02', endDate: '2026-07-02'};
  for (const [name, caller, targetName, dates] of [
    ['paidTripCancellation', 'supervisor', 'mayTrip'],
    ['partialCancellation', 'hr', 'leaveAcrossWorkWeekChange', lastDay],
    ['pendingCancellation', 'staff', 'approvedOvertime'],
  ]) {
    const url = `/requests/${ids[targetName]}/cancel`;
    ids[name] = (
      await postWithKey(caller, url, {reason: 'Plans changed', ...dates})
    ).id;
  }
}

/** Writes comments, cancellations, leave sent on behalf, and a delegate's decision. */
export async function writeApprovalFlows(history) {
  const {clients} = history;
  await writeComments(history);
  await writeCancellations(history);
  await history.submitRequest(
    'leaveOnBehalf',
    'hr',
    history.buildLeave('annualLeave', '06-17', '06-18', {
      employeeId: clients.editedJoiner.id,
    }),
  );
  await clients.supervisor.put('/me/delegation', {
    delegateId: clients.returner.id,
    startDate: '2026-06-12',
    endDate: '2026-06-19',
  });
  await history.decideRequest('resubmittedTrip', 'returner');
}
