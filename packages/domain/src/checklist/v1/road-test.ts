import type { CategoryTemplate } from '../template';

export const roadTest = {
  moving_off: { findings: ['judder', 'slipping', 'jolt'] },
  acceleration: { findings: ['lacks_power', 'hesitation', 'limp_mode'] },
  shifting: {
    findings: ['crunches', 'stiff', 'jumps_out'],
    spot: [0.26, 0.62],
    automatic: { findings: ['jolt', 'slipping', 'slow'], spot: [0.26, 0.62] },
    electric: { findings: ['weak', 'jolt', 'not_working'] },
  },
  under_load: {
    findings: ['slipping', 'vibration'],
    automatic: { findings: ['slipping', 'vibration', 'jolt'] },
  },
  drivetrain_noise: { findings: ['whine', 'clicking', 'knocking'] },
  tracking: { findings: ['pulls', 'wheel_off_centre'] },
  steering: { findings: ['play', 'heavy', 'knocking'] },
  braking: { findings: ['pulls', 'weak', 'judder'] },
  brake_noise: { findings: ['squeal', 'grinding', 'binding'] },
  suspension: { findings: ['knocking', 'bouncy', 'squeal'] },
  bearings: { findings: ['humming'] },
  vibration: { findings: ['vibration', 'wind_noise', 'rattle'] },
  driver_aids: { findings: ['not_working', 'warning_light'] },
  running_state: {
    findings: ['overheats', 'stays_cold'],
    electric: { findings: ['range_drops', 'high_consumption'] },
  },
  restart: {
    findings: ['slow_start', 'not_working'],
    hybrid: { findings: ['jolt', 'not_working'] },
    electric: { findings: ['not_working'] },
  },
  after_drive: { findings: ['leak', 'smell', 'warning_light'] },
} as const satisfies CategoryTemplate;
