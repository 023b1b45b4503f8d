import {createJpeg} from '@tallyday/dev/testing/images.js';

const TRIP = {
  type: 'mileage',
  date: '2026-06-01',
  fromPlace: 'Head office',
  toPlace: 'Port Klang',
  km: 25,
  purpose: 'Client visit',
};

export function submitTrip(client, fields) {
  return client.post('/requests', {...TRIP, ...fields});
}

export async function submitClaim({hr, staff}) {
  const category = await hr.post('/admin/claim-categories', {name: 'Meals'});
  return staff.post('/requests', {
    type: 'claim',
    categoryId: category.id,
    date: '2026-06-01',
    amount: 48.9,
    reason: 'Lunch with a client',
    attachments: [await staff.uploadImage(await createJpeg())],
  });
}

export function decideRequest(
  approver,
  {id, version},
  decision = 'approve',
  comment = null,
) {
  return approver.post(`/requests/${id}/decide`, {version, decision, comment});
}

/** Returns the requests of `client`, oldest first. */
export async function listRequests(client) {
  return (await client.get('/requests')).items.reverse();
}

export function fillTrip(phone, inputs) {
  return phone.fillInputs({
    From: TRIP.fromPlace,
    To: TRIP.toPlace,
    Distance: '25',
    Purpose: TRIP.purpose,
    ...inputs,
  });
}

/** Lets the server store each new request, and withholds its response. */
export function dropSubmissionResponses({page}) {
  return page.route('**/api/requests', async route => {
    if (route.request().method() !== 'POST') {
      return route.fallback();
    }
    const response = await route.fetch();
    return response.ok() ? route.abort() : route.fulfill({response});
  });
}
