import { READINGS } from '../readings';
import type { CategoryTemplate } from '../template';

const TREAD = ['worn', 'inner_wear', 'outer_wear', 'below_limit'] as const;

export const tyres = {
  tread_front_left: { findings: TREAD, spot: [0.22, 0.95], reading: READINGS.tread },
  tread_rear_left: { findings: TREAD, spot: [0.77, 0.95], reading: READINGS.tread },
  tread_rear_right: { findings: TREAD, spot: [0.77, 0.05], reading: READINGS.tread },
  tread_front_right: { findings: TREAD, spot: [0.22, 0.05], reading: READINGS.tread },
  sidewalls: { findings: ['bulge', 'cut', 'perished'] },
  age: { findings: ['over_five_years', 'over_ten_years'] },
  matching: { findings: ['mixed_on_axle', 'wrong_size'] },
  pressure: { findings: ['too_low', 'too_high'] },
  rims: { findings: ['kerbed', 'bent', 'cracked'] },
  wheel_nuts: { findings: ['missing', 'no_lock_key', 'damaged'] },
  front_pads: { findings: ['worn', 'uneven_wear'], spot: [0.24, 0.76], reading: READINGS.pads },
  front_discs: { findings: ['lipped', 'scored', 'rust'], spot: [0.24, 0.24] },
  rear_brakes: { findings: ['worn', 'scored', 'rust', 'leak'], spot: [0.75, 0.76] },
  dampers: { findings: ['leak', 'broken_spring', 'sagging'] },
  boots: { findings: ['split', 'leak', 'play'], spot: [0.27, 0.66] },
  spare: { findings: ['missing', 'out_of_date', 'too_low'], spot: [0.87, 0.62] },
} as const satisfies CategoryTemplate;
