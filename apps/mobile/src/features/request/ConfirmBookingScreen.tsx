import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import { ApiError } from '@vigie/api';
import { useState, type ReactNode } from 'react';
import {
  carName,
  useAccount,
  useCard,
  useMove,
  useService,
  useSpecialist,
  type CarRequest,
} from '../../data';
import {
  AwaitingScreen,
  Button,
  Choice,
  dotted,
  ErrorNotice,
  Notice,
  Screen,
  Text,
  useWords,
} from '../../ui';
import { BuyerDetails } from './BuyerDetails';
import { SlotPicker } from './SlotPicker';
import { Terms } from './Terms';

type Props = StaticScreenProps<{ specialistId: string }> & { request: CarRequest };

export const ConfirmBookingScreen = observer(function ConfirmBookingScreen({
  route,
  request,
}: Props): ReactNode {
  const { specialistId } = route.params;
  const { place, vehicle, askingCents, seller, questions } = request;
  const { t } = useWords();
  const { api, requestDraft, user } = useAccount();
  const navigation = useNavigation();
  const card = useCard().data?.card;
  const testPayments = useService()?.testPayments;

  const specialist = useSpecialist(specialistId, place);
  const slots = useQuery({
    queryKey: ['slots', specialistId],
    queryFn: () => api.listSlots({ specialistId }),
  });
  const book = useMove(api.createBooking);
  const [picked, setPicked] = useState<string>();
  const [startEarly, setStartEarly] = useState(false);
  const [tried, setTried] = useState(false);

  const title = t('request.confirm.title');
  if (!specialist.data) return <AwaitingScreen title={title} request={specialist} />;
  if (!slots.data) return <AwaitingScreen title={title} request={slots} />;
  const { rateBp, firstName, name } = specialist.data;
  // A slot that someone else has taken meanwhile is no longer chosen. After a lost reply it may be
  // this very request that holds it, so it stays chosen, and sending again finds that booking.
  const mayBeBooked =
    book.error !== null && !(book.error instanceof ApiError && book.error.isFinal);
  const isFree = slots.data.slots.some(({ start }) => start === picked);
  const slotStart = isFree || mayBeBooked || book.busy ? picked : undefined;

  const [stillNeeded] = [
    !slotStart && t('request.confirm.chooseSlot'),
    (!user.phone || !user.billingAddress) && t('errors.profile_incomplete'),
    card === null && t('errors.card_required'),
    !startEarly && t('request.confirm.mustStartEarly'),
  ].filter((message) => message !== false);

  const send = async (): Promise<void> => {
    setTried(stillNeeded !== undefined);
    if (stillNeeded !== undefined || !slotStart) return;
    const booking = await book.run({
      specialistId,
      slotStart,
      rateBp,
      vehicle,
      location: place,
      askingCents,
      seller,
      questions,
      startEarly: true,
    });
    if (!booking) return;
    navigation.reset({
      routes: [{ name: 'Home' }, { name: 'Booking', params: { bookingId: booking.id } }],
    });
    requestDraft.clear();
  };

  const footer = (
    <>
      {tried && stillNeeded ? (
        <Notice tone="defect" text={stillNeeded} />
      ) : (
        <ErrorNotice error={book.error} />
      )}
      <Button label={t('request.confirm.send')} busy={book.busy} onPress={send} />
      <Text variant="footnote" color="muted" centered>
        {testPayments ? t('common.noMoneyMoves') : t('request.confirm.nothingToday')}
      </Text>
    </>
  );
  return (
    <Screen title={title} subtitle={dotted(carName(request), name)} footer={footer}>
      <Text variant="title">{t('request.confirm.lead', { name: firstName })}</Text>
      <SlotPicker
        slots={slots.data.slots}
        place={place}
        chosen={slotStart}
        onChoose={setPicked}
        error={tried && !slotStart ? t('request.confirm.chooseSlot') : undefined}
      />
      <Terms askingCents={askingCents} rateBp={rateBp} />
      <BuyerDetails />
      <Choice
        role="checkbox"
        label={t('request.confirm.startEarly')}
        checked={startEarly}
        onPress={() => setStartEarly(!startEarly)}
      />
    </Screen>
  );
});
