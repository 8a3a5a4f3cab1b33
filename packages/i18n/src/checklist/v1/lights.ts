import type { CategoryWording } from '../wording';

export const lights: CategoryWording<'lights'> = {
  headlamp_units: {
    fr: ['Optiques avant', 'Transparentes, sèches, pattes intactes.'],
    en: ['Headlamp units', 'Clear, dry, with unbroken lugs.'],
  },
  side: {
    fr: ['Feux de position et de jour', 'Contact mis, sans démarrer. Avant et arrière.'],
    en: ['Side and daytime lights', 'Ignition on, without starting. Front and rear.'],
  },
  dipped: {
    fr: ['Feux de croisement', 'Même couleur et même intensité des deux côtés.'],
    en: ['Dipped beam', 'The same colour and strength on both sides.'],
  },
  main: {
    fr: ['Feux de route', 'Fixes et en appel ; témoin bleu allumé.'],
    en: ['Main beam', 'Held and flashed; the blue light shows.'],
  },
  aim: {
    fr: ['Réglage des phares', 'Face à un mur ; le correcteur de hauteur agit.'],
    en: ['Headlamp aim', 'Against a wall; the leveller moves the beam.'],
  },
  indicators: {
    fr: ['Clignotants', 'Avant, arrière et répétiteurs, à cadence normale.'],
    en: ['Indicators', 'Front, rear and repeaters, at the usual rate.'],
  },
  hazard: {
    fr: ['Feux de détresse', 'Fonctionnent aussi contact coupé.'],
    en: ['Hazard lights', 'They also work with the ignition off.'],
  },
  brake: {
    fr: ['Feux stop', 'Les trois, dès le début de la pédale.'],
    en: ['Brake lights', 'All three, from the top of the pedal.'],
  },
  reversing: {
    fr: ['Feux de recul', 'Marche arrière engagée, contact mis.'],
    en: ['Reversing lights', 'In reverse, with the ignition on.'],
  },
  fog: {
    fr: ['Antibrouillards', 'Arrière, et avant s’ils existent.'],
    en: ['Fog lights', 'Rear, and front if fitted.'],
  },
  plate: {
    fr: ['Éclairage de plaque', 'Toute la plaque est éclairée, en blanc.'],
    en: ['Number plate light', 'The whole plate is lit, in white.'],
  },
  rear_units: {
    fr: ['Blocs arrière et catadioptres', 'Entiers, secs, du même âge à gauche et à droite.'],
    en: ['Rear units and reflectors', 'Whole, dry, and the same age on both sides.'],
  },
};
