import type { Booking } from '@vigie/api';
import { canBeReviewed } from '@vigie/domain';
import Flag from 'lucide-react-native/icons/flag';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../data';
import { Button, Card, dotted, Inline, Notice, Stack, Text, useWords } from '../../ui';
import { MessageSheet } from './MessageSheet';
import { ReviewSheet } from './ReviewSheet';

export function ReviewCard({ booking }: { booking: Booking }): ReactNode {
  const { t } = useWords();
  const isBuyer = useAccount().user.role === 'buyer';
  const [open, setOpen] = useState<'review' | 'review.reply' | 'review.flag' | null>(null);
  const onClose = (): void => setOpen(null);
  const { review } = booking;

  if (!review) {
    if (!isBuyer || booking.reviewed || !canBeReviewed(booking.status)) return null;
    return (
      <>
        <Button
          kind="secondary"
          icon={Star}
          label={t('review.leave')}
          onPress={() => setOpen('review')}
        />
        {open && <ReviewSheet booking={booking} onClose={onClose} />}
      </>
    );
  }
  return (
    <Card>
      <Stack gap="xs">
        <Text strong>
          {dotted(
            t('review.by', { name: booking.buyer.firstName }),
            t('review.stars', { count: review.rating }),
          )}
        </Text>
        {review.comment !== '' && <Text variant="callout">{review.comment}</Text>}
      </Stack>
      {review.reply !== null && (
        <Notice
          text={t('review.replyOf', { name: booking.specialist.firstName, reply: review.reply })}
        />
      )}
      {review.flagged && <Notice icon={Flag} text={t('review.flagged')} />}
      {!isBuyer && (
        <Inline gap="none">
          <Button
            kind="text"
            grow
            label={t('review.reply.action')}
            onPress={() => setOpen('review.reply')}
          />
          {!review.flagged && (
            <Button
              kind="text"
              grow
              label={t('review.flag.action')}
              onPress={() => setOpen('review.flag')}
            />
          )}
        </Inline>
      )}
      {open && open !== 'review' && (
        <MessageSheet bookingId={booking.id} about={open} onClose={onClose} />
      )}
    </Card>
  );
}
