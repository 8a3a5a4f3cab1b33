import { factsOf, type Booking } from '@vigie/api';
import { requestExpiry, settle } from '@vigie/domain';
import { dealOf, stageOf, useAccount, useNow } from '../../data';
import { useWords } from '../../ui';

export function useOtherParty(booking: Booking): Booking['buyer'] {
  return useAccount().user.role === 'buyer' ? booking.specialist : booking.buyer;
}

/** One plain sentence: where the booking stands, and what happens next. */
export function useNextStep(booking: Booking): string {
  const { t, format } = useWords();
  const role = useAccount().user.role ?? 'buyer';
  const deal = dealOf(booking);
  return t(`booking.${role}.${stageOf(booking)}`, {
    name: useOtherParty(booking).firstName,
    timeLeft: format.timeLeft(requestExpiry(factsOf(booking)), useNow()),
    saving: format.money(deal ? settle(deal).savingCents : 0),
  });
}
