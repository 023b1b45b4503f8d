import ReactNativeBlobUtil from 'react-native-blob-util';

export const {fs} = ReactNativeBlobUtil;

export const convertPathToUri = path => `file://${encodeURI(path)}`;

export const convertUriToPath = uri =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

/** Deletes the file or directory at `path`, if it exists. */
export async function deletePath(path) {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}
