import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';

/** Keys are ours, never a user's, and each is written once. */
export interface FileStore {
  /** Resolves only when the file would survive a power cut. */
  put: (key: string, content: Buffer | Readable) => Promise<void>;
  /** Null if there is no such file. */
  get: (key: string) => Promise<{ stream: Readable; bytes: number } | null>;
  remove: (key: string) => Promise<void>;
}

export function diskStore(root: string): FileStore {
  // Spread over folders, so that none grows to millions of entries.
  const pathOf = (key: string): string => join(root, key.slice(0, 2), key);
  const remove = (key: string): Promise<void> => rm(pathOf(key), { force: true });

  return {
    remove,
    put: async (key, content) => {
      const folder = dirname(pathOf(key));
      const created = await mkdir(folder, { recursive: true, mode: 0o700 });
      try {
        await writeFile(pathOf(key), content, { flush: true });
      } catch (error) {
        await remove(key);
        throw error;
      }
      await flushFolder(folder);
      if (created) await flushFolder(root);
    },
    get: async (key) => {
      const file = await open(pathOf(key)).catch((error: unknown) => {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      });
      return file && { bytes: (await file.stat()).size, stream: file.createReadStream() };
    },
  };
}

/** A file's name is in its folder, which has to reach the disk too. Windows does that by itself. */
async function flushFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}
