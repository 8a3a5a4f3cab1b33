import type { CategoryTemplate } from '../template';

const TRIM = ['worn', 'stained', 'torn', 'burn'] as const;

export const interior = {
  smell: { findings: ['tobacco', 'mould', 'pets'] },
  damp: { findings: ['damp', 'flood_marks'], spot: [0.44, 0.36] },
  driver_seat: { findings: TRIM, spot: [0.5, 0.66] },
  passenger_seat: { findings: TRIM, spot: [0.5, 0.34] },
  seat_adjustment: { findings: ['stuck', 'not_working', 'play'] },
  rear_seats: { findings: TRIM, spot: [0.68, 0.5] },
  belts: { findings: ['frayed', 'slow', 'not_locking'] },
  airbags: { findings: ['tampered', 'replaced'] },
  controls_wear: { findings: ['wear_too_high', 'worn', 'replaced'], spot: [0.41, 0.68] },
  dashboard: { findings: ['scratched', 'cracked', 'loose'], spot: [0.37, 0.4] },
  door_trim: { findings: ['scratched', 'loose', 'broken'] },
  headlining: { findings: ['stained', 'sagging', 'not_working'], spot: [0.6, 0.42] },
  boot: { findings: ['stained', 'missing', 'broken'], spot: [0.86, 0.5] },
  safety_kit: { findings: ['missing'] },
} as const satisfies CategoryTemplate;
