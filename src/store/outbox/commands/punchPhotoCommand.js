import {z} from 'zod';
import {isNonRetryableError} from '../retryPolicy';
import {sendWithUploads} from '../uploadPhotos';
import {punchBodySchema} from './punchBodySchema';

/** Returns the entry that attaches the photo of the punch `entry` to its `record`, or null. */
export function buildPhotoEntry({id, body, photos}, record) {
  if (photos.length === 0 || record.photoUrl) {
    return null;
  }
  return {
    id: `${id}.photo`,
    kind: 'punchPhoto',
    body: {deviceTime: body.deviceTime, recordId: record.id},
    photos,
    hasPhotoField: true,
    status: 'waiting',
  };
}

async function attachPhoto({body, photos}, transport) {
  // No screen shows this progress, which would replace that of a request's upload.
  const uploadTransport = {...transport, reportProgress() {}};
  try {
    await sendWithUploads(photos, uploadTransport, ([{url}]) =>
      transport.sendRequest({
        method: 'PUT',
        url: `/attendance/${body.recordId}/photo`,
        data: {photoUrl: url},
      }),
    );
  } catch (error) {
    if (!isNonRetryableError(error)) {
      throw error;
    }
    return {
      record: {},
      warning: 'The photo could not be used. Your punch is sent without it.',
    };
  }
  return {record: {}};
}

export const punchPhotoCommand = {
  queue: 'photos',
  bodySchema: punchBodySchema.extend({recordId: z.string()}),
  invalidatedTags: ['Attendance', 'Request'],
  sendEntry: attachPhoto,
};
