import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@vigie/api';
import { isGuaranteed } from '@vigie/domain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Download from 'lucide-react-native/icons/download';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAccount, useNow, useSharePdf } from '../../data';
import { Badge, dotted, ErrorNotice, Row, Rows, useColors, useWords } from '../../ui';

export function Documents({ booking }: { booking: Booking }): ReactNode {
  const { t, format } = useWords();
  const { api } = useAccount();
  const { muted } = useColors();
  const navigation = useNavigation();
  const now = useNow();
  const { id: bookingId, opinion, guaranteeUntil: until, invoice, creditNotes } = booking;
  const pdf = useSharePdf(
    (number: string) => api.getInvoicePdf({ bookingId, number }),
    (number) => `${number}.pdf`,
  );
  if (!opinion || !until) return null;

  const download = pdf.busy ? (
    <ActivityIndicator color={muted} aria-label={t('common.loading')} />
  ) : (
    <Download size={20} color={muted} />
  );
  const covered = isGuaranteed(new Date(until), now);
  return (
    <>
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
          onPress={() => navigation.navigate('Report', { bookingId })}
        />
        <Row
          icon={ShieldCheck}
          title={t('request.confirm.guarantee')}
          detail={t(covered ? 'booking.guaranteed' : 'booking.guaranteeOver', {
            date: format.date(until),
          })}
          onPress={() => navigation.navigate('Guarantee', { bookingId })}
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
            trailing={download}
            onPress={() => pdf.run(invoice.number)}
          />
        )}
        {creditNotes.map(({ number, amountCents, issuedAt }) => (
          <Row
            key={number}
            icon={Undo2}
            title={t('booking.creditNote', { number })}
            detail={t('booking.refunded', {
              amount: format.fee(amountCents),
              date: format.date(issuedAt),
            })}
            trailing={download}
            onPress={() => pdf.run(number)}
          />
        ))}
      </Rows>
      <ErrorNotice error={pdf.error} />
    </>
  );
}
