const openCache = () => caches.open('outbox-files');

async function readFile(fileName) {
  const response = await (await openCache()).match(`/${fileName}`);
  return response ? response.blob() : null;
}

export const fileStorage = {
  async storeFile(sourceUri) {
    const fileName = `${crypto.randomUUID()}.jpg`;
    await (await openCache()).put(`/${fileName}`, await fetch(sourceUri));
    return fileName;
  },
  async getFileUri(fileName) {
    const blob = await readFile(fileName);
    return blob && URL.createObjectURL(blob);
  },
  getUploadPart: readFile,
  async deleteFile(fileName) {
    await (await openCache()).delete(`/${fileName}`);
  },
};
