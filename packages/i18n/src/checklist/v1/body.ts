import type { CategoryWording } from '../wording';

export const body: CategoryWording<'body'> = {
  panel_gaps: {
    fr: ['Alignement des panneaux', 'Jours réguliers, identiques à gauche et à droite.'],
    en: ['Panel alignment', 'Even gaps, the same on left and right.'],
  },
  paint: {
    fr: ['Peinture', 'En lumière rasante ; à la jauge si vous en avez une.'],
    en: ['Paint', 'In raking light; with a gauge if you have one.'],
  },
  front_bumper: {
    fr: ['Pare-chocs avant', 'Fixations, calandre, dessous de la lèvre.'],
    en: ['Front bumper', 'Mountings, grille, underside of the lip.'],
  },
  bonnet: {
    fr: ['Capot', 'Bord avant, charnières, peinture des vis.'],
    en: ['Bonnet', 'Leading edge, hinges, paint on the bolts.'],
  },
  windscreen: {
    fr: ['Pare-brise', 'Impacts et fissures, surtout face au conducteur.'],
    en: ['Windscreen', 'Chips and cracks, above all in the driver’s view.'],
  },
  wing_front_left: {
    fr: ['Aile avant gauche', 'Passez la main dans le passage de roue.'],
    en: ['Front left wing', 'Run a hand inside the wheel arch.'],
  },
  door_front_left: {
    fr: ['Porte avant gauche', 'Soulevez-la ouverte : pas de jeu aux charnières.'],
    en: ['Front left door', 'Lift it while open: no play in the hinges.'],
  },
  door_rear_left: {
    fr: ['Porte arrière gauche', 'Bas de porte et joint ; le panneau sur une 3 portes.'],
    en: ['Rear left door', 'Lower edge and seal; the side panel on a 3-door.'],
  },
  wing_rear_left: {
    fr: ['Aile arrière gauche', 'Arche de roue et jonction avec le pare-chocs.'],
    en: ['Rear left wing', 'Wheel arch and the join with the bumper.'],
  },
  sill_left: {
    fr: ['Bas de caisse gauche', 'Sur toute la longueur, appuis de cric compris.'],
    en: ['Left sill', 'Its whole length, jacking points included.'],
  },
  tailgate: {
    fr: ['Hayon ou malle', 'Tient ouvert, ferme sans forcer.'],
    en: ['Tailgate or boot lid', 'Stays up, and shuts without force.'],
  },
  rear_bumper: {
    fr: ['Pare-chocs arrière', 'Angles, seuil de chargement, trace d’attelage.'],
    en: ['Rear bumper', 'Corners, loading lip, signs of a tow bar.'],
  },
  wing_rear_right: {
    fr: ['Aile arrière droite', 'Arche de roue et jonction avec le pare-chocs.'],
    en: ['Rear right wing', 'Wheel arch and the join with the bumper.'],
  },
  door_rear_right: {
    fr: ['Porte arrière droite', 'Bas de porte et joint ; le panneau sur une 3 portes.'],
    en: ['Rear right door', 'Lower edge and seal; the side panel on a 3-door.'],
  },
  door_front_right: {
    fr: ['Porte avant droite', 'Soulevez-la ouverte : pas de jeu aux charnières.'],
    en: ['Front right door', 'Lift it while open: no play in the hinges.'],
  },
  wing_front_right: {
    fr: ['Aile avant droite', 'Passez la main dans le passage de roue.'],
    en: ['Front right wing', 'Run a hand inside the wheel arch.'],
  },
  sill_right: {
    fr: ['Bas de caisse droit', 'Sur toute la longueur, appuis de cric compris.'],
    en: ['Right sill', 'Its whole length, jacking points included.'],
  },
  roof: {
    fr: ['Pavillon et montants', 'À contre-jour : grêle, plis, mastic.'],
    en: ['Roof and pillars', 'Against the light: hail, creases, filler.'],
  },
  glass: {
    fr: ['Vitres et lunette', 'Même marque et même année sur chaque vitre.'],
    en: ['Side and rear glass', 'The same maker and year on every pane.'],
  },
  mirror_housings: {
    fr: ['Coques de rétroviseurs', 'Coques, glaces et articulations.'],
    en: ['Mirror housings', 'Covers, glass and pivots.'],
  },
  front_structure: {
    fr: ['Longerons et traverse avant', 'Ni pli ni soudure ; mastics d’origine.'],
    en: ['Front rails and crossmember', 'No crease or weld; factory seam sealer.'],
  },
  boot_floor: {
    fr: ['Plancher de coffre', 'Sous le tapis : plis, soudures, eau.'],
    en: ['Boot floor', 'Under the carpet: creases, welds, water.'],
  },
  underbody: {
    fr: ['Soubassement', 'À la lampe : plancher, berceau, carénages.'],
    en: ['Underbody', 'With a torch: floor, subframe, undertrays.'],
  },
  filler_flap: {
    fr: ['Trappe à carburant', 'S’ouvre, se verrouille ; bouchon étanche.'],
    en: ['Fuel flap', 'Opens and locks; the cap seals.'],
    electric: {
      fr: ['Prise de recharge', 'Trappe et verrou ; broches ni noircies ni tordues.'],
      en: ['Charging port', 'Flap and lock; pins neither burnt nor bent.'],
    },
    hybrid: {
      fr: ['Trappe à carburant et prise', 'S’ouvrent ; broches propres si rechargeable.'],
      en: ['Fuel flap and charging port', 'Both open; clean pins on a plug-in.'],
    },
  },
};
