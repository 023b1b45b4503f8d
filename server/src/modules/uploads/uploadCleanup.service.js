import {subHours} from 'date-fns/subHours';
import {NIL as NIL_UUID} from 'uuid';
import {
  deleteUnattachedUpload,
  findUploadsAfter,
  setUploadSize,
} from './uploadCleanup.repository.js';
import {
  deleteTemporaryFiles,
  deleteUploadFile,
  measureUploadFile,
} from './uploadFiles.js';

const UNATTACHED_LIFETIME_HOURS = 30 * 24;
const TEMPORARY_LIFETIME_HOURS = 1;
const BATCH_SIZE = 1000;

async function cleanUpUpload({database, config, now}, upload) {
  const {companyId, id, createdAt, isUnattached, byteCount} = upload;
  if (isUnattached && createdAt <= subHours(now, UNATTACHED_LIFETIME_HOURS)) {
    if (await deleteUnattachedUpload(database, upload)) {
      await deleteUploadFile(config, companyId, id);
    }
  } else if (byteCount === null) {
    await setUploadSize(
      database,
      upload,
      await measureUploadFile(config, companyId, id),
    );
  }
}

/**
 * Removes the expired uploads that nothing refers to, and measures those without
 * a size. It reads every upload, since editing a draft can detach one of any age.
 */
export async function cleanUpUploads(context) {
  const {database, config, now} = context;
  await deleteTemporaryFiles(config, subHours(now, TEMPORARY_LIFETIME_HOURS));
  let previousId = NIL_UUID;
  while (previousId) {
    const uploads = await findUploadsAfter(database, previousId, BATCH_SIZE);
    for (const upload of uploads) {
      await cleanUpUpload(context, upload);
    }
    previousId = uploads.at(-1)?.id;
  }
}
