import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export function drawn(width = 64, height = 48, background = '#3366aa') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export const JPEG = await drawn().jpeg().toBuffer();

/** Answers with what names the picture, ready for `removePicture`. */
export async function upload({ specialist, one }, file = JPEG, placed = {}) {
  const picture = {
    ...one,
    pictureId: randomUUID(),
    code: 'body.bonnet',
    kind: 'photo',
    ...placed,
  };
  await specialist.uploadPicture(picture, { file });
  return picture;
}

export async function download(vigie, url) {
  const response = await fetch(vigie.url + url);
  return { response, bytes: Buffer.from(await response.arrayBuffer()) };
}
