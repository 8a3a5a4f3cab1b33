import { READINGS } from '../readings';
import type { CategoryTemplate } from '../template';

export const engine = {
  cold: { findings: ['already_warm'], electric: { findings: ['just_charged', 'very_low_charge'] } },
  bay: { findings: ['just_washed', 'rodent_damage', 'missing_covers'], spot: [0.16, 0.5] },
  lubricant_level: {
    findings: ['too_low', 'too_high'],
    spot: [0.18, 0.44],
    electric: { findings: ['leak', 'seepage'], spot: [0.18, 0.44] },
  },
  condition: {
    findings: ['emulsion', 'sludge', 'fuel_smell', 'debris'],
    spot: [0.18, 0.56],
    electric: {
      findings: ['degraded', 'no_certificate'],
      spot: [0.5, 0.5],
      reading: READINGS.batteryHealth,
    },
  },
  casing: {
    findings: ['seepage', 'leak'],
    spot: [0.2, 0.5],
    electric: { findings: ['impact', 'corroded', 'damaged'], spot: [0.56, 0.6] },
  },
  coolant: { findings: ['too_low', 'contaminated'], spot: [0.14, 0.3] },
  hoses: { findings: ['perished', 'swollen', 'leak'], spot: [0.12, 0.42] },
  radiator: { findings: ['leak', 'damaged', 'clogged'], spot: [0.06, 0.5] },
  brake_fluid: { findings: ['too_low', 'dark', 'water_content'], spot: [0.27, 0.7] },
  brake_lines: { findings: ['corroded', 'perished', 'leak'] },
  battery: { findings: ['weak', 'old'], spot: [0.2, 0.7], reading: READINGS.voltage },
  terminals: { findings: ['corroded', 'loose'], spot: [0.22, 0.66] },
  wiring: { findings: ['rodent_damage', 'makeshift_repair', 'chafed'] },
  drive: {
    findings: ['cracked', 'frayed', 'slack'],
    spot: [0.14, 0.24],
    electric: { findings: ['damaged', 'loose', 'warning_light'], spot: [0.14, 0.24] },
  },
  inner_wear: {
    findings: ['swollen', 'cracked', 'leak'],
    spot: [0.13, 0.36],
    electric: { findings: ['worn', 'damaged', 'burnt_pins', 'missing'] },
  },
  mounts: { findings: ['split', 'sagging'], spot: [0.2, 0.3] },
  air: {
    findings: ['clogged', 'split', 'modified'],
    spot: [0.12, 0.62],
    electric: { findings: ['clogged', 'damaged'], spot: [0.5, 0.66] },
  },
  power_path: {
    findings: ['seepage', 'split', 'play'],
    spot: [0.24, 0.42],
    electric: { findings: ['chafed', 'damaged', 'makeshift_repair'], spot: [0.24, 0.42] },
    hybrid: { findings: ['chafed', 'damaged', 'makeshift_repair'], spot: [0.24, 0.42] },
  },
  supply: {
    findings: ['leak', 'fuel_smell', 'cracked'],
    spot: [0.22, 0.56],
    diesel: { findings: ['leak', 'carbon_buildup', 'fuel_smell'], spot: [0.22, 0.56] },
    electric: { findings: ['damaged', 'corroded', 'noise'], spot: [0.22, 0.56] },
  },
  gearbox: {
    findings: ['seepage', 'leak'],
    spot: [0.24, 0.62],
    electric: { findings: ['split', 'leak', 'play'], spot: [0.24, 0.62] },
  },
  underside: {
    findings: ['rust_through', 'loose', 'part_removed'],
    spot: [0.7, 0.4],
    diesel: { findings: ['rust_through', 'loose', 'part_removed', 'soot'], spot: [0.7, 0.4] },
    electric: { findings: ['missing', 'loose', 'impact'], spot: [0.7, 0.4] },
  },
  washer: { findings: ['too_low', 'leak'], spot: [0.12, 0.74] },
} as const satisfies CategoryTemplate;
