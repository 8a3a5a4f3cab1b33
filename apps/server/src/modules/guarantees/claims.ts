import type { Claim, contract, InputOf } from '@vigie/api';
import { checklistFor, claimRefusal } from '@vigie/domain';
import type { Caller } from '../../infra/access-tokens';
import type { Scope, Transaction } from '../../infra/context';
import { invalidField, refusal } from '../../infra/refusal';
import { announce, getBooking, lockBooking } from '../bookings';
import { claimDocuments, linksToPicture } from '../files';
import { notify } from '../notifications';

type Claims = Promise<{ claims: Claim[] }>;

async function readClaims(scope: Scope, bookingId: string): Claims {
  const rows = await scope.db
    .selectFrom('claims')
    .selectAll()
    .where('bookingId', '=', bookingId)
    .orderBy('createdAt', 'desc')
    .execute();
  const claims = rows.map(
    ({ id, status, description, code, reply, pictureKeys, createdAt, decidedAt, ...decided }) => ({
      ...{ id, status, description, code, reply },
      pictures: pictureKeys.map((key) => linksToPicture(scope, key)),
      createdAt: createdAt.toISOString(),
      decision: decidedAt && {
        reason: decided.decisionReason,
        refundCents: decided.refundCents,
        at: decidedAt.toISOString(),
      },
    }),
  );
  return { claims };
}

export async function listClaims(
  scope: Scope,
  party: Caller,
  input: { bookingId: string },
): Claims {
  return readClaims(scope, (await getBooking(scope, party, input)).id);
}

export async function fileClaim(
  tx: Transaction,
  buyer: Caller,
  { bookingId, description, code, pictureIds }: InputOf<typeof contract.fileClaim>,
): Claims {
  const booking = await lockBooking(tx, bookingId, buyer);
  const createdAt = tx.clock.now();
  const refused = claimRefusal(
    booking.guaranteeUntil,
    (await readClaims(tx, bookingId)).claims,
    createdAt,
  );
  if (refused) throw refusal(refused);
  const checklist = checklistFor(booking.checklistVersion, booking);
  if (code !== null && !checklist.some((point) => point.code === code))
    throw invalidField('code', 'invalid');

  const pictureKeys = await claimDocuments(tx, buyer.id, 'claim', pictureIds);
  await tx.db
    .insertInto('claims')
    .values({ bookingId, description, code, pictureKeys, createdAt, status: 'open' })
    .execute();
  await notify(tx, booking, ['specialist'], 'claim.filed');
  await announce(tx, booking);
  return readClaims(tx, bookingId);
}

export async function replyToClaim(
  tx: Transaction,
  specialist: Caller,
  { bookingId, reply }: InputOf<typeof contract.replyToClaim>,
): Claims {
  const booking = await lockBooking(tx, bookingId, specialist);
  await tx.db
    .updateTable('claims')
    .set({ reply })
    .where((eb) => eb.and({ bookingId, status: 'open' }))
    .returning('id')
    .executeTakeFirstOrThrow(() => refusal('move_not_allowed'));
  await notify(tx, booking, ['buyer'], 'claim.replied');
  await announce(tx, booking);
  return readClaims(tx, bookingId);
}
