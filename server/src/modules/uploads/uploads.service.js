import {getUploadUrl} from '@tallyday/domain/uploads/upload';
import {NotFoundError, ValidationError} from '../../lib/errors.js';
import {createId} from '../../lib/ids.js';
import {canViewUpload} from '../access/policy.js';
import {
  openUploadFile,
  prepareUploadPath,
  runWithTemporaryFile,
} from './uploadFiles.js';
import {findUploadReferences, insertUpload} from './uploads.repository.js';

export async function storeUpload(
  {database, config, actor, now},
  imagePool,
  stream,
) {
  const id = createId();
  const outputPath = await prepareUploadPath(config, actor.companyId, id);
  const inputPath = `${outputPath}.partial`;
  const error = await runWithTemporaryFile(inputPath, stream, () =>
    imagePool.run({inputPath, outputPath}),
  );
  if (error) {
    throw new ValidationError({file: error});
  }
  await insertUpload(database, actor.companyId, {
    id,
    employeeId: actor.id,
    createdAt: now,
  });
  return {url: getUploadUrl(id)};
}

export async function openUpload(context, uploadId) {
  const {config, actor} = context;
  const references = await findUploadReferences(context, uploadId);
  if (!references || !canViewUpload(actor, references)) {
    throw new NotFoundError();
  }
  return openUploadFile(config, actor.companyId, uploadId);
}
