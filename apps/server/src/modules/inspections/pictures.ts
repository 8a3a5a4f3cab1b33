import { ApiError, type contract, type InputOf, type Picture } from '@vigie/api';
import { checklistFor, roomFor } from '@vigie/domain';
import type { Caller } from '../../infra/access-tokens';
import type { Context, Transaction } from '../../infra/context';
import type { Exchange } from '../../infra/http/route';
import { invalidField, refusal } from '../../infra/refusal';
import { checkMove, getBooking, lockBooking } from '../bookings';
import { discardPicture, receivePicture } from '../files';
import { pictureView, readPictures, settledIds } from './stored-pictures';

type OnePicture = InputOf<typeof contract.uploadPicture>;

export async function uploadPicture(
  ctx: Context,
  specialist: Caller,
  input: OnePicture,
  { file }: Pick<Exchange, 'file'>,
): Promise<{ stored: string }> {
  const { bookingId, pictureId: id, code, kind } = input;
  // Asked before the bytes are read, and again after, as no lock is held while they trickle in.
  if (!(await ctx.transaction((tx) => isAwaited(tx, specialist, input)))) return { stored: id };

  const fileKey = await receivePicture(ctx, file);
  const recorded = await ctx
    .transaction(async (tx) => {
      if (!(await isAwaited(tx, specialist, input))) return false;
      await tx.db.insertInto('pictures').values({ bookingId, id, code, kind, fileKey }).execute();
      return true;
    })
    .catch(async (error: unknown) => {
      // After any other fault the commit may have happened, and a stray file is the lesser harm.
      if (error instanceof ApiError) await discardPicture(ctx, fileKey);
      throw error;
    });
  if (!recorded) await discardPicture(ctx, fileKey);
  return { stored: id };
}

/** False when it is a repeat. Refuses one that the inspection cannot take. */
async function isAwaited(
  tx: Transaction,
  specialist: Caller,
  picture: OnePicture,
): Promise<boolean> {
  const booking = await lockBooking(tx, picture.bookingId, specialist);
  if ((await settledIds(tx, booking.id)).includes(picture.pictureId)) return false;
  checkMove(tx, booking, 'submitReport', 'specialist');

  const checklist = checklistFor(booking.checklistVersion, booking);
  if (!checklist.some(({ code }) => code === picture.code)) throw invalidField('code', 'invalid');
  const { room, limit } = roomFor(picture, await readPictures(tx, booking.id));
  if (room <= 0) throw refusal(limit);
  return true;
}

export async function removePicture(
  ctx: Context,
  specialist: Caller,
  { bookingId, pictureId: id, code, kind }: OnePicture,
): Promise<{ done: true }> {
  const removed = await ctx.transaction(async (tx) => {
    checkMove(tx, await lockBooking(tx, bookingId, specialist), 'submitReport', 'specialist');
    const pictures = await readPictures(tx, bookingId);
    await tx.db
      .insertInto('pictures')
      .values({ bookingId, id, code, kind, fileKey: null })
      .onConflict((conflict) =>
        conflict.columns(['bookingId', 'id']).doUpdateSet({ fileKey: null }),
      )
      .execute();
    return pictures.find((picture) => picture.id === id);
  });
  if (removed) await discardPicture(ctx, removed.fileKey);
  return { done: true };
}

export async function listPictures(
  ctx: Context,
  specialist: Caller,
  input: InputOf<typeof contract.listPictures>,
): Promise<{ pictures: Picture[] }> {
  const booking = await getBooking(ctx, specialist, input);
  return {
    pictures: (await readPictures(ctx, booking.id)).map((picture) => pictureView(ctx, picture)),
  };
}
