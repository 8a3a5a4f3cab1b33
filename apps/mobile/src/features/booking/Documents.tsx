import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@vigie/api';
import { isGuaranteed } from '@vigie/domain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useNow } from '../../data';
import { Badge, dotted, Row, Rows, useWords } from '../../ui';

export function Documents({ booking }: { booking: Booking }): ReactNode {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const now = useNow();
  const { opinion, guaranteeUntil: until, invoice } = booking;
  if (!opinion || !until) return null;

  const covered = isGuaranteed(new Date(until), now);
  return (
    <Rows>
      <Row
        icon={ClipboardCheck}
        title={t('booking.report')}

        trailing={
          <Badge
            tone={opinion === 'favourable' ? 'ok' : 'defect'}
            label={t(`inspection.opinions.${opinion}`)}
          />
        }
        onPress={() => navigation.navigate('Report', { bookingId: booking.id })}
      />
      <Row
        icon={ShieldCheck}
        title={t('request.confirm.guarantee')}
        detail={t(covered ? 'booking.guaranteed' : 'booking.guaranteeOver', {
          date: format.date(until),
        })}
      />
      {invoice && (
        <Row
          icon={ReceiptText}
          title={t('booking.invoice', { number: invoice.number })}
          detail={dotted(
            t('booking.invoiceAmounts', {
              amount: format.fee(invoice.amountCents),
              vat: format.fee(invoice.vatCents),
            }),
            invoice.test && t('common.noMoneyMoves'),
          )}
        />
      )}
    </Rows>
  );
}
