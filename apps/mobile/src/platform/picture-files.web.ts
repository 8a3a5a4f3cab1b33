import { createStore, del, get, set } from 'idb-keyval';
import { v4 as uuid } from 'uuid';
import type { PictureFiles } from './picture-types';

const store = createStore('vigie', 'pictures');
const uris = new Map<string, string>();

export const pictureFiles: PictureFiles = {
  body: async (id) => (await get<Blob>(id, store)) ?? null,
  uri: async (id) => {
    const blob = uris.has(id) ? undefined : await get<Blob>(id, store);
    if (blob) uris.set(id, URL.createObjectURL(blob));
    return uris.get(id) ?? null;
  },
  remove: async (id) => {
    URL.revokeObjectURL(uris.get(id) ?? '');
    uris.delete(id);
    await del(id, store);
  },
};

export async function keepBlob(blob: Blob): Promise<string> {
  const id = uuid();
  await set(id, blob, store).catch((cause: unknown) =>
    Promise.reject(new Error('device_full', { cause })),
  );
  return id;
}
