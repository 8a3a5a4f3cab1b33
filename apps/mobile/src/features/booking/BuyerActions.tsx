import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@vigie/api';
import { holdsSlot, NO_PURCHASE_REASONS } from '@vigie/domain';
import { useState, type ReactNode } from 'react';
import { dealOf, useAccount, useCan, useMove } from '../../data';
import { Button, ConfirmSheet, Inline, useWords } from '../../ui';
import { Challenge } from './Challenge';
import { MessageSheet } from './MessageSheet';
import { ConfirmButton, PayButton } from './PayButton';
import { ReasonSheet } from './ReasonSheet';

type Asked = 'cancel' | 'noShow' | 'walkAway' | 'dispute';

export function BuyerActions({ booking }: { booking: Booking }): ReactNode {
  const { t, format } = useWords();
  const { api, requestDraft } = useAccount();
  const navigation = useNavigation();
  const can = useCan(booking);
  const [asked, setAsked] = useState<Asked | null>(null);
  const onClose = (): void => setAsked(null);
  const bookingId = booking.id;
  const deal = dealOf(booking);

  const askAnother = (): void => {
    requestDraft.copy(booking, format);
    navigation.reset({
      routes: [{ name: 'Home' }, { name: 'NewRequest' }, { name: 'Specialists' }],
    });
  };
  const lesser = [
    can('cancel') && 'cancel',
    can('reportNoShow') && 'noShow',
    can('walkAway') && 'walkAway',
    can('disputePrice') && 'dispute',
  ].filter((action): action is Asked => action !== false);

  return (
    <>
      {deal && can('confirmPrice') && <ConfirmButton bookingId={bookingId} deal={deal} />}
      {deal && booking.payment?.needsAction && <Challenge bookingId={bookingId} deal={deal} />}
      {deal && can('pay') && <PayButton bookingId={bookingId} deal={deal} />}
      {!deal && booking.opinion && (
        <Button
          label={t('booking.readReport')}
          onPress={() => navigation.navigate('Report', { bookingId })}
        />
      )}
      {!holdsSlot(booking.status) && (
        <Button label={t('booking.askAnother')} onPress={askAnother} />
      )}
      {lesser.length > 0 && (
        <Inline gap="none">
          {lesser.map((action) => (
            <Button
              key={action}
              kind="text"
              grow
              label={t(`booking.${action}.action`)}
              onPress={() => setAsked(action)}
            />
          ))}
        </Inline>
      )}
      {(asked === 'cancel' || asked === 'noShow') && (
        <CancelSheet booking={booking} why={asked} onClose={onClose} />
      )}
      {asked === 'walkAway' && (
        <ReasonSheet
          booking={booking}
          words="walkAway"
          reasons={NO_PURCHASE_REASONS}
          send={api.walkAway}
          onClose={onClose}
        />
      )}
      {asked === 'dispute' && (
        <MessageSheet bookingId={bookingId} about="booking.dispute" onClose={onClose} />
      )}
    </>
  );
}

interface CancelProps {
  booking: Booking;
  why: 'cancel' | 'noShow';
  onClose: () => void;
}

function CancelSheet({ booking, why, onClose }: CancelProps): ReactNode {
  const { t } = useWords();
  const { api } = useAccount();
  const cancel = useMove(why === 'cancel' ? api.cancelBooking : api.reportNoShow);
  return (
    <ConfirmSheet
      destructive
      title={t(`booking.${why}.title`)}
      text={t(`booking.${why}.text`, { name: booking.specialist.firstName })}
      action={t(`booking.${why}.action`)}
      command={cancel}
      onClose={onClose}
      onConfirm={async () => (await cancel.run({ bookingId: booking.id })) && onClose()}
    />
  );
}
