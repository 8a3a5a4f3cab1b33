import type { Booking } from '@vigie/api';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useAccount, useCan, useMove } from '../../data';
import { Button, Card, ErrorNotice, Notice, Stack, Text, useWords } from '../../ui';
import { useOtherParty } from './use-next-step';

/** Another slot, proposed by one party and awaiting the other. */
export function Proposal({ booking }: { booking: Booking }): ReactNode {
  const { t, format } = useWords();
  const { api } = useAccount();
  const can = useCan(booking);
  const name = useOtherParty(booking).firstName;
  const accept = useMove(api.acceptSlot);
  const refuse = useMove(api.refuseSlot);
  if (!booking.proposal || booking.status !== 'accepted') return null;

  const { slotStart } = booking.proposal;
  const slot = format.slot(slotStart, booking.place);
  if (!can('acceptSlot'))
    return <Notice icon={CalendarClock} text={t('booking.proposal.mine', { slot, name })} />;
  return (
    <Card tone="brand">
      <Text strong>{t('booking.proposal.theirs', { slot, name })}</Text>
      <ErrorNotice error={accept.error ?? refuse.error} />
      <Stack gap="xs">
        <Button
          label={t('booking.proposal.accept')}
          busy={accept.busy}
          onPress={() => accept.run({ bookingId: booking.id, slotStart })}
        />
        <Button
          kind="text"
          label={t('booking.proposal.refuse')}
          busy={refuse.busy}
          onPress={() => refuse.run({ bookingId: booking.id })}
        />
      </Stack>
    </Card>
  );
}
