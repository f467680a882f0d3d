import { copyPickedFile } from '../../../test/fakes/platform/fileTransfer.js';

async function pickBrowserFile(fileSystem, mimeTypes) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: mimeTypes.join(),
    hidden: true,
  });
  // A detached input can be garbage-collected while its dialog is open.
  document.body.append(input);
  const file = await new Promise((resolve) => {
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
  input.remove();
  if (!file) {
    return null;
  }
  const bytes = new Uint8Array(await file.arrayBuffer());
  return copyPickedFile(fileSystem, { name: file.name, mimeType: file.type, bytes });
}

/** File picking through a file input, image encoding through a canvas, and sharing as a download. */
export function createBrowserFileTransfer(fileSystem) {
  const readBlob = async (uri, type) => new Blob([await fileSystem.readBytes(uri)], { type });

  async function encodeJpeg(uri, { maxDimension, quality }) {
    const bitmap = await createImageBitmap(await readBlob(uri));
    const scale = Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
    canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return new Uint8Array(await blob.arrayBuffer());
  }

  async function shareFile({ uri, mimeType }) {
    const blob = await readBlob(uri, mimeType);
    // The preview's printer returns no bytes: its print dialog saves the PDF.
    if (blob.size === 0) {
      return;
    }
    const href = URL.createObjectURL(blob);
    Object.assign(document.createElement('a'), { href, download: uri.split('/').at(-1) }).click();
  }

  return {
    filePicker: { pickFile: ({ mimeTypes }) => pickBrowserFile(fileSystem, mimeTypes) },
    images: {
      pickImage: async () => (await pickBrowserFile(fileSystem, ['image/*']))?.uri ?? null,
      encodeJpeg,
    },
    sharing: { shareFile },
  };
}
