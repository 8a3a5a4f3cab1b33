import type { CategoryTemplate } from '../template';

const LAMP = ['out_left', 'out_right', 'not_working', 'intermittent'] as const;

export const lights = {
  headlamp_units: { findings: ['cloudy', 'cracked', 'damp', 'loose'], spot: [0.05, 0.24] },
  side: { findings: LAMP },
  dipped: { findings: LAMP, spot: [0.05, 0.76] },
  main: { findings: LAMP },
  aim: { findings: ['misaligned', 'not_working'] },
  indicators: { findings: LAMP },
  hazard: { findings: ['not_working', 'intermittent'] },
  brake: { findings: LAMP, spot: [0.96, 0.74] },
  reversing: { findings: LAMP, spot: [0.96, 0.26] },
  fog: { findings: LAMP },
  plate: { findings: LAMP },
  rear_units: { findings: ['cracked', 'damp', 'replaced'] },
} as const satisfies CategoryTemplate;
