import { READINGS } from '../readings';
import type { CategoryTemplate } from '../template';

export const staticTest = {
  fault_codes: {
    findings: ['active_codes', 'stored_codes', 'just_cleared'],
    reading: READINGS.faultCodes,
  },
  start: {
    findings: ['slow_start', 'several_tries', 'noise'],
    diesel: { findings: ['slow_start', 'several_tries', 'glow_plugs'] },
    hybrid: { findings: ['several_tries', 'warning_light', 'noise'] },
    electric: { findings: ['several_tries', 'warning_light'] },
  },
  first_noises: {
    findings: ['rattle', 'knocking', 'whistle'],
    spot: [0.17, 0.5],
    electric: { findings: ['rattle', 'noise'], spot: [0.17, 0.5] },
  },
  output: {
    findings: ['blue_smoke', 'white_smoke', 'black_smoke'],
    spot: [0.98, 0.68],
    electric: { findings: ['not_working', 'intermittent', 'slow'], spot: [0.8, 0.16] },
  },
  warning_lights: { findings: ['warning_light', 'service_due'] },
  steadiness: {
    findings: ['unsteady', 'vibration', 'stalls'],
    electric: { findings: ['cell_imbalance'], spot: [0.56, 0.4] },
  },
  charging: {
    findings: ['too_low', 'too_high'],
    spot: [0.15, 0.26],
    reading: READINGS.chargingVoltage,
  },
  energy_system: {
    findings: ['warning_light', 'smell'],
    diesel: { findings: ['warning_light', 'clogged', 'crystals'] },
    hybrid: {
      findings: ['degraded', 'no_certificate', 'warning_light'],
      spot: [0.7, 0.5],
      reading: READINGS.batteryHealth,
    },
    electric: { findings: ['warning_light', 'not_working'] },
  },
  engagement: {
    findings: ['slipping', 'hard_pedal', 'noise', 'high_bite'],
    spot: [0.26, 0.58],
    automatic: { findings: ['jolt', 'slow', 'noise'], spot: [0.26, 0.58] },
  },
  steering: { findings: ['heavy', 'noise', 'play'] },
  brake_pedal: { findings: ['spongy', 'sinks', 'hard_pedal'] },
  parking_brake: { findings: ['weak', 'stuck', 'warning_light'] },
  air_conditioning: { findings: ['no_cold', 'weak', 'noise', 'smell'] },
  heating: { findings: ['no_heat', 'weak', 'smell'] },
} as const satisfies CategoryTemplate;
