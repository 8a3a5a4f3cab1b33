import type { CategoryWording } from '../wording';

export const roadTest: CategoryWording<'road_test'> = {
  moving_off: {
    fr: ['Mise en mouvement', 'En avant et en arrière, sans broutement.'],
    en: ['Moving off', 'Forwards and in reverse, without judder.'],
  },
  acceleration: {
    fr: ['Accélération', 'Franche et continue, à chaud.'],
    en: ['Acceleration', 'Strong and unbroken, once warm.'],
  },
  shifting: {
    fr: ['Passage des vitesses', 'Tous les rapports, en montant et en rétrogradant.'],
    en: ['Gear changes', 'Every gear, up and down.'],
    automatic: {
      fr: ['Boîte automatique', 'Passages doux ; rétrograde à pleine charge.'],
      en: ['Automatic gearbox', 'Smooth shifts; kicks down at full throttle.'],
    },
    electric: {
      fr: ['Freinage régénératif', 'Ralentit au lever de pied, dans chaque mode.'],
      en: ['Regenerative braking', 'Slows as you lift off, in every mode.'],
    },
  },
  under_load: {
    fr: ['Embrayage en charge', 'En 4e à bas régime, à fond : le régime ne s’envole pas.'],
    en: ['Clutch under load', 'Low revs in 4th, full throttle: revs do not flare.'],
    automatic: {
      fr: ['Transmission en charge', 'En côte ou en reprise : ni patinage ni vibration.'],
      en: ['Transmission under load', 'Uphill or overtaking: no slip or shudder.'],
    },
  },
  drivetrain_noise: {
    fr: ['Bruits de transmission', 'En accélérant, au lever de pied, braqué à fond.'],
    en: ['Drivetrain noise', 'Accelerating, lifting off, and on full lock.'],
  },
  tracking: {
    fr: ['Tenue de cap', 'Sur le plat, file droit, volant centré.'],
    en: ['Straight running', 'On the flat it runs straight, wheel centred.'],
  },
  steering: {
    fr: ['Direction en virage', 'Précise, et revient d’elle-même.'],
    en: ['Steering in bends', 'Precise, and returns by itself.'],
  },
  braking: {
    fr: ['Freinage appuyé', 'Route dégagée : fort, droit, sans trembler.'],
    en: ['Firm braking', 'On a clear road: strong, straight, no shake.'],
  },
  brake_noise: {
    fr: ['Freinage léger', 'Vitre ouverte : ni sifflement ni frottement.'],
    en: ['Light braking', 'Window down: no squeal or scraping.'],
  },
  suspension: {
    fr: ['Suspension', 'Sur un ralentisseur : ni claquement ni rebond.'],
    en: ['Suspension', 'Over a speed bump: no knock or bounce.'],
  },
  bearings: {
    fr: ['Roulements', 'Pas de ronflement qui change en virage.'],
    en: ['Wheel bearings', 'No hum that changes in bends.'],
  },
  vibration: {
    fr: ['Vibrations à vitesse stabilisée', 'Entre 80 et 110 km/h, là où c’est permis.'],
    en: ['Vibration at steady speed', 'Between 80 and 110 km/h, where allowed.'],
  },
  driver_aids: {
    fr: ['Régulateur et aides à la conduite', 'Régulateur, limiteur, maintien dans la voie.'],
    en: ['Cruise control and driver aids', 'Cruise, limiter, lane keeping.'],
  },
  running_state: {
    fr: ['Température moteur', 'Monte vers 90 °C, puis reste stable.'],
    en: ['Engine temperature', 'Climbs to about 90 °C, then holds.'],
    electric: {
      fr: ['Consommation et autonomie', 'L’autonomie baisse au rythme des kilomètres faits.'],
      en: ['Consumption and range', 'Range falls in step with the distance driven.'],
    },
  },
  restart: {
    fr: ['Redémarrage à chaud', 'Repart aussitôt ; le Stop & Start agit s’il existe.'],
    en: ['Hot restart', 'Starts at once; stop-start works if fitted.'],
    hybrid: {
      fr: ['Passage électrique-thermique', 'Sans à-coup ; la batterie se recharge au freinage.'],
      en: ['Electric to engine handover', 'No jolt; the battery charges when braking.'],
    },
    electric: {
      fr: ['Avertisseur piétons', 'Un son dehors sous 20 km/h, s’il en est équipé.'],
      en: ['Pedestrian warning', 'A sound outside below 20 km/h, if fitted.'],
    },
  },
  after_drive: {
    fr: ['Contrôle au retour', 'Dessous sec, pas d’odeur, pas de nouveau voyant.'],
    en: ['Check after the drive', 'Dry underneath, no smell, no new warning light.'],
  },
};
