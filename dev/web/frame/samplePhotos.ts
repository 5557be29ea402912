import { drawScaffoldSvg } from '../../demo/drawScaffoldSvg';

let photoCount = 0;

export function getSvgDataUri(variantIndex: number): string {
  return `data:image/svg+xml,${encodeURIComponent(drawScaffoldSvg(variantIndex))}`;
}

/** Returns the next demo photo as a JPEG data URI. */
export async function createSamplePhotoUri(): Promise<string> {
  const image = new Image();
  image.src = getSvgDataUri(photoCount++);
  await image.decode();
  const canvas = document.createElement('canvas');
  canvas.width = image.width;
  canvas.height = image.height;
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.toDataURL('image/jpeg');
}
