import {getUploadUrl} from '@tallyday/domain/uploads';
import {NotFoundError} from '../../lib/errors.js';
import {createId} from '../../lib/ids.js';
import {canViewUpload} from '../access/visibility.js';
import {openUploadFile, writeUploadFile} from './uploadFiles.js';
import {findUploadReferences, insertUpload} from './uploads.repository.js';

export async function storeUpload({database, config, actor, now}, buffer) {
  // libvips takes tens of megabytes, so it loads with the first upload.
  const {reencodeImage} = await import('./image.js');
  const id = createId();
  await writeUploadFile(
    config,
    actor.companyId,
    id,
    await reencodeImage(buffer),
  );
  await insertUpload(database, actor.companyId, {
    id,
    employeeId: actor.id,
    createdAt: now,
  });
  return {url: getUploadUrl(id)};
}

export async function openUpload({database, config, actor}, uploadId) {
  const references = await findUploadReferences(
    database,
    actor.companyId,
    uploadId,
  );
  if (!references || !canViewUpload(actor, references)) {
    throw new NotFoundError();
  }
  return openUploadFile(config, actor.companyId, uploadId);
}
