import type { Booking } from '@vigie/api';
import { settle, specialistShare, type Deal } from '@vigie/domain';
import type { ReactNode } from 'react';
import { dealLines, useAccount } from '../../data';
import { Card, Ledger, useWords } from '../../ui';

export function PricePanel({ deal, booking }: { deal: Deal; booking: Booking }): ReactNode {
  const { t, format } = useWords();
  const { role } = useAccount().user;
  const { gainCents, feeCents } = settle(deal);
  const total =
    role === 'buyer'
      ? ([t('money.buyerGains'), format.money(gainCents)] as const)
      : ([
          t('money.specialistEarns'),
          format.fee(specialistShare(feeCents, booking.platformShareBp)),
        ] as const);
  return (
    <Card>
      <Ledger groups={dealLines(t, format, deal)} total={feeCents > 0 ? total : undefined} />
    </Card>
  );
}
