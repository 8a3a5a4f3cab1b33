import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@vigie/api';
import { WITHDRAWAL_REASONS } from '@vigie/domain';
import { useState, type ReactNode } from 'react';
import { useAccount, useCan, useDeviceWrite } from '../../data';
import { Button, ErrorNotice, useWords } from '../../ui';
import { ReasonSheet } from './ReasonSheet';

export function SpecialistActions({ booking }: { booking: Booking }): ReactNode {
  const { t } = useWords();
  const { api, fieldwork } = useAccount();
  const navigation = useNavigation();
  const can = useCan(booking);
  const { write, error } = useDeviceWrite();
  const [withdrawing, setWithdrawing] = useState(false);
  const one = { bookingId: booking.id };

  const start = (): void => {
    if (write(() => fieldwork.outbox.add({ kind: 'start', ...one })))
      navigation.navigate('Checklist', one);
  };
  const priced = booking.negotiatedCents !== null;

  return (
    <>
      <ErrorNotice error={error} />
      {can('start') && <Button label={t('booking.start')} onPress={start} />}
      {can('submitReport') && (
        <Button label={t('booking.resume')} onPress={() => navigation.navigate('Checklist', one)} />
      )}
      {can('enterPrice') && (
        <Button
          kind={priced ? 'secondary' : 'primary'}
          label={t(priced ? 'booking.price.change' : 'booking.price.enter')}
          onPress={() => navigation.navigate('Price', one)}
        />
      )}
      {can('withdraw') && (
        <Button
          kind="text"
          label={t('booking.withdraw.action')}
          onPress={() => setWithdrawing(true)}
        />
      )}
      {withdrawing && (
        <ReasonSheet
          booking={booking}
          words="withdraw"
          reasons={WITHDRAWAL_REASONS}
          send={api.withdrawFromJob}
          onClose={() => setWithdrawing(false)}
        />
      )}
    </>
  );
}
