import {EXPENSES} from './demoData.js';

export function decideRequest(approver, {id, version}, decision) {
  return approver.post(`/requests/${id}/decide`, {version, ...decision});
}

/** Uploads the receipt of `EXPENSES[index]` as `client`, and returns the body of its claim. */
export async function createClaimBody({categories, receipts}, client, index) {
  return {
    type: 'claim',
    categoryId: categories[index].id,
    amount: EXPENSES[index].amount,
    reason: EXPENSES[index].reason,
    attachments: [await client.uploadImage(receipts[index])],
  };
}
