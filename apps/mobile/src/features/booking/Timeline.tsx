import type { Booking } from '@vigie/api';
import { isOpen } from '@vigie/domain';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { toneOf, useNow } from '../../data';
import { Badge, Card, Inline, Text, useColors, useWords } from '../../ui';

const MILESTONES = ['accept', 'submitReport', 'enterPrice', 'recordPayment'] as const;

export function Timeline({ booking }: { booking: Booking }): ReactNode {
  const { t, format } = useWords();
  const colors = useColors();
  const now = useNow();
  const { timeline, status } = booking;
  const toCome = isOpen(status)
    ? MILESTONES.filter((step) => !timeline.some(({ move }) => move === step))
    : [];

  return (
    <Card>
      <Inline>
        <Text heading={2} strong grow>
          {t('booking.progress')}
        </Text>
        <Badge tone={toneOf(status)} label={t(`status.${status}`)} />
      </Inline>
      {timeline.map(({ move, at }, index) => (
        <Inline key={index} accessible>
          <CircleCheck size={22} color={colors.brand} />
          <Text variant="callout" grow>
            {t(`booking.events.${move}`)}
          </Text>
          <Text variant="footnote" color="muted">
            {format.stamp(at, now)}
          </Text>
        </Inline>
      ))}
      {toCome.map((step) => (
        <Inline key={step}>
          <Circle size={22} color={colors.outline} />
          <Text variant="callout" color="muted" grow>
            {t(`booking.upcoming.${step}`)}
          </Text>
        </Inline>
      ))}
    </Card>
  );
}
