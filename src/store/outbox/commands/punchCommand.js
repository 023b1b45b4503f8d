import {z} from 'zod';
import {isNonRetryableError} from '../retryPolicy';
import {uploadPhotos} from '../uploadPhotos';

async function sendPunch(entry, transport) {
  const postPunch = photoUrl =>
    transport.sendRequest({
      method: 'POST',
      url: '/attendance',
      data: {...entry.body, photoUrl, idempotencyKey: entry.id},
    });
  let photoUrls;
  try {
    photoUrls = await uploadPhotos(entry, transport);
    return await postPunch(photoUrls[0]);
  } catch (error) {
    const isPhotoRefused =
      isNonRetryableError(error) && (!photoUrls || error.body.fields?.photoUrl);
    if (!isPhotoRefused) {
      throw error;
    }
  }
  // The photo is optional, so its refusal must not cost the punch.
  await transport.saveChanges({photos: []});
  transport.reportWarning(
    'The photo could not be used. Your punch is sent without it.',
  );
  return postPunch();
}

export const punchCommand = {
  bodySchema: z.looseObject({deviceTime: z.iso.datetime({offset: true})}),
  invalidatedTags: ['Attendance'],
  sendEntry: sendPunch,
};
