const PRINT_FRAME_ID = 'print-frame';

function saveFile(file) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Saves a file in place of sharing it, and opens the print dialog in place of a PDF. */
export const documentExporter = {
  async shareTextFile({fileName, mimeType, content}) {
    saveFile(new File([content], fileName, {type: mimeType}));
  },
  async downloadFile({url, headers, fileName, signal}) {
    const response = await fetch(url, {headers, signal});
    const {status} = response;
    const contentType = response.headers.get('content-type');
    return status === 200
      ? {status, contentType, file: new File([await response.blob()], fileName)}
      : {status, contentType, errorText: await response.text()};
  },
  shareDownloadedFile: async file => saveFile(file),
  async sharePdf({fileName, html}) {
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    Object.assign(frame, {
      id: PRINT_FRAME_ID,
      title: fileName,
      hidden: true,
      srcdoc: html,
    });
    await new Promise(resolve => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow.print();
  },
};
