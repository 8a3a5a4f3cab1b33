export const FUELS = ['petrol', 'diesel', 'hybrid', 'electric'] as const;
export type Fuel = (typeof FUELS)[number];

export const GEARBOXES = ['manual', 'automatic'] as const;
export type Gearbox = (typeof GEARBOXES)[number];

/** What decides how a car is inspected. */
export interface Powertrain {
  fuel: Fuel;
  gearbox: Gearbox;
}
