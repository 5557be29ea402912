import type { PhotoCapture, PhotoSource } from '../camera';
import { resizePhoto } from './resizePhoto';

function selectFiles(source: PhotoSource, isMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = isMultiple;
  input.hidden = true;
  if (source === 'camera') input.setAttribute('capture', 'environment');
  // Safari on iOS fires no events on a detached input.
  document.body.append(input);

  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(Array.from(input.files ?? []));
    };
    input.click();
  });
}

export function createWebPhotoCapture(): PhotoCapture {
  return {
    // Desktop browsers ignore the `capture` attribute, so both sources would open one dialog.
    sources: matchMedia('(pointer: coarse)').matches ? ['camera', 'library'] : ['library'],
    async capturePhotos(source, maxCount) {
      const files = await selectFiles(source, maxCount > 1);
      return files.map((file) => ({
        getUri: async () => URL.createObjectURL(await resizePhoto(file)),
      }));
    },
  };
}
