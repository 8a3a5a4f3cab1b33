import type { Fuel, Powertrain } from '../car';
import type { ReadingSpec } from './readings';

/** Where a point is on a car seen from above, nose to the left: x and y, from 0 to 1. */
export type Spot = readonly [x: number, y: number];

export interface Question {
  /** Ready-made findings, so that most warnings and defects need no typing. */
  findings: readonly string[];
  reading?: ReadingSpec;
  spot?: Spot;
}

/** A point keeps its code on every car, but what it asks can depend on the powertrain. */
export type WithVariants<Content> = Content & Partial<Record<Fuel | 'automatic', Content>>;

export type CategoryTemplate = Record<string, WithVariants<Question>>;

export function variantFor<Content>(point: WithVariants<Content>, car: Powertrain): Content {
  const hasNoClutchPedal = car.gearbox === 'automatic' || car.fuel === 'electric';
  return point[car.fuel] ?? (hasNoClutchPedal ? point.automatic : undefined) ?? point;
}
