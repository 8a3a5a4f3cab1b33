import type { CategoryTemplate } from '../template';

const PANEL = ['scratched', 'dented', 'repainted', 'rust'] as const;
const DOOR = ['scratched', 'dented', 'repainted', 'rust', 'shuts_badly'] as const;

export const body = {
  panel_gaps: { findings: ['uneven_gaps', 'accident_repair'] },
  paint: { findings: ['repainted', 'filler', 'peeling', 'faded'] },
  front_bumper: { findings: ['scratched', 'cracked', 'loose', 'repainted'], spot: [0.02, 0.5] },
  bonnet: { findings: ['stone_chips', 'dented', 'repainted', 'bolts_turned'], spot: [0.16, 0.36] },
  windscreen: { findings: ['chipped', 'cracked', 'scratched'], spot: [0.34, 0.5] },
  wing_front_left: { findings: PANEL, spot: [0.12, 0.82] },
  door_front_left: { findings: DOOR, spot: [0.46, 0.87] },
  door_rear_left: { findings: DOOR, spot: [0.63, 0.87] },
  wing_rear_left: { findings: PANEL, spot: [0.89, 0.82] },
  sill_left: { findings: ['rust', 'crushed', 'welded'], spot: [0.55, 0.97] },
  tailgate: { findings: DOOR, spot: [0.9, 0.5] },
  rear_bumper: { findings: ['scratched', 'cracked', 'loose', 'repainted'], spot: [0.98, 0.5] },
  wing_rear_right: { findings: PANEL, spot: [0.89, 0.18] },
  door_rear_right: { findings: DOOR, spot: [0.63, 0.13] },
  door_front_right: { findings: DOOR, spot: [0.46, 0.13] },
  wing_front_right: { findings: PANEL, spot: [0.12, 0.18] },
  sill_right: { findings: ['rust', 'crushed', 'welded'], spot: [0.55, 0.03] },
  roof: { findings: ['hail', 'dented', 'peeling'], spot: [0.58, 0.5] },
  glass: { findings: ['cracked', 'scratched', 'replaced'], spot: [0.78, 0.5] },
  mirror_housings: { findings: ['scratched', 'broken', 'loose'], spot: [0.38, 0.97] },
  front_structure: { findings: ['bent', 'welded', 'accident_repair', 'rust'], spot: [0.07, 0.5] },
  boot_floor: { findings: ['bent', 'welded', 'damp', 'rust'], spot: [0.84, 0.38] },
  underbody: {
    findings: ['surface_rust', 'rust_through', 'impact', 'fresh_underseal'],
    spot: [0.5, 0.36],
  },
  filler_flap: {
    findings: ['broken', 'stuck', 'missing'],
    spot: [0.8, 0.16],
    electric: { findings: ['broken', 'stuck', 'burnt_pins', 'corroded'], spot: [0.8, 0.16] },
    hybrid: { findings: ['broken', 'stuck', 'burnt_pins'], spot: [0.8, 0.16] },
  },
} as const satisfies CategoryTemplate;
