import { useNavigation } from '@react-navigation/native';
import { computeFee, isLargeSaving, type Deal } from '@vigie/domain';
import { useState, type ReactNode } from 'react';
import { useAccount, useCard, useMove } from '../../data';
import { Button, dotted, ErrorNotice, useWords } from '../../ui';
import { LargeSavingSheet } from './LargeSavingSheet';

/** Confirming charges, so the button names the amount. */
export function ConfirmButton({ bookingId, deal }: { bookingId: string; deal: Deal }): ReactNode {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const confirm = useMove(useAccount().api.confirmPrice);
  // The figures that were asked about: if they change meanwhile, the answer is not for the new ones.
  const [asking, setAsking] = useState<Deal | null>(null);

  const send = (seen: Deal): unknown =>
    confirm.run({
      bookingId,
      negotiatedCents: seen.negotiatedCents,
      feeCents: computeFee(seen),
      largeSavingConfirmed: isLargeSaving(seen),
    });
  const feeCents = computeFee(deal);
  return (
    <>
      <ErrorNotice error={confirm.error} />
      {confirm.error?.message === 'card_required' && (
        <Button
          kind="secondary"
          label={t('payment.title')}
          onPress={() => navigation.navigate('Card')}
        />
      )}
      <Button
        label={
          feeCents > 0
            ? t('booking.confirmAndPay', { fee: format.fee(feeCents) })
            : t('booking.confirmFree')
        }
        busy={confirm.busy}
        onPress={() => (isLargeSaving(deal) ? setAsking(deal) : send(deal))}
      />
      {asking && (
        <LargeSavingSheet
          deal={asking}
          onConfirm={() => send(asking)}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}

export function PayButton({ bookingId, deal }: { bookingId: string; deal: Deal }): ReactNode {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const { api } = useAccount();
  // With the card in its input, another card is a new attempt and never a replay of the last.
  const pay = useMove((_card: unknown, options) => api.payFee({ bookingId }, options));
  const card = useCard().data?.card;
  return (
    <>
      <ErrorNotice error={pay.error} />
      <Button
        label={t('booking.pay', { fee: format.fee(computeFee(deal)) })}
        busy={pay.busy}
        onPress={() => pay.run(card)}
      />
      <Button
        kind="text"
        label={dotted(t('booking.changeCard'), card && `•••• ${card.last4}`)}
        onPress={() => navigation.navigate('Card')}
      />
    </>
  );
}
