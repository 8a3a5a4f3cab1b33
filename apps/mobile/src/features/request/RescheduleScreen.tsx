import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { carName, useAccount, useBooking, useMove } from '../../data';
import { AwaitingScreen, Button, ErrorNotice, Screen, Text, useWords } from '../../ui';
import { SlotPicker } from './SlotPicker';

export const RescheduleScreen = observer(function RescheduleScreen({
  route,
}: StaticScreenProps<{ bookingId: string }>): ReactNode {
  const { bookingId } = route.params;
  const { t } = useWords();
  const { api, user } = useAccount();
  const navigation = useNavigation();
  const { booking, query } = useBooking(bookingId);
  const slots = useQuery({
    queryKey: ['other-slots', bookingId],
    queryFn: () => api.listOtherSlots({ bookingId }),
  });
  const propose = useMove(api.proposeSlot);
  const [slotStart, setSlotStart] = useState<string>();
  const [tried, setTried] = useState(false);

  const title = t('request.reschedule.title');
  if (!booking || !slots.data)
    return <AwaitingScreen title={title} request={booking ? slots : query} />;

  const send = async (): Promise<void> => {
    setTried(true);
    if (slotStart && (await propose.run({ bookingId, slotStart }))) navigation.goBack();
  };
  const footer = (
    <>
      <ErrorNotice error={propose.error} />
      <Button label={t('request.reschedule.send')} busy={propose.busy} onPress={send} />
    </>
  );
  const other = user.role === 'buyer' ? booking.specialist : booking.buyer;
  return (
    <Screen title={title} subtitle={carName(booking)} footer={footer}>
      <Text variant="title">{t('request.reschedule.lead', { name: other.firstName })}</Text>
      <SlotPicker
        slots={slots.data.slots}
        place={booking.place}
        chosen={slotStart}
        onChoose={setSlotStart}
        error={tried && !slotStart ? t('request.confirm.chooseSlot') : undefined}
      />
    </Screen>
  );
});
