import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@vigie/api';
import { settle, specialistShare } from '@vigie/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Download from 'lucide-react-native/icons/download';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { carName, dealOf, stageOf, useAccount, type Stage } from '../../data';
import { Badge, Card, dotted, Inline, Row, Stack, Text, useColors, useWords } from '../../ui';

export const JobTile = observer(function JobTile({ booking }: { booking: Booking }): ReactNode {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const { muted } = useColors();
  const entries = useAccount().fieldwork.outbox.entries(booking.id);
  const { slot, place } = booking;
  const stage = stageOf(booking);

  return (
    <Card onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}>
      <Inline>
        <Stack gap="none" grow>
          <Text variant="title">{carName(booking)}</Text>
          <Text variant="callout" color="muted">
            {dotted(
              !booking.opinion && format.slot(slot.start, place),
              place.label,
              format.distance(booking.distanceKm),
            )}
          </Text>
        </Stack>
        <ChevronRight size={20} color={muted} />
      </Inline>
      <Inline gap="s" wrap>
        {stage === 'inspecting' && <Badge tone="brand" label={t('status.in_progress')} />}
        {stage === 'negotiating' && <Badge tone="brand" label={t('jobs.priceToEnter')} />}
        {stage === 'disputed' && <Badge tone="warning" label={t('jobs.disputed')} />}
        {AWAITING_BUYER.includes(stage) && <Badge label={t('jobs.awaitingBuyer')} />}
        {!booking.opinion && <Badge icon={Download} label={t('jobs.readyOffline')} />}
        {entries.some(({ refused }) => !refused) && (
          <Badge icon={CloudUpload} label={t('common.pending')} />
        )}
        {entries.some(({ refused }) => refused) && (
          <Badge tone="defect" label={t('jobs.notSent')} />
        )}
      </Inline>
    </Card>
  );
});

const AWAITING_BUYER: readonly Stage[] = [
  'priced',
  'pricedAsAsked',
  'charging',
  'challenged',
  'cardDeclined',
];

export const PastJobRow = observer(function PastJobRow({
  booking,
}: {
  booking: Booking;
}): ReactNode {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const pending = useAccount().fieldwork.outbox.waiting(booking.id).length > 0;
  const deal = booking.invoice && dealOf(booking);
  const result = deal && settle(deal);
  return (
    <Row
      title={carName(booking)}
      detail={dotted(
        format.dayOfMonth(booking.slot.start, booking.place.timeZone),
        result && t('jobs.negotiated', { saving: format.money(result.savingCents) }),
      )}
      onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
      trailing={
        result ? (
          <Text strong>
            {format.fee(specialistShare(result.feeCents, booking.platformShareBp))}
          </Text>
        ) : (
          <Badge label={pending ? t('common.pending') : t(`status.${booking.status}`)} />
        )
      }
    />
  );
});
