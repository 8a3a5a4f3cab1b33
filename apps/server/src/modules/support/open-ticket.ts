import type { TicketKind } from '@vigie/domain';
import type { Transaction } from '../../infra/context';

/** An alert that is already open for this booking is not raised again. */
export async function openTicket(
  { db, clock }: Transaction,
  bookingId: string,
  kind: TicketKind,
  message = '',
): Promise<void> {
  await db
    .insertInto('tickets')
    .values({ bookingId, kind, message, createdAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
