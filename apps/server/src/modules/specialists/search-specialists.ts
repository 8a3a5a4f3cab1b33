import type { contract, InputOf, OutputOf, SpecialistSort } from '@vigie/api';
import { sql, type RawBuilder } from 'kysely';
import type { Caller } from '../../infra/access-tokens';
import type { Scope } from '../../infra/context';
import { cardOf, covers, listed } from './listed';

export async function searchSpecialists(
  scope: Scope,
  _buyer: Caller,
  { sort, offset, limit, ...point }: InputOf<typeof contract.searchSpecialists>,
): Promise<OutputOf<typeof contract.searchSpecialists>> {
  const car = sql`earth_point(${point.lat}, ${point.lng})`;
  const chord = sql`cube_distance(base, ${car})`;
  // The chord under an arc of one radius, and a millimetre, so that Turf has the last word.
  const reach = sql`2 * 6371.0088 * sin(radius_km / (2 * 6371.0088)) + 1e-6`;
  const order: Record<SpecialistSort, RawBuilder<unknown>> = {
    distance: chord,
    rating: sql`rating_sum::float8 / nullif(review_count, 0) desc nulls last, review_count desc, ${chord}`,
    rate: sql`rate_bp, ${chord}`,
  };

  const rows = await listed(scope)
    .select(sql<number>`count(*) over ()`.as('total'))
    .where(sql<boolean>`coverage @> ${car} and ${chord} <= ${reach}`)
    .orderBy(order[sort])
    .orderBy('userId')
    .offset(offset)
    .limit(limit)
    .execute();

  const total = rows[0]?.total ?? 0;
  return {
    specialists: rows.filter((row) => covers(row, point)).map((row) => cardOf(scope, row, point)),
    total,
    nextOffset: offset + limit < total ? offset + limit : null,
  };
}
