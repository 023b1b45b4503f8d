import {access, constants, mkdir, open, rm, writeFile} from 'node:fs/promises';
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

/** Creates the company's directory and returns the path for a new upload. */
export async function prepareUploadPath(config, companyId, uploadId) {
  const filePath = getFilePath(config, companyId, uploadId);
  await mkdir(path.dirname(filePath), {recursive: true, mode: 0o700});
  return filePath;
}

/** Returns `callback()`, which runs while the content of `stream` is at `filePath`. */
export async function runWithTemporaryFile(filePath, stream, callback) {
  try {
    await writeFile(filePath, stream, {mode: 0o600});
    return await callback();
  } finally {
    await rm(filePath, {force: true});
  }
}

export async function openUploadFile(config, companyId, uploadId) {
  const file = await open(getFilePath(config, companyId, uploadId));
  return file.createReadStream();
}
