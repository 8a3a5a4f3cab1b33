import { factsOf, type Booking } from '@vigie/api';
import { canWithdrawFromContract } from '@vigie/domain';
import { useState, type ReactNode } from 'react';
import { useAccount, useCan, useMove, useNow } from '../../data';
import { Button, ConfirmSheet, useWords } from '../../ui';

/** A consumer's right for 14 days, which has to be within reach from the booking itself. */
export function Withdrawal({ booking }: { booking: Booking }): ReactNode {
  const { t } = useWords();
  const { api, user } = useAccount();
  const now = useNow();
  const cancels = useCan(booking)('withdrawFromContract');
  const withdraw = useMove(api.withdrawFromContract);
  const [asking, setAsking] = useState(false);
  if (
    user.role !== 'buyer' ||
    booking.withdrawnAt ||
    !canWithdrawFromContract(factsOf(booking), now)
  )
    return null;

  return (
    <>
      <Button kind="text" label={t('booking.withdrawal.action')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          destructive
          title={t('booking.withdrawal.title')}
          text={t(cancels ? 'booking.withdrawal.before' : 'booking.withdrawal.after')}
          action={t('booking.withdrawal.confirm')}
          command={withdraw}
          onConfirm={() => withdraw.run({ bookingId: booking.id })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
