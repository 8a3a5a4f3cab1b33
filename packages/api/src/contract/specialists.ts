import { SPECIALTIES } from '@vigie/domain';
import * as v from 'valibot';
import { endpoint } from '../endpoint';
import { Id, Instant, Integer, nextCursor, pageSize, paging, point } from './primitives';

export const SPECIALIST_SORTS = ['distance', 'rating', 'rate'] as const;
export type SpecialistSort = (typeof SPECIALIST_SORTS)[number];

export const Slot = v.object({ start: Instant, end: Instant });
export type Slot = v.InferOutput<typeof Slot>;

export const SpecialistCard = v.object({
  id: Id,
  /** "Karim B." */
  name: v.string(),
  /** A signed path, like a report's pictures. */
  photoUrl: v.nullable(v.string()),
  /** A base is usually a home: other people get its commune and whole kilometres, no more. */
  commune: v.string(),
  communeCentre: v.object(point),
  distanceKm: Integer,
  /** Null until the first review. */
  rating: v.nullable(v.number()),
  reviewCount: Integer,
  experienceYears: Integer,
  rateBp: Integer,
  nextSlot: v.nullable(Instant),
  fictional: v.boolean(),
});
export type SpecialistCard = v.InferOutput<typeof SpecialistCard>;

export const Specialist = v.object({
  ...SpecialistCard.entries,
  firstName: v.string(),
  bio: v.string(),
  specialties: v.array(v.picklist(SPECIALTIES)),
});
export type Specialist = v.InferOutput<typeof Specialist>;

export const Review = v.object({
  id: Id,
  author: v.string(),
  rating: Integer,
  comment: v.string(),
  /** The specialist's. */
  reply: v.nullable(v.string()),
  inspectedAt: Instant,
  createdAt: Instant,
});
export type Review = v.InferOutput<typeof Review>;

export const specialists = {
  searchSpecialists: endpoint({
    method: 'GET',
    path: '/specialists',
    summary: 'List the specialists who cover a point',
    access: 'buyer',
    input: v.object({
      ...point,
      sort: v.optional(v.picklist(SPECIALIST_SORTS), 'distance'),
      offset: v.optional(v.pipe(Integer, v.minValue(0), v.maxValue(10_000)), 0),
      limit: pageSize,
    }),
    output: v.object({
      specialists: v.array(SpecialistCard),
      total: Integer,
      nextOffset: v.nullable(Integer),
    }),
  }),
  getSpecialist: endpoint({
    method: 'GET',
    path: '/specialists/:specialistId',
    summary: 'Read the profile of a specialist who covers a point',
    access: 'buyer',
    input: v.object({ specialistId: Id, ...point }),
    output: Specialist,
  }),
  listSlots: endpoint({
    method: 'GET',
    path: '/specialists/:specialistId/slots',
    summary: 'List a specialist’s free slots, soonest first',
    access: 'buyer',
    input: v.object({ specialistId: Id }),
    output: v.object({ slots: v.array(Slot) }),
  }),
  listReviews: endpoint({
    method: 'GET',
    path: '/specialists/:specialistId/reviews',
    summary: 'List a specialist’s reviews, newest first',
    access: 'signedIn',
    input: v.object({ specialistId: Id, ...paging }),
    output: v.object({ reviews: v.array(Review), nextCursor }),
  }),
};
