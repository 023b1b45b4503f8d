import ReactNativeBlobUtil from 'react-native-blob-util';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {convertPathToUri, deletePath, fs} from './fileSystem';

const A4_SIZE_IN_POINTS = {width: 595, height: 842};
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%]/g;

// react-native-share's Android FileProvider exposes the cache directory.
const EXPORT_DIRECTORY = `${fs.dirs.CacheDir}/exports`;

// The receiving app can read a file after Share.open resolves, so each export
// is deleted by the next one.
async function prepareExportPath(fileName) {
  await deletePath(EXPORT_DIRECTORY);
  await fs.mkdir(EXPORT_DIRECTORY);
  return `${EXPORT_DIRECTORY}/${fileName.replace(RESERVED_CHARACTERS, '-')}`;
}

function shareFile(path, type) {
  return Share.open({url: convertPathToUri(path), type, failOnCancel: false});
}

export const documentExporter = {
  async shareTextFile({fileName, mimeType, content}) {
    const path = await prepareExportPath(fileName);
    await fs.writeFile(path, content, 'utf8');
    await shareFile(path, mimeType);
  },

  // Native code writes the body to disk. On Android it has no read timeout, so
  // only `signal` ends a stalled download.
  async downloadFile({url, headers, fileName, signal}) {
    const path = await prepareExportPath(fileName);
    const task = ReactNativeBlobUtil.config({path}).fetch('GET', url, headers);
    signal.addEventListener('abort', () => task.cancel());
    try {
      const {status, headers: responseHeaders} = (await task).info();
      const contentType = new Headers(responseHeaders).get('content-type');
      return status === 200
        ? {status, contentType, file: {path, contentType}}
        : {status, contentType, errorText: await fs.readFile(path, 'utf8')};
    } catch (error) {
      await deletePath(path);
      throw error;
    }
  },

  async shareDownloadedFile({path, contentType}) {
    await shareFile(path, contentType);
  },

  async sharePdf({fileName, html}) {
    const {filePath} = await generatePDF({
      html,
      ...A4_SIZE_IN_POINTS,
      // The iOS defaults are a 10-point margin and a beige page.
      padding: 0,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
    // On Android, generatePDF appends random digits to its `fileName` option.
    const path = await prepareExportPath(fileName);
    await fs.mv(filePath, path);
    await shareFile(path, 'application/pdf');
  },
};
