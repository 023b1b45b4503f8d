import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {convertPathToUri, convertUriToPath, deletePath, fs} from './fileSystem';

// Some Android providers label a CSV as plain text or as an old Excel file.
const FILE_TYPES = [types.csv, types.xlsx, types.xls, types.plainText];

// A file lists salaries, so each copy replaces the previous one.
const COPY_PATH = `${fs.dirs.CacheDir}/picked-spreadsheet`;

async function pickFile() {
  try {
    return (await pick({type: FILE_TYPES, allowVirtualFiles: true}))[0];
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw new Error('Your files could not be opened. Try again.', {
      cause: error,
    });
  }
}

export const documentPicker = {
  // The copy keeps the file as it was previewed, whatever happens to the original.
  async pickSpreadsheet() {
    const file = await pickFile();
    if (!file) {
      return null;
    }
    const [{status, localUri}] = await keepLocalCopy({
      destination: 'cachesDirectory',
      files: [
        {
          uri: file.uri,
          fileName: 'spreadsheet',
          // A Google Sheet on Android has no bytes until it is converted.
          ...(file.isVirtual && {convertVirtualFileToType: types.xlsx}),
        },
      ],
    });
    if (status !== 'success') {
      throw new Error(
        'This file could not be opened. Download it to this phone, then choose it again.',
      );
    }
    await deletePath(COPY_PATH);
    await fs.mv(convertUriToPath(localUri), COPY_PATH);
    return {
      name: file.name ?? 'Spreadsheet',
      size: file.size,
      uploadPart: {
        uri: convertPathToUri(COPY_PATH),
        name: 'spreadsheet',
        type: 'application/octet-stream',
      },
    };
  },
};
