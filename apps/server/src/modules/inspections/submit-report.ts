import type { Booking, contract, InputOf } from '@vigie/api';
import { checklistFor, guaranteeUntil, missingCheckpoints } from '@vigie/domain';
import type { Caller } from '../../infra/access-tokens';
import type { Transaction } from '../../infra/context';
import { invalidField, refusal } from '../../infra/refusal';
import { checkMove, getBooking, lockBooking, move } from '../bookings';
import { mergeAnswers } from './merge-answers';
import { requirePictures } from './stored-pictures';

const codesOf = (items: readonly { code: string }[]): { codes: string[] } => ({
  codes: items.map(({ code }) => code),
});

export async function submitReport(
  tx: Transaction,
  specialist: Caller,
  {
    bookingId,
    opinion,
    summary,
    replies,
    answers: changes,
    pictureIds,
  }: InputOf<typeof contract.submitReport>,
): Promise<Booking> {
  const booking = await lockBooking(tx, bookingId, specialist);
  checkMove(tx, booking, 'submitReport', 'specialist');

  const { answers, conflicts } = await mergeAnswers(tx, booking, changes);
  if (conflicts.length > 0) throw refusal('answers_conflict', codesOf(conflicts));
  const missing = missingCheckpoints(checklistFor(booking.checklistVersion, booking), answers);
  if (missing.length > 0) throw refusal('checklist_incomplete', codesOf(missing));

  if (replies.length !== booking.questions.length) throw invalidField('replies', 'required');
  await requirePictures(tx, bookingId, pictureIds);

  const submittedAt = tx.clock.now();
  await tx.db
    .insertInto('reports')
    .values({ bookingId, opinion, summary, replies, submittedAt })
    .execute();
  const delivered = await move(tx, booking, 'submitReport', 'specialist', {
    opinion,
    reportDeliveredAt: submittedAt,
    guaranteeUntil: guaranteeUntil(submittedAt),
  });
  await move(
    tx,
    delivered,
    opinion === 'favourable' ? 'openNegotiation' : 'adviseAgainst',
    'system',
  );
  return getBooking(tx, specialist, { bookingId });
}
