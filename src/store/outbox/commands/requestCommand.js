import {z} from 'zod';
import {HttpError} from '../../../services/http.service';
import {sendWithUploads} from '../uploadPhotos';
import {
  buildRequestData,
  ignoreNotFound,
  postRequest,
  resolveDraftId,
} from './requestCalls';

const SUBMITTED_ELSEWHERE = {
  statusCode: 409,
  code: 'not_draft',
  message: 'This draft was already submitted from another phone.',
};

async function updateDraft(entry, {sendRequest, saveChanges}, draftId, data) {
  const url = `/requests/${draftId}`;
  if (data.isDraft) {
    return sendRequest({method: 'PATCH', url, data});
  }
  // /submit ignores `data` for a submitted request, which is correct only on a retry.
  if (!entry.isDraftChecked) {
    if ((await sendRequest({url})).status !== 'draft') {
      throw new HttpError(SUBMITTED_ELSEWHERE);
    }
    await saveChanges({isDraftChecked: true});
  }
  return sendRequest({method: 'POST', url: `${url}/submit`, data});
}

async function storeRequest(entry, transport, draftId, data) {
  if (draftId) {
    const record = await updateDraft(entry, transport, draftId, data).catch(
      ignoreNotFound,
    );
    if (record) {
      return record;
    }
    // The draft was deleted elsewhere, so the entry is sent as a new request.
    await transport.saveChanges({draftId: null});
  }
  return postRequest(entry, transport, data);
}

async function sendEmployeeRequest(entry, transport) {
  const draftId = await resolveDraftId(entry, transport);
  const record = await sendWithUploads(entry.photos, transport, photos =>
    storeRequest(
      entry,
      transport,
      draftId,
      buildRequestData({...entry, photos}),
    ),
  );
  return {record};
}

export const requestCommand = {
  queue: 'requests',
  bodySchema: z.looseObject({type: z.string()}),
  invalidatedTags: ['Request'],
  sendEntry: sendEmployeeRequest,
};
