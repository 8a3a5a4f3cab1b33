import type { SpecialistCard } from '@vigie/api';
import { after, distanceKm, publicName, type Point } from '@vigie/domain';
import { sql, type SelectQueryBuilder, type Selectable } from 'kysely';
import type { Scope } from '../../infra/context';
import type { Tables } from '../../infra/database/engine';
import { linksToPicture } from '../files';
import { freeSlots, SLOT_MS, type Agenda } from './weekly-slots';

export type Listed = Selectable<Tables['specialistProfiles']> &
  Agenda & { firstName: string; lastName: string };

type Query = SelectQueryBuilder<Tables, 'specialistProfiles' | 'users', Listed>;

/** Every specialist, each with their name and agenda. */
export function withAgendas({ db, clock }: Scope): Query {
  const taken = sql<number[]>`array(
    select extract(epoch from starts_at)::float8 * 1000 from slots
    where specialist_id = user_id and booked and starts_at > ${after(clock.now(), -SLOT_MS)}
  )`;
  return db
    .selectFrom('specialistProfiles')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('specialistProfiles')
    .select(['firstName', 'lastName', taken.as('taken')]);
}

/** Those whom a buyer may see. In literals, so that the planner knows the partial index applies. */
export function listed(scope: Scope): Query {
  return withAgendas(scope).where(sql<boolean>`status = 'approved' and available`);
}

export function distanceTo(specialist: Listed, point: Point): number {
  return distanceKm({ lat: specialist.baseLat, lng: specialist.baseLng }, point);
}

export function covers(specialist: Listed, point: Point): boolean {
  return distanceTo(specialist, point) <= specialist.radiusKm;
}

export function cardOf(scope: Scope, specialist: Listed, point: Point): SpecialistCard {
  const { ratingSum, reviewCount, commune, portraitKey } = specialist;
  const [nextSlot] = freeSlots(specialist, scope.clock.now());
  return {
    id: specialist.userId,
    name: publicName(specialist),
    photoUrl: portraitKey && linksToPicture(scope, portraitKey).thumbnailUrl,
    commune: commune.label,
    communeCentre: { lat: commune.lat, lng: commune.lng },
    distanceKm: Math.round(distanceTo(specialist, point)),
    rating: reviewCount > 0 ? ratingSum / reviewCount : null,
    reviewCount,
    experienceYears: specialist.experienceYears,
    rateBp: specialist.rateBp,
    nextSlot: nextSlot?.toISOString() ?? null,
    fictional: specialist.fictional,
  };
}
