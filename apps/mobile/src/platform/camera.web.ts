import { keepBlob } from './picture-files.web';
import { PICTURE_QUALITY, PICTURE_SIDE, type Captured, type PictureSource } from './picture-types';

function chooseFiles(source: PictureSource, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple,
  });
  if (source !== 'library') input.setAttribute('capture', 'environment');
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

async function toJpeg(file: File): Promise<Blob> {
  const bitmap = await createImageBitmap(file).catch((cause: unknown) => {
    throw new Error(/\.hei[cf]$/i.test(file.name) ? 'heic_picture' : 'not_a_picture', { cause });
  });
  const scale = Math.min(1, PICTURE_SIDE / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('camera_failed');
  // A JPEG has no transparency, and would show it as black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: PICTURE_QUALITY });
}

/** A browser has no scanner: a page is photographed, or picked from the disk. */
export async function capture(source: PictureSource, most: number): Promise<Captured> {
  const jpegs = await Promise.all((await chooseFiles(source, most > 1)).map(toJpeg));
  return Promise.all(jpegs.map(keepBlob));
}
