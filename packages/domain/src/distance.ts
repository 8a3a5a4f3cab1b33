import { distance } from '@turf/distance';

export interface Point {
  lat: number;
  lng: number;
}

/** Great-circle distance, unrounded: a radius is compared with this, never with what is shown. */
export function distanceKm(from: Point, to: Point): number {
  return distance([from.lng, from.lat], [to.lng, to.lat]);
}
