import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { v4 as uuid } from 'uuid';
import type { PictureFiles } from './picture-types';

/** Worked out each time, never stored: iOS moves the app's folder at every update. */
const folder = (): string => `${DocumentDirectoryPath}/pictures`;
const pathOf = (id: string): string => `${folder()}/${id}.jpg`;

async function uri(id: string): Promise<string | null> {
  return (await exists(pathOf(id))) ? `file://${pathOf(id)}` : null;
}

export const pictureFiles: PictureFiles = {
  uri,
  // React Native streams a body of this shape from the disk.
  body: async (id) => {
    const found = await uri(id);
    return found && { uri: found };
  },
  remove: async (id) => {
    if (await exists(pathOf(id))) await unlink(pathOf(id));
  },
};

/** Moves a file out of the picker's folder, which iOS purges. Answers with its id. */
export async function keepPicture(source: string): Promise<string> {
  const id = uuid();
  try {
    await mkdir(folder());
    await moveFile(decodeURI(source.replace('file://', '')), pathOf(id));
  } catch (cause) {
    throw new Error('device_full', { cause });
  }
  return id;
}
