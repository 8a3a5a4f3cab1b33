import { computeFee, type Deal } from '@vigie/domain';
import type { ReactNode } from 'react';
import { ConfirmSheet, useWords } from '../../ui';

interface Props {
  deal: Deal;
  onConfirm: () => unknown;
  onClose: () => void;
}

export function LargeSavingSheet({ deal, onConfirm, onClose }: Props): ReactNode {
  const { t, format } = useWords();
  const figures = {
    asking: format.money(deal.askingCents),
    price: format.money(deal.negotiatedCents),
    fee: format.fee(computeFee(deal)),
  };
  return (
    <ConfirmSheet
      title={t('booking.largeSaving.title')}
      text={t('booking.largeSaving.text', figures)}
      action={t('booking.largeSaving.confirm', figures)}
      onClose={onClose}
      onConfirm={() => {
        onClose();
        onConfirm();
      }}
    />
  );
}
