const PRINT_FRAME_ID = 'print-frame';

/** Downloads a text file, and opens the print dialog in place of a PDF. */
export const documentExporter = {
  async shareTextFile({fileName, mimeType, content}) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], {type: mimeType}));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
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
