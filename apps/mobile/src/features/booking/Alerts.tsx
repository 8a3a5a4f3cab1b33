import { useNavigation } from '@react-navigation/native';
import { ApiError, type Booking } from '@vigie/api';
import { isOpen } from '@vigie/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAccount } from '../../data';
import { dotted, ErrorNotice, Notice, Row, Rows, useWords } from '../../ui';

/** What needs saying before anything else: a declined card, work not sent, why it ended. */
export const Alerts = observer(function Alerts({ booking }: { booking: Booking }): ReactNode {
  const { t, format } = useWords();
  const { user, fieldwork } = useAccount();
  const navigation = useNavigation();
  const { payment, endReason, status, withdrawnAt } = booking;

  const entries = fieldwork.outbox.entries(booking.id);
  const refused = entries.find((entry) => entry.refused)?.refused;
  const declined =
    user.role === 'buyer' && status === 'price_confirmed' ? payment?.declineReason : null;
  const hasWork = status === 'cancelled' && fieldwork.hasWork(booking.id);

  return (
    <>
      {declined && (
        <Notice tone="defect" icon={CreditCard} text={t(`payment.declined.${declined}`)} />
      )}
      {refused && <ErrorNotice error={new ApiError(refused)} />}
      {entries.some((entry) => !entry.refused) && (
        <Notice icon={CloudUpload} text={t('common.pending')} />
      )}
      {booking.beyondRadius && isOpen(status) && (
        <Notice
          tone="warning"
          text={t('booking.beyondRadius', { name: booking.specialist.firstName })}
        />
      )}
      {withdrawnAt && (
        <Notice
          text={t('booking.withdrawal.received', {
            date: format.date(withdrawnAt),
            time: format.time(withdrawnAt),
          })}
        />
      )}
      {endReason && <Notice text={dotted(t(`booking.reasons.${endReason}`), booking.endNote)} />}
      {hasWork && (
        <Rows>
          <Row
            icon={ClipboardList}
            title={t('booking.keptWork')}
            detail={t('booking.keptWorkText')}
            onPress={() => navigation.navigate('Checklist', { bookingId: booking.id })}
          />
        </Rows>
      )}
    </>
  );
});
