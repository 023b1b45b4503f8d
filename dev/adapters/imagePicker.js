// A browser has a camera permission, but none for choosing a file.
async function isDenied(source) {
  return (
    source === 'camera' &&
    (await navigator.permissions.query({name: 'camera'})).state === 'denied'
  );
}

export const imagePicker = {
  isDenied,
  async pickImages({source, limit}) {
    if (await isDenied(source)) {
      return {status: 'denied'};
    }
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/jpeg,image/png,image/webp';
    input.multiple = source === 'library' && limit > 1;
    if (source === 'camera') {
      input.capture = 'environment';
    }
    return new Promise(resolve => {
      input.oncancel = () => resolve({status: 'cancelled'});
      input.onchange = () =>
        resolve({
          status: 'picked',
          uris: [...input.files]
            .slice(0, limit)
            .map(file => URL.createObjectURL(file)),
        });
      input.click();
    });
  },
};
