import type { CategoryWording } from '../wording';

export const tyres: CategoryWording<'tyres'> = {
  tread_front_left: {
    fr: ['Usure du pneu avant gauche', 'Au plus creux. Minimum légal : 1,6 mm.'],
    en: ['Front left tread', 'At its most worn. Legal minimum: 1.6 mm.'],
  },
  tread_rear_left: {
    fr: ['Usure du pneu arrière gauche', 'Au plus creux. Minimum légal : 1,6 mm.'],
    en: ['Rear left tread', 'At its most worn. Legal minimum: 1.6 mm.'],
  },
  tread_rear_right: {
    fr: ['Usure du pneu arrière droit', 'Au plus creux. Minimum légal : 1,6 mm.'],
    en: ['Rear right tread', 'At its most worn. Legal minimum: 1.6 mm.'],
  },
  tread_front_right: {
    fr: ['Usure du pneu avant droit', 'Au plus creux. Minimum légal : 1,6 mm.'],
    en: ['Front right tread', 'At its most worn. Legal minimum: 1.6 mm.'],
  },
  sidewalls: {
    fr: ['Flancs et hernies', 'Les quatre pneus, côté intérieur compris.'],
    en: ['Sidewalls and bulges', 'All four tyres, inner side included.'],
  },
  age: {
    fr: ['Âge des pneus', 'Semaine et année à la fin du code DOT.'],
    en: ['Tyre age', 'Week and year at the end of the DOT code.'],
  },
  matching: {
    fr: ['Monte des pneus', 'Identiques par essieu, à la dimension prévue.'],
    en: ['Tyre fitment', 'The same across each axle, in the right size.'],
  },
  pressure: {
    fr: ['Pression', 'À froid, face à l’étiquette de la portière.'],
    en: ['Pressure', 'Cold, against the label on the door.'],
  },
  rims: {
    fr: ['Jantes', 'Bords, voile, réparations.'],
    en: ['Wheels', 'Rims, buckling, repairs.'],
  },
  wheel_nuts: {
    fr: ['Écrous et antivol', 'Tous présents ; la clé antivol est dans la voiture.'],
    en: ['Wheel nuts and lock', 'All there; the locking key is in the car.'],
  },
  front_pads: {
    fr: ['Plaquettes avant', 'Garniture restante, vue à travers la jante.'],
    en: ['Front brake pads', 'Lining left, seen through the wheel.'],
  },
  front_discs: {
    fr: ['Disques avant', 'Rebord au doigt, rayures, bleuissement.'],
    en: ['Front brake discs', 'Feel for a lip; scoring, blueing.'],
  },
  rear_brakes: {
    fr: ['Freins arrière', 'Disques et plaquettes, ou tambours secs.'],
    en: ['Rear brakes', 'Discs and pads, or dry drums.'],
  },
  dampers: {
    fr: ['Amortisseurs et ressorts', 'Corps secs, spires entières, assiette égale.'],
    en: ['Dampers and springs', 'Dry bodies, whole coils, level stance.'],
  },
  boots: {
    fr: ['Soufflets et rotules', 'Roues braquées : ni graisse ni déchirure.'],
    en: ['Gaiters and ball joints', 'On full lock: no grease, no split.'],
  },
  spare: {
    fr: ['Roue de secours ou kit', 'Gonflée, avec son cric ; ou kit non périmé.'],
    en: ['Spare wheel or kit', 'Inflated, with its jack; or a kit in date.'],
  },
};
