import type { PhotoPicker } from '@/adapters/types';

function selectFiles(isMultiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*,.heic,.heif',
    multiple: isMultiple,
    hidden: true,
  });
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

/** Phones decode HEIC natively; Chromium does not. */
async function convertHeic(file: File): Promise<Blob> {
  const { default: decodeHeic } = await import('heic-decode');
  const { width, height, data } = await decodeHeic({ buffer: new Uint8Array(await file.arrayBuffer()) });
  const canvas = new OffscreenCanvas(width, height);
  // iPhones encode HEIC in Display P3, and the decoder returns the samples without their profile.
  canvas
    .getContext('2d')
    ?.putImageData(new ImageData(new Uint8ClampedArray(data), width, height, { colorSpace: 'display-p3' }), 0, 0);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 });
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(_source, maxCount) {
    const files = await selectFiles(maxCount > 1);
    return Promise.all(
      files.map(async (file) => ({
        uri: URL.createObjectURL(/\.hei[cf]$/i.test(file.name) ? await convertHeic(file) : file),
        byteCount: file.size,
      })),
    );
  },
  takePendingPhotos: async () => [],
};
