// The `picker` service on a file input. Expo's web picker refuses a file without an image extension.

function chooseFile(source) {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  input.accept = 'image/*';
  if (source === 'camera') input.capture = 'environment';
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  }).finally(() => input.remove());
}

/** Like the phone's picker, reports 0x0 for a file whose header is unreadable. */
function readImageSize(uri) {
  return new Promise((resolve) => {
    const image = new Image();
    image.onload = image.onerror = () =>
      resolve({ width: image.naturalWidth, height: image.naturalHeight });
    image.src = uri;
  });
}

/** `permissions` maps each source to whether it is granted. */
export function createBrowserPicker(permissions) {
  return {
    hasPermission: async (source) => permissions[source],
    requestPermission: async (source) => permissions[source],
    getPendingImage: async () => null,

    async pickImage(source) {
      const file = await chooseFile(source);
      if (!file) return null;
      const uri = URL.createObjectURL(file);
      return { uri, ...(await readImageSize(uri)) };
    },
  };
}
