export const documentPicker = {
  pickSpreadsheet() {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = '.csv,.tsv,.txt,.xlsx';
    return new Promise(resolve => {
      input.oncancel = () => resolve(null);
      input.onchange = async () => {
        const [file] = input.files;
        // A File cannot be read again once it has changed on disk.
        const uploadPart = new Blob([await file.arrayBuffer()]);
        resolve({name: file.name, size: file.size, uploadPart});
      };
      input.click();
    });
  },
};
