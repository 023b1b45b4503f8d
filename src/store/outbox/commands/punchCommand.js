import {punchBodySchema} from './punchBodySchema';
import {
  buildCorrectionBody,
  punchCorrectionCommand,
} from './punchCorrectionCommand';
import {buildPhotoEntry} from './punchPhotoCommand';

async function postPunch(entry, transport, sentAt) {
  // Only 1.0.0 uploaded the photo first. Its call may have arrived, and a retry must match it.
  const [{fileName, url: photoUrl} = {}] = entry.photos;
  try {
    return await transport.sendRequest({
      method: 'POST',
      url: '/attendance',
      data: {...entry.body, photoUrl, sentAt, idempotencyKey: entry.id},
    });
  } catch (error) {
    if (!photoUrl || !error.body?.fields?.photoUrl) {
      throw error;
    }
  }
  return postPunch(
    await transport.saveChanges({photos: [{fileName}]}),
    transport,
    sentAt,
  );
}

async function sendPunch(entry, transport) {
  const sentAt = transport.readClock().toISOString();
  try {
    const record = await postPunch(entry, transport, sentAt);
    return {record, nextEntry: buildPhotoEntry(entry, record)};
  } catch (error) {
    const body = buildCorrectionBody(entry.body, sentAt, error);
    if (!body) {
      throw error;
    }
    // Stored first, so that after a restart the entry cannot also become a punch.
    return punchCorrectionCommand.sendEntry(
      await transport.saveChanges({kind: 'punchCorrection', body}),
      transport,
    );
  }
}

export const punchCommand = {
  queue: 'punches',
  bodySchema: punchBodySchema,
  invalidatedTags: ['Attendance'],
  sendEntry: sendPunch,
};
