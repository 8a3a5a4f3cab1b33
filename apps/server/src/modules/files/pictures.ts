import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { LIMITS } from '@vigie/domain';
import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';
import type { Context } from '../../infra/context';
import { refusal } from '../../infra/refusal';
import { withScratchFolder } from '../../infra/scratch-folder';

const FULL_SIDE = 2048;
const THUMBNAIL_SIDE = 320;
const READABLE = ['image/jpeg', 'image/png', 'image/webp'];

// Each picture is read once, so the cache would only hold memory and deleted files.
sharp.cache(false);

export function variantsOf(key: string): { full: string; thumbnail: string } {
  return { full: `${key}.jpg`, thumbnail: `${key}-small.jpg` };
}

/** Upright, on white, and with none of its metadata: sharp keeps that only when asked to. */
function fitted(source: string | Buffer, side: number, quality = 80): Promise<Buffer> {
  return sharp(source, { failOn: 'truncated' })
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer();
}

async function* withinLimit(upload: Readable): AsyncGenerator<Buffer> {
  let bytes = 0;
  // Left open on a refusal, since the answer goes back over the same connection.
  for await (const chunk of upload.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    bytes += chunk.length;
    if (bytes > LIMITS.fileBytes) break;
    yield chunk;
  }
  if (bytes <= LIMITS.fileBytes) return;
  upload.resume();
  throw refusal('file_too_large');
}

async function readPicture(path: string): Promise<Buffer> {
  const type = (await fileTypeFromFile(path))?.mime ?? '';
  if (type.startsWith('image/hei')) throw refusal('heic_picture');
  if (!READABLE.includes(type)) throw refusal('not_a_picture');

  const damaged = (): never => {
    throw refusal('not_a_picture');
  };
  const { width, height } = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch(damaged);
  if (width * height > LIMITS.filePixels) throw refusal('too_many_pixels');
  return fitted(path, FULL_SIDE).catch(damaged);
}

/** Streams an upload to disk, judges it by its content, and stores it durably. Answers with its key. */
export async function receivePicture({ files }: Context, upload: Readable): Promise<string> {
  const picture = await withScratchFolder(async (folder) => {
    const path = join(folder, 'upload');
    await writeFile(path, withinLimit(upload));
    return readPicture(path);
  });

  const key = randomUUID();
  const { full, thumbnail } = variantsOf(key);
  await files.put(thumbnail, await fitted(picture, THUMBNAIL_SIDE));
  await files.put(full, picture).catch(async (error: unknown) => {
    await files.remove(thumbnail);
    throw error;
  });
  return key;
}

export async function discardPicture({ files }: Context, key: string): Promise<void> {
  await Promise.all(Object.values(variantsOf(key)).map(files.remove));
}

/** A copy of at most so many bytes, and as large as they allow up to `side`. */
export async function printCopy(
  { files }: Context,
  key: string,
  most: { side: number; bytes: number },
): Promise<Buffer> {
  const file = await files.get(variantsOf(key).full);
  if (!file) throw new Error(`Picture ${key} is missing`);
  const full = await buffer(file.stream);

  let { side } = most;
  let copy = await fitted(full, side, 70);
  while (copy.length > most.bytes) {
    side = Math.floor(0.95 * side * Math.sqrt(most.bytes / copy.length));
    copy = await fitted(full, side, 70);
  }
  return copy;
}
