import type { Picture } from '@vigie/api';
import type { Pictured } from '@vigie/domain';
import type { Scope } from '../../infra/context';
import { refusal } from '../../infra/refusal';
import { linksToPicture } from '../files';

export type StoredPicture = Pictured & { id: string; fileKey: string };

/** In the order they arrived, without the removed ones. */
export function readPictures({ db }: Scope, bookingId: string): Promise<StoredPicture[]> {
  return db
    .selectFrom('pictures')
    .select(['id', 'code', 'kind', 'fileKey'])
    .where('bookingId', '=', bookingId)
    .where('fileKey', 'is not', null)
    .$narrowType<{ fileKey: string }>()
    .orderBy('position')
    .execute();
}

/** The pictures that have arrived or been removed: either way, there is nothing more to send. */
export async function settledIds({ db }: Scope, bookingId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('pictures')
    .select('id')
    .where('bookingId', '=', bookingId)
    .execute();
  return rows.map(({ id }) => id);
}

export async function requirePictures(
  scope: Scope,
  bookingId: string,
  ids: readonly string[],
): Promise<void> {
  const settled = await settledIds(scope, bookingId);
  if (!ids.every((id) => settled.includes(id))) throw refusal('pictures_missing');
}

export function pictureView(scope: Scope, { fileKey, ...picture }: StoredPicture): Picture {
  return { ...picture, ...linksToPicture(scope, fileKey) };
}
