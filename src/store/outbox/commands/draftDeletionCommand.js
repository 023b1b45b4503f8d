import {ignoreNotFound, resolveDraftId} from './requestCalls';
import {requestCommand} from './requestCommand';

async function deleteDraft(entry, transport) {
  const draftId = await resolveDraftId(entry, transport);
  if (draftId) {
    await transport
      .sendRequest({method: 'DELETE', url: `/requests/${draftId}`})
      .catch(ignoreNotFound);
  }
  return {record: {}};
}

export const draftDeletionCommand = {...requestCommand, sendEntry: deleteDraft};
