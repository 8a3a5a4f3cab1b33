import { useInfiniteQuery } from '@tanstack/react-query';
import type { Specialist } from '@vigie/api';
import type { ReactNode } from 'react';
import { useAccount } from '../../data';
import { Awaiting, Button, Card, Inline, Notice, Section, Stack, Text, useWords } from '../../ui';
import { Stars } from './Reputation';

export function Reviews({ specialist }: { specialist: Specialist }): ReactNode {
  const { t, format } = useWords();
  const { api } = useAccount();
  const query = useInfiniteQuery({
    queryKey: ['reviews', specialist.id],
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam }) =>
      api.listReviews({ specialistId: specialist.id, cursor: pageParam, limit: 5 }),
    getNextPageParam: (page) => page.nextCursor,
  });
  const reviews = query.data?.pages.flatMap((page) => page.reviews);

  return (
    <Section title={t('specialists.reviews')}>
      {!reviews && <Awaiting request={query} />}
      {reviews?.length === 0 && (
        <Notice text={t('specialists.noReviews', { name: specialist.firstName })} />
      )}
      {reviews?.map(({ id, author, rating, comment, reply, createdAt, inspectedAt }) => (
        <Card key={id}>
          <Stack gap="xs">
            <Inline>
              <Text strong grow>
                {author}
              </Text>
              <Stars rating={rating} />
            </Inline>
            {comment !== '' && <Text variant="callout">{comment}</Text>}
            {reply !== null && (
              <Notice text={t('review.replyOf', { name: specialist.firstName, reply })} />
            )}
            <Text variant="footnote" color="muted">
              {t('specialists.reviewDates', {
                written: format.date(createdAt),
                inspected: format.date(inspectedAt),
              })}
            </Text>
          </Stack>
        </Card>
      ))}
      {query.hasNextPage && (
        <Button
          kind="text"
          label={t('common.showMore')}
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
