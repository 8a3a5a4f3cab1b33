import type { Application, contract, InputOf } from '@vigie/api';
import { LIMITS } from '@vigie/domain';
import { sql } from 'kysely';
import type { Caller } from '../../infra/access-tokens';
import type { Context, Transaction } from '../../infra/context';
import type { Exchange } from '../../infra/http/route';
import { invalidField } from '../../infra/refusal';
import { discardPicture, receivePicture } from '../files';

/** Enough for all that one profile can name. Older uploads that none has named make way. */
const MOST_UNUSED = LIMITS.proofs + 1;

export async function uploadDocument(
  ctx: Context,
  { id: userId }: Caller,
  { documentId: id, kind }: InputOf<typeof contract.uploadDocument>,
  { file }: Exchange,
): Promise<{ stored: string }> {
  const fileKey = await receivePicture(ctx, file);
  const createdAt = ctx.clock.now();
  const stored = await ctx.db
    .insertInto('specialistDocuments')
    .values({ userId, id, kind, fileKey, createdAt })
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet({ createdAt }))
    .returning('fileKey')
    .executeTakeFirstOrThrow();
  if (stored.fileKey !== fileKey) await discardPicture(ctx, fileKey);
  await discardUnused(ctx, userId, MOST_UNUSED);
  return { stored: id };
}

/** Marks the documents that a profile names, and no others, as in use. Answers with the portrait's file. */
export async function adoptDocuments(
  { db }: Transaction,
  userId: string,
  named: Application,
): Promise<string | null> {
  const own = await db
    .selectFrom('specialistDocuments')
    .selectAll()
    .where('userId', '=', userId)
    .forUpdate()
    .execute();
  const portrait = own.find(({ id, kind }) => id === named.portraitId && kind === 'portrait');
  const proofs = own.filter(({ id, kind }) => named.proofIds.includes(id) && kind === 'proof');
  if (named.portraitId && !portrait) throw invalidField('portraitId', 'invalid');
  if (proofs.length !== named.proofIds.length) throw invalidField('proofIds', 'invalid');

  const ids = portrait ? [portrait.id, ...named.proofIds] : named.proofIds;
  await db
    .updateTable('specialistDocuments')
    .set({ inUse: sql`id = any(${ids})` })
    .where('userId', '=', userId)
    .execute();
  return portrait?.fileKey ?? null;
}

export async function discardUnused(
  ctx: Context,
  userId: string,
  newestKept: number,
): Promise<void> {
  const unused = { userId, inUse: false };
  const older = ctx.db
    .selectFrom('specialistDocuments')
    .select('id')
    .where((eb) => eb.and(unused))
    .orderBy('createdAt', 'desc')
    .offset(newestKept);
  const gone = await ctx.db
    .deleteFrom('specialistDocuments')
    .where((eb) => eb.and(unused))
    .where('id', 'in', older)
    .returning('fileKey')
    .execute();
  await Promise.all(gone.map(({ fileKey }) => discardPicture(ctx, fileKey)));
}
