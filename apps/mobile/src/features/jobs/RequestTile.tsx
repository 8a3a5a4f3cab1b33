import { useNavigation } from '@react-navigation/native';
import { factsOf, type Booking } from '@vigie/api';
import { requestExpiry, shareOf, specialistShare } from '@vigie/domain';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { carName, useNow } from '../../data';
import { Badge, Card, dotted, Inline, Notice, Stack, Text, Touchable, useWords } from '../../ui';
import { RequestButtons } from './RequestButtons';

const STEP_CENTS = 500_00;

export function RequestTile({ booking }: { booking: Booking }): ReactNode {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const now = useNow();
  const { vehicle, place, slot } = booking;
  const shareCents = specialistShare(shareOf(STEP_CENTS, booking.rateBp), booking.platformShareBp);
  const timeLeft = format.timeLeft(requestExpiry(factsOf(booking)), now);
  const facts = [
    [format.money(booking.askingCents), t('jobs.asking')],
    [format.distance(booking.distanceKm), place.label],
    [format.time(slot.start, place.timeZone), format.shortDay(slot.start, place.timeZone, now)],
  ];

  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}>
        <Inline gap="s" wrap style={{ justifyContent: 'space-between' }}>
          <Text variant="title">{carName(booking)}</Text>
          <Badge tone="warning" icon={Clock} label={t('jobs.timeLeft', { timeLeft })} />
        </Inline>
        <Text variant="callout" color="muted">
          {dotted(
            vehicle.year,
            t(`car.fuel.${vehicle.fuel}`),
            vehicle.mileageKm !== null && format.km(vehicle.mileageKm),
          )}
        </Text>
      </Touchable>
      <Inline gap="s" align="flex-start">
        {facts.map(([value, label], index) => (
          <Stack key={index} gap="none" grow accessible>
            <Text strong>{value}</Text>
            <Text variant="footnote" color="muted">
              {label}
            </Text>
          </Stack>
        ))}
      </Inline>
      <Notice
        text={t('jobs.couldPay', {
          saving: format.money(STEP_CENTS),
          share: format.money(shareCents),
        })}
      />
      <RequestButtons booking={booking} />
    </Card>
  );
}
