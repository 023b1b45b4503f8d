import {getUploadUrl} from '@tallyday/domain/uploads/upload';
import {yieldToCalls} from '../../lib/bulkWork.js';
import {createKeyedLimiter} from '../../lib/concurrency.js';
import {
  NotFoundError,
  requireFound,
  ValidationError,
} from '../../lib/errors.js';
import {createId} from '../../lib/ids.js';
import {canViewUpload} from '../access/policy.js';
import {
  assertUploadSpace,
  deleteUploadFile,
  openUploadFile,
  prepareUploadPath,
  runWithTemporaryFile,
} from './uploadFiles.js';
import {
  findStorageUsage,
  findUploadReferences,
  insertUpload,
} from './uploads.repository.js';

// A smaller company gets the storage of this many people.
const MIN_ACCOUNT_COUNT = 10;

const limitChunks = createKeyedLimiter({capacity: 1});

/** Yields `stream` at one chunk per company per turn of the event loop, since parsing many bodies at once blocks it. */
async function* throttleStream(stream, companyId) {
  const waitForTurn = () => limitChunks(companyId, yieldToCalls);
  await waitForTurn();
  for await (const chunk of stream) {
    yield chunk;
    await waitForTurn();
  }
}

// The check precedes the conversion, so the photos in progress can exceed the limit.
async function assertCompanyStorage({database, config, actor}) {
  const {byteCount, accountCount} = await findStorageUsage(
    database,
    actor.companyId,
  );
  if (
    byteCount >=
    Math.max(accountCount, MIN_ACCOUNT_COUNT) * config.photoBytesPerPerson
  ) {
    throw new ValidationError({
      file: 'Your company has used all of its photo storage. Tell HR.',
    });
  }
}

async function saveImage({database, config, actor, now}, imagePool, inputPath) {
  const {companyId} = actor;
  const id = createId();
  const outputPath = await prepareUploadPath(config, companyId, id);
  try {
    const {byteCount, error} = await imagePool.convertImage(companyId, {
      inputPath,
      outputPath,
    });
    if (error) {
      throw new ValidationError({file: error});
    }
    await insertUpload(database, companyId, {
      id,
      employeeId: actor.id,
      byteCount,
      createdAt: now,
    });
    return {url: getUploadUrl(id)};
  } catch (error) {
    await deleteUploadFile(config, companyId, id);
    throw error;
  }
}

// The body is read before any error response, which a client that is still sending would not receive.
export function storeUpload(context, imagePool, stream) {
  const chunks = throttleStream(stream, context.actor.companyId);
  return runWithTemporaryFile(context, chunks, async inputPath => {
    await Promise.all([
      assertUploadSpace(context.config),
      assertCompanyStorage(context),
    ]);
    return saveImage(context, imagePool, inputPath);
  });
}

export async function openUpload(context, uploadId) {
  const {config, actor} = context;
  const references = await findUploadReferences(context, uploadId);
  if (!references || !canViewUpload(actor, references)) {
    throw new NotFoundError();
  }
  return requireFound(await openUploadFile(config, actor.companyId, uploadId));
}
