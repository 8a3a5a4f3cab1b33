import { computeFee, type Deal } from '@vigie/domain';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactNode } from 'react';
import { useAccount, useMove } from '../../data';
import { Button, ConfirmSheet, useWords } from '../../ui';

/** The local provider's 3-D Secure. A real provider's own screen would take this one's place. */
export function Challenge({ bookingId, deal }: { bookingId: string; deal: Deal }): ReactNode {
  const { t, format } = useWords();
  const answer = useMove(useAccount().api.completePaymentAction);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button icon={Landmark} label={t('payment.challenge.action')} onPress={() => setOpen(true)} />
      {open && (
        <ConfirmSheet
          title={t('payment.challenge.title')}
          text={t('payment.challenge.text', { fee: format.fee(computeFee(deal)) })}
          action={t('payment.challenge.approve')}
          command={answer}
          onConfirm={() => answer.run({ bookingId, response: 'approved' })}
          onClose={() => setOpen(false)}
        >
          <Button
            kind="secondary"
            label={t('payment.challenge.refuse')}
            onPress={() => answer.run({ bookingId, response: 'refused' })}
          />
        </ConfirmSheet>
      )}
    </>
  );
}
