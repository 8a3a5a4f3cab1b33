import type { ReactNode } from 'react';
import { useAccount, useDraft, useMove } from '../../data';
import { useWords, WriteSheet } from '../../ui';

interface Props {
  bookingId: string;
  about: 'booking.dispute' | 'review.reply' | 'review.flag';
  onClose: () => void;
}

export function MessageSheet({ bookingId, about, onClose }: Props): ReactNode {
  const { t } = useWords();
  const { api } = useAccount();
  const command = useMove((text: string, options) => {
    if (about === 'review.reply') return api.replyToReview({ bookingId, reply: text }, options);
    return (about === 'review.flag' ? api.flagReview : api.disputePrice)(
      { bookingId, message: text },
      options,
    );
  });
  const words = {
    title: t(`${about}.title`),
    text: t(`${about}.text`),
    label: t(`${about}.label`),
    confirm: t(`${about}.confirm`),
  };
  return (
    <WriteSheet
      words={words}
      draft={useDraft(`${about}/${bookingId}`, { text: '' })}
      command={command}
      onClose={onClose}
    />
  );
}
