import { LIMITS } from '@vigie/domain';
import * as v from 'valibot';

export const Id = v.pipe(v.string(), v.uuid());

/** In UTC, exactly as `Date.prototype.toISOString` writes it. */
export const Instant = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => new Date(text).toJSON() === text),
);

export const Integer = v.pipe(v.number(), v.safeInteger());

/** Of a checkpoint or a finding. */
export const Code = v.pipe(v.string(), v.regex(/^[a-z0-9_.]{1,64}$/));

export const Nothing = v.object({});

/** An answer that a captive portal or a proxy would not give by accident. */
export const Done = v.object({ done: v.literal(true) });

export const point = {
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lng: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
};

export const pageSize = v.optional(v.pipe(Integer, v.minValue(1), v.maxValue(LIMITS.pageSize)), 20);

/** For lists that run from newest to oldest: `cursor` is the previous page's `nextCursor`. */
export const paging = { cursor: v.optional(Id), limit: pageSize };
export const nextCursor = v.nullable(Id);
