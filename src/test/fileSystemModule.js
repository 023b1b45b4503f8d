/** The contents by path of the mocked file system. A directory's value is null. */
export const files = new Map();

function copyFile(sourcePath, targetPath, callback) {
  if (files.has(sourcePath)) {
    files.set(targetPath, files.get(sourcePath));
    callback();
  } else {
    callback(`Source file ${sourcePath} does not exist`);
  }
}

/** The native half of react-native-blob-util, in memory. */
export const fileSystemModule = {
  getConstants: () => ({DocumentDir: '/documents', CacheDir: '/cache'}),
  exists: (path, callback) => callback(files.has(path)),
  mkdir: async path => files.set(path, null),
  writeFile: async (path, encoding, content) => files.set(path, content),
  readFile: async path => files.get(path),
  cp: copyFile,
  mv(sourcePath, targetPath, callback) {
    copyFile(sourcePath, targetPath, callback);
    files.delete(sourcePath);
  },
  unlink(path, callback) {
    const error = files.delete(path) ? null : `Failed to delete ${path}`;
    for (const childPath of files.keys()) {
      if (childPath.startsWith(`${path}/`)) {
        files.delete(childPath);
      }
    }
    callback(error);
  },
};
