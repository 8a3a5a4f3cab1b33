import type { contract, DocumentKind, InputOf } from '@vigie/api';
import { LIMITS } from '@vigie/domain';
import type { Caller } from '../../infra/access-tokens';
import type { Context, Transaction } from '../../infra/context';
import type { Exchange } from '../../infra/http/route';
import { refusal } from '../../infra/refusal';
import { discardPicture, receivePicture } from './pictures';

/** Enough for all that one profile or claim can name. Older uploads that none has named make way. */
const MOST_UNUSED = LIMITS.documents + 1;

export async function uploadDocument(
  ctx: Context,
  { id: userId }: Caller,
  { documentId: id, kind }: InputOf<typeof contract.uploadDocument>,
  { file }: Exchange,
): Promise<{ stored: string }> {
  const fileKey = await receivePicture(ctx, file);
  const createdAt = ctx.clock.now();
  const stored = await ctx.db
    .insertInto('documents')
    .values({ userId, id, kind, fileKey, createdAt })
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet({ createdAt }))
    .returning('fileKey')
    .executeTakeFirstOrThrow();
  if (stored.fileKey !== fileKey) await discardPicture(ctx, fileKey);
  await discardUnused(ctx, userId, MOST_UNUSED);
  return { stored: id };
}

/** Marks a person's own uploads as in use, and answers with their files. */
export async function claimDocuments(
  { db }: Transaction,
  userId: string,
  kind: DocumentKind,
  ids: readonly string[],
): Promise<string[]> {
  const claimed = await db
    .updateTable('documents')
    .set({ inUse: true })
    .where((eb) => eb.and({ userId, kind }).and('id', '=', eb.fn.any(eb.val([...ids]))))
    .returning(['id', 'fileKey'])
    .execute();
  if (claimed.length !== ids.length) throw refusal('pictures_missing');
  return claimed
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map(({ fileKey }) => fileKey);
}

export async function discardUnused(
  ctx: Context,
  userId: string,
  newestKept: number,
): Promise<void> {
  const unused = { userId, inUse: false };
  const older = ctx.db
    .selectFrom('documents')
    .select('id')
    .where((eb) => eb.and(unused))
    .orderBy('createdAt', 'desc')
    .offset(newestKept);
  const gone = await ctx.db
    .deleteFrom('documents')
    .where((eb) => eb.and(unused))
    .where('id', 'in', older)
    .returning('fileKey')
    .execute();
  await Promise.all(gone.map(({ fileKey }) => discardPicture(ctx, fileKey)));
}
