import {getUploadId} from '@tallyday/domain/uploads/upload';
import {createUploadForm} from '../../../dev/apiClient.js';
import {createJpeg} from '../../../dev/testing/images.js';
import {
  allowOwner,
  allowSignedIn,
  attachBody,
  defineCase,
  OWNER_AND_MANAGERS,
} from '../support/caseBuilders.js';
import {recordPunch, saveDraft} from '../support/records.js';

/** Builds the download of a new upload that `attachUpload(fixture, url)` has used. */
const targetUpload = attachUpload => async fixture => {
  const url = await fixture.owner.uploadImage(await createJpeg());
  await attachUpload?.(fixture, url);
  return {params: {id: getUploadId(url)}};
};

export default [
  defineCase('POST /uploads', allowSignedIn(201), {
    buildCall: attachBody(async () => createUploadForm(await createJpeg())),
  }),
  defineCase('GET /uploads/:id', allowOwner(200), {buildCall: targetUpload()}),
  defineCase('GET /uploads/:id of a punch', OWNER_AND_MANAGERS, {
    buildCall: targetUpload(recordPunch),
  }),
  defineCase('GET /uploads/:id of a claim', OWNER_AND_MANAGERS, {
    buildCall: ({receiptUrl}) => ({params: {id: getUploadId(receiptUrl)}}),
  }),
  defineCase('GET /uploads/:id of a draft', allowOwner(200), {
    buildCall: targetUpload((fixture, url) =>
      saveDraft(fixture, {type: 'claim', attachments: [url]}),
    ),
  }),
];
