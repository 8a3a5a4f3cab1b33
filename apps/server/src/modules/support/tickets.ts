import type { TicketKind } from '@vigie/domain';
import type { Scope } from '../../infra/context';

/** An alert that is already open for this booking is not raised again. */
export async function openTicket(
  { db, clock }: Scope,
  bookingId: string | null,
  kind: TicketKind,
  message = '',
): Promise<void> {
  await db
    .insertInto('tickets')
    .values({ bookingId, kind, message, createdAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** The same difference, found again the next day, opens no second ticket. */
export function openDiscrepancy(scope: Scope, description: string): Promise<void> {
  return openTicket(scope, null, 'discrepancy', description);
}

export async function closeTickets(
  { db, clock }: Scope,
  bookingId: string,
  kind: TicketKind,
  resolution: string,
): Promise<void> {
  await db
    .updateTable('tickets')
    .set({ resolution, closedAt: clock.now() })
    .where((eb) => eb.and({ bookingId, kind, closedAt: null }))
    .execute();
}
