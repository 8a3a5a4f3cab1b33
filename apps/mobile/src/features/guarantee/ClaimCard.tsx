import type { Booking, Claim } from '@vigie/api';
import type { ReactNode } from 'react';
import { serverAddress } from '../../platform/server-address';
import { Badge, Card, Divider, Inline, Notice, Text, ThumbnailRow, useWords } from '../../ui';
import { usePoints } from './use-claims';

const TONES = { open: 'warning', accepted: 'ok', rejected: 'neutral' } as const;

export function ClaimCard({ claim, booking }: { claim: Claim; booking: Booking }): ReactNode {
  const { t, format } = useWords();
  const point = usePoints(booking).find(({ code }) => code === claim.code);
  const { status, decision, reply } = claim;
  const pictures = claim.pictures.map(({ url, thumbnailUrl }, at) => ({
    id: String(at),
    uri: serverAddress + url,
    thumbnailUri: serverAddress + thumbnailUrl,
  }));

  return (
    <Card>
      <Inline>
        <Text heading={2} strong grow>
          {t('guarantee.claimOf', { date: format.date(claim.createdAt) })}
        </Text>
        <Badge tone={TONES[status]} label={t(`guarantee.status.${status}`)} />
      </Inline>
      <Text variant="callout">{claim.description}</Text>
      {point && (
        <Text variant="callout" color="muted">
          {t('guarantee.about', { point: point.title })}
        </Text>
      )}
      <ThumbnailRow pictures={pictures} caption={t('guarantee.form.photo')} />
      {reply !== null && (
        <Notice text={t('review.replyOf', { name: booking.specialist.firstName, reply })} />
      )}
      <Divider />
      <Text variant="callout" color={decision ? 'ink' : 'muted'}>
        {decision
          ? t('guarantee.decision', { date: format.date(decision.at), reason: decision.reason })
          : t('guarantee.waiting')}
      </Text>
      {decision && decision.refundCents > 0 && (
        <Text strong>{t('guarantee.refund', { amount: format.fee(decision.refundCents) })}</Text>
      )}
    </Card>
  );
}
