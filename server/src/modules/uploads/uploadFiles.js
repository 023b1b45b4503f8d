import {
  access,
  constants,
  mkdir,
  open,
  readdir,
  rm,
  stat,
  statfs,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import {ConfigError} from '../../config.js';
import {ServiceUnavailableError} from '../../lib/errors.js';
import {createId} from '../../lib/ids.js';

// A sent chunk stays in memory until the next garbage collection, so smaller ones lower the peak.
const READ_CHUNK_BYTES = 16 * 1024;

function getFilePath({uploadDirectory}, companyId, uploadId) {
  return path.join(uploadDirectory, companyId, `${uploadId}.jpg`);
}

function getTemporaryDirectory({uploadDirectory}) {
  return path.join(uploadDirectory, 'tmp');
}

/** A `catch` handler that returns null for a missing file. */
function ignoreMissingFile(error) {
  if (error.code !== 'ENOENT') {
    throw error;
  }
  return null;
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

/** Throws a 503 with a `reason` unless the upload directory can take a photo. */
export async function assertUploadSpace({uploadDirectory, minFreeDiskBytes}) {
  const [{bavail, bsize, files, ffree}] = await Promise.all([
    statfs(uploadDirectory),
    access(uploadDirectory, constants.W_OK),
  ]).catch(error => {
    throw new ServiceUnavailableError(error, {
      reason: 'upload_directory_not_writable',
    });
  });
  // A file system without a fixed number of inodes reports 0 `files`.
  if (bavail * bsize < minFreeDiskBytes || (files > 0 && ffree === 0)) {
    throw new ServiceUnavailableError(
      new Error(
        'UPLOAD_DIRECTORY has less than MIN_FREE_DISK_MIB free, or no free inode.',
      ),
      {reason: 'upload_disk_full'},
    );
  }
}

/** Creates the company's directory and returns the path for a new upload. */
export async function prepareUploadPath(config, companyId, uploadId) {
  const filePath = getFilePath(config, companyId, uploadId);
  await mkdir(path.dirname(filePath), {recursive: true, mode: 0o700});
  return filePath;
}

/** Returns `callback(filePath)`, which runs while the content of `stream` is at `filePath`. */
export async function runWithTemporaryFile({config, now}, stream, callback) {
  const directory = getTemporaryDirectory(config);
  const filePath = path.join(directory, `${now.getTime()}-${createId()}`);
  try {
    await mkdir(directory, {recursive: true, mode: 0o700});
    await writeFile(filePath, stream, {mode: 0o600});
    return await callback(filePath);
  } finally {
    await rm(filePath, {force: true});
  }
}

/** Deletes the temporary files from before `endTime`, which a killed process left. */
export async function deleteTemporaryFiles(config, endTime) {
  const directory = getTemporaryDirectory(config);
  for (const name of (await readdir(directory).catch(ignoreMissingFile)) ??
    []) {
    if (Number.parseInt(name, 10) < endTime.getTime()) {
      await rm(path.join(directory, name), {force: true});
    }
  }
}

/** Returns a stream, or undefined if the file is missing. */
export async function openUploadFile(config, companyId, uploadId) {
  const file = await open(getFilePath(config, companyId, uploadId)).catch(
    ignoreMissingFile,
  );
  return file?.createReadStream({highWaterMark: READ_CHUNK_BYTES});
}

export async function measureUploadFile(config, companyId, uploadId) {
  const stats = await stat(getFilePath(config, companyId, uploadId)).catch(
    ignoreMissingFile,
  );
  return stats?.size ?? 0;
}

export function deleteUploadFile(config, companyId, uploadId) {
  return rm(getFilePath(config, companyId, uploadId), {force: true});
}

export function deleteCompanyFiles({uploadDirectory}, companyId) {
  return rm(path.join(uploadDirectory, companyId), {
    recursive: true,
    force: true,
  });
}
