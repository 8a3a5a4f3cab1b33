import type { Booking, contract, InputOf } from '@vigie/api';
import type { Caller } from '../../infra/access-tokens';
import type { Context } from '../../infra/context';
import { getBooking } from '../bookings';
import { pursueCharge } from './charge-fee';

/** Only the provider's own answer counts: what the device says of the challenge is just passed on. */
export async function completePaymentAction(
  ctx: Context,
  buyer: Caller,
  { bookingId, response }: InputOf<typeof contract.completePaymentAction>,
): Promise<Booking> {
  const { id } = await getBooking(ctx, buyer, { bookingId });
  const payment = await ctx.db
    .selectFrom('payments')
    .select('id')
    .where('bookingId', '=', id)
    .where('status', '=', 'pending')
    .executeTakeFirst();
  if (payment) {
    await ctx.paymentProvider.completeAction({ key: payment.id, response });
    await pursueCharge(ctx, payment.id);
  }
  return getBooking(ctx, buyer, { bookingId });
}
