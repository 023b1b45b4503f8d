import {z} from 'zod';
import {uploadPhotos} from '../uploadPhotos';

async function sendEmployeeRequest(entry, transport) {
  const {sendRequest, saveChanges} = transport;
  const data = entry.hasPhotoField
    ? {...entry.body, attachments: await uploadPhotos(entry, transport)}
    : entry.body;
  if (!entry.draftId) {
    return sendRequest({
      method: 'POST',
      url: '/requests',
      data: {...data, idempotencyKey: entry.id},
    });
  }
  const url = `/requests/${entry.draftId}`;
  if (!entry.isDraftUpdated) {
    const draft = await sendRequest({method: 'PATCH', url, data});
    if (data.isDraft) {
      return draft;
    }
    // If the response to /submit is lost, a second PATCH would be refused.
    await saveChanges({isDraftUpdated: true});
  }
  return sendRequest({method: 'POST', url: `${url}/submit`, data: {}});
}

export const requestCommand = {
  bodySchema: z.looseObject({type: z.string()}),
  invalidatedTags: ['Request'],
  sendEntry: sendEmployeeRequest,
};
