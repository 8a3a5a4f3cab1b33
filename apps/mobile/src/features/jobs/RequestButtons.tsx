import type { Booking } from '@vigie/api';
import { useState, type ReactNode } from 'react';
import { useAccount, useCan, useMove } from '../../data';
import { Button, ConfirmSheet, ErrorNotice, Inline, Notice, useWords } from '../../ui';

export function RequestButtons({ booking }: { booking: Booking }): ReactNode {
  const { t } = useWords();
  const { api } = useAccount();
  const can = useCan(booking);
  const accept = useMove(api.acceptBooking);
  const decline = useMove(api.declineBooking);
  const [declining, setDeclining] = useState(false);
  const one = { bookingId: booking.id };
  if (!can('accept')) return <Notice text={t('errors.request_expired')} />;

  return (
    <>
      <ErrorNotice error={accept.error} />
      <Inline>
        <Button
          grow
          kind="secondary"
          label={t('jobs.decline')}
          onPress={() => setDeclining(true)}
        />
        <Button grow label={t('jobs.accept')} busy={accept.busy} onPress={() => accept.run(one)} />
      </Inline>
      {declining && (
        <ConfirmSheet
          destructive
          title={t('jobs.declineTitle')}
          text={t('jobs.declineText', { name: booking.buyer.firstName })}
          action={t('jobs.declineConfirm')}
          command={decline}
          onConfirm={() => decline.run(one)}
          onClose={() => setDeclining(false)}
        />
      )}
    </>
  );
}
