import {nanoid} from '@reduxjs/toolkit';
import {convertPathToUri, convertUriToPath, deletePath, fs} from './fileSystem';

// Callers store only the name, because iOS moves the directory on each update.
const getPath = fileName => `${fs.dirs.DocumentDir}/${fileName}`;

async function getFileUri(fileName) {
  const path = getPath(fileName);
  return (await fs.exists(path)) ? convertPathToUri(path) : null;
}

export const fileStorage = {
  async storeFile(sourceUri) {
    const fileName = `photo-${nanoid()}.jpg`;
    await fs.cp(convertUriToPath(sourceUri), getPath(fileName));
    return fileName;
  },
  getFileUri,
  async getUploadPart(fileName) {
    const uri = await getFileUri(fileName);
    return uri && {uri, name: fileName, type: 'image/jpeg'};
  },
  deleteFile: fileName => deletePath(getPath(fileName)),
};
