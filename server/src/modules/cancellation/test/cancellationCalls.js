const buildBody = fields => ({reason: 'Plans changed', ...fields});

export function selectDates(startDate, endDate = startDate) {
  return {startDate, endDate};
}

/** Returns the response, whatever its status. */
export function sendCancellation(client, {id}, fields) {
  return client.send('POST', `/requests/${id}/cancel`, buildBody(fields));
}

/** Returns the new cancellation. */
export function cancelRequest(client, {id}, fields) {
  return client.post(`/requests/${id}/cancel`, buildBody(fields));
}
