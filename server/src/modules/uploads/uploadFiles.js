import {access, constants, mkdir, open, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {ConfigError} from '../../config.js';

function getFilePath({uploadDirectory}, companyId, uploadId) {
  return path.join(uploadDirectory, companyId, `${uploadId}.jpg`);
}

export async function prepareUploadDirectory({uploadDirectory}) {
  try {
    await mkdir(uploadDirectory, {recursive: true});
    await access(uploadDirectory, constants.W_OK);
  } catch (error) {
    throw new ConfigError(
      `UPLOAD_DIRECTORY is not a writable directory: ${error.message}.`,
    );
  }
}

/** Resolves once `content` is flushed to disk. */
export async function writeUploadFile(config, companyId, uploadId, content) {
  const filePath = getFilePath(config, companyId, uploadId);
  await mkdir(path.dirname(filePath), {recursive: true, mode: 0o700});
  await writeFile(filePath, content, {flush: true, mode: 0o600});
}

export async function openUploadFile(config, companyId, uploadId) {
  const file = await open(getFilePath(config, companyId, uploadId));
  return file.createReadStream();
}
