import type { contract, InputOf, OutputOf } from '@vigie/api';
import type { Caller } from '../../infra/access-tokens';
import type { Scope } from '../../infra/context';
import { olderThan, pageOf } from '../../infra/database/paging';

export async function listReviews(
  { db }: Scope,
  _caller: Caller,
  { specialistId, cursor, limit }: InputOf<typeof contract.listReviews>,
): Promise<OutputOf<typeof contract.listReviews>> {
  const rows = await db
    .selectFrom('reviews')
    .select(['id', 'author', 'rating', 'comment', 'reply', 'inspectedAt', 'createdAt'])
    .where('specialistId', '=', specialistId)
    .where(olderThan('reviews', cursor))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();

  const { page, nextCursor } = pageOf(rows, limit);
  const reviews = page.map((review) => ({
    ...review,
    inspectedAt: review.inspectedAt.toISOString(),
    createdAt: review.createdAt.toISOString(),
  }));
  return { reviews, nextCursor };
}
