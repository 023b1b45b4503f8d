import {z} from 'zod';

const UPLOAD_URL_PREFIX = '/uploads/';

export const UNKNOWN_UPLOAD_MESSAGE =
  'This photo was not uploaded. Add it again.';

export const uploadUrlSchema = z
  .string(UNKNOWN_UPLOAD_MESSAGE)
  .regex(
    /^\/uploads\/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/,
    UNKNOWN_UPLOAD_MESSAGE,
  );

/** A null `uploadId` stays null. */
export function getUploadUrl(uploadId) {
  return uploadId ? UPLOAD_URL_PREFIX + uploadId : null;
}

/** A missing `uploadUrl` gives null. */
export function getUploadId(uploadUrl) {
  return uploadUrl ? uploadUrl.slice(UPLOAD_URL_PREFIX.length) : null;
}

/** A photo in a form: just picked (`uri`), queued (`fileName`) or uploaded (`url`). */
export const localPhotoSchema = z
  .object({uri: z.string(), fileName: z.string(), url: uploadUrlSchema})
  .partial();

const MAX_ATTACHMENT_COUNT = 20;

/** The photos of a request of any type. A type may allow fewer. */
export const attachmentsSchema = z
  .array(uploadUrlSchema, UNKNOWN_UPLOAD_MESSAGE)
  .max(MAX_ATTACHMENT_COUNT, `Add at most ${MAX_ATTACHMENT_COUNT} photos.`)
  .nullish();
