import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@vigie/api';
import { settle, type BookingStatus } from '@vigie/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { carName, dealOf, stageOf, toneOf } from '../../data';
import {
  Badge,
  Card,
  dotted,
  Inline,
  Row,
  Stack,
  StepBar,
  Text,
  useColors,
  useWords,
} from '../../ui';
import { Plate } from './Plate';
import { useNextStep } from './use-next-step';

const STEPS: readonly BookingStatus[] = [
  'requested',
  'accepted',
  'in_progress',
  'negotiating',
  'price_confirmed',
];

export function needsBuyer(booking: Booking): boolean {
  return ['priced', 'pricedAsAsked', 'challenged', 'cardDeclined'].includes(stageOf(booking));
}

export function BookingTile({ booking }: { booking: Booking }): ReactNode {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const { vehicle, place, status } = booking;
  const yourTurn = needsBuyer(booking);

  return (
    <Card onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}>
      <Stack gap="none">
        <Inline gap="s" wrap style={{ justifyContent: 'space-between' }}>
          <Text variant="title">{carName(booking)}</Text>
          {yourTurn && vehicle.plate ? (
            <Plate number={vehicle.plate} />
          ) : (
            <Badge tone={toneOf(status)} label={t(`status.${status}`)} />
          )}
        </Inline>
        <Text variant="callout" color="muted">
          {dotted(vehicle.year, place.label, format.money(booking.askingCents))}
        </Text>
      </Stack>
      <StepBar done={STEPS.indexOf(status) + 1} steps={STEPS.length} />
      {yourTurn ? <CallToAct booking={booking} /> : <WhatIsNext booking={booking} />}
    </Card>
  );
}

function CallToAct({ booking }: { booking: Booking }): ReactNode {
  const { t, format } = useWords();
  return (
    <Inline>
      <Text color="brand" strong grow>
        {booking.payment
          ? t(booking.payment.needsAction ? 'booking.home.toApprove' : 'booking.home.toPay')
          : t('booking.home.toConfirm', { price: format.money(booking.negotiatedCents ?? 0) })}
      </Text>
      <ChevronRight size={20} color={useColors().brand} />
    </Inline>
  );
}

function WhatIsNext({ booking }: { booking: Booking }): ReactNode {
  const { t, format } = useWords();
  const { muted } = useColors();
  const sentence = useNextStep(booking);
  const beforeVisit = booking.status === 'requested' || booking.status === 'accepted';
  const slot = format.slot(booking.slot.start, booking.place);
  return (
    <Inline gap="s">
      {beforeVisit && <Calendar size={18} color={muted} />}
      <Text variant="callout" color="muted" grow>
        {beforeVisit
          ? t('booking.home.with', { slot, name: booking.specialist.firstName })
          : sentence}
      </Text>
    </Inline>
  );
}

export function EndedRow({ booking }: { booking: Booking }): ReactNode {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const { status, invoice, vehicle, place } = booking;
  const deal = invoice && dealOf(booking);
  const outcome = deal
    ? t('booking.home.gained', { amount: format.money(settle(deal).gainCents) })
    : t('booking.home.noFee');
  return (
    <Row
      title={carName(booking)}
      detail={dotted(vehicle.year, place.label, outcome)}
      onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
      trailing={
        stageOf(booking) === 'unfavourable' ? (
          <Badge tone="defect" label={t('inspection.opinions.unfavourable')} />
        ) : (
          <Badge tone={toneOf(status)} label={t(`status.${status}`)} />
        )
      }
    />
  );
}
