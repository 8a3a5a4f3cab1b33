import type { CategoryTemplate } from '../template';

const SWITCH = ['not_working', 'partly_working', 'intermittent'] as const;

export const systems = {
  locking: { findings: SWITCH },
  windows: { findings: ['not_working', 'slow', 'noise'] },
  mirrors: { findings: SWITCH },
  wipers: { findings: ['worn', 'not_working', 'noise'], spot: [0.32, 0.38] },
  washers: { findings: ['not_working', 'weak', 'misaligned'] },
  horn: { findings: ['not_working', 'weak'] },
  cluster: { findings: ['dead_pixels', 'not_working'], spot: [0.38, 0.66] },
  bulb_check: { findings: ['light_hidden', 'warning_light'] },
  infotainment: {
    findings: ['not_working', 'dead_pixels', 'slow', 'account_linked'],
    spot: [0.39, 0.5],
  },
  audio: { findings: ['not_working', 'noise'] },
  sockets: { findings: ['not_working', 'broken'] },
  wheel_controls: { findings: SWITCH },
  blower: { findings: ['not_working', 'noise', 'smell'] },
  demister: { findings: ['not_working', 'damaged'], spot: [0.8, 0.6] },
  parking_aids: { findings: SWITCH },
  sunroof: { findings: ['stuck', 'leak', 'noise'], spot: [0.52, 0.5] },
} as const satisfies CategoryTemplate;
