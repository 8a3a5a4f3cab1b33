import type { CategoryWording } from '../wording';

export const staticTest: CategoryWording<'static_test'> = {
  fault_codes: {
    fr: ['Codes défaut', 'À la valise, avant de démarrer. N’effacez rien.'],
    en: ['Fault codes', 'With a scan tool, before starting. Clear nothing.'],
  },
  start: {
    fr: ['Démarrage à froid', 'Du premier coup, sans accélérer.'],
    en: ['Cold start', 'First time, without the accelerator.'],
    diesel: {
      fr: [
        'Préchauffage et démarrage à froid',
        'Le voyant s’éteint, le moteur part du premier coup.',
      ],
      en: ['Glow plugs and cold start', 'The light goes out, and it starts first time.'],
    },
    hybrid: {
      fr: ['Mise en route à froid', 'Voyant READY, puis forcez le thermique à démarrer.'],
      en: ['Cold start-up', 'READY shows; then make the engine start.'],
    },
    electric: {
      fr: ['Mise en route', 'Voyant READY immédiat, sans message.'],
      en: ['Start-up', 'READY shows at once, with no message.'],
    },
  },
  first_noises: {
    fr: ['Bruits moteur à froid', 'Capot ouvert : chaîne, poussoirs, galets.'],
    en: ['Cold engine noises', 'Bonnet up: chain, tappets, pulleys.'],
    electric: {
      fr: ['Bruits des pompes', 'Capot ouvert : pompes et ventilateur réguliers.'],
      en: ['Pump noises', 'Bonnet up: pumps and fan run evenly.'],
    },
  },
  output: {
    fr: ['Fumées', 'Au démarrage, puis sur un coup d’accélérateur.'],
    en: ['Exhaust smoke', 'On starting, then on a blip of the throttle.'],
    electric: {
      fr: ['Essai de recharge', 'Branchez : la charge démarre, le câble se verrouille.'],
      en: ['Charging test', 'Plug in: charging starts, and the cable locks.'],
    },
  },
  warning_lights: {
    fr: ['Voyants une fois en marche', 'Tous s’éteignent ; aucun message d’alerte.'],
    en: ['Warning lights once running', 'All go out; no alert message.'],
  },
  steadiness: {
    fr: ['Ralenti', 'Régulier, et revient sans à-coup.'],
    en: ['Idle', 'Steady, and settles back smoothly.'],
    electric: {
      fr: ['Équilibre des cellules', 'À la valise : écart de tension entre cellules.'],
      en: ['Cell balance', 'With a scan tool: the voltage spread between cells.'],
    },
  },
  charging: {
    fr: ['Charge de la batterie 12 V', 'Aux bornes, en marche, phares allumés.'],
    en: ['12 V charging', 'At the terminals, running, with headlamps on.'],
  },
  energy_system: {
    fr: ['Dépollution', 'À la valise : autotests terminés, sondes actives.'],
    en: ['Emission controls', 'With a scan tool: self-tests complete, sensors live.'],
    diesel: {
      fr: ['FAP, EGR et AdBlue', 'À la valise : charge en suie ; goulot sans cristaux.'],
      en: ['DPF, EGR and AdBlue', 'With a scan tool: soot load; no crystals at the filler.'],
    },
    hybrid: {
      fr: ['Santé de la batterie hybride', 'À la valise, ou sur un bilan récent de la marque.'],
      en: ['Hybrid battery health', 'With a scan tool, or from the maker’s recent check.'],
    },
    electric: {
      fr: ['Recharge rapide', 'À la valise : historique et défauts d’isolement.'],
      en: ['Rapid charging', 'With a scan tool: history and insulation faults.'],
    },
  },
  engagement: {
    fr: ['Embrayage à l’arrêt', 'Pédale douce, sans bruit de butée ni de volant moteur.'],
    en: ['Clutch at rest', 'A smooth pedal; no bearing or flywheel noise.'],
    automatic: {
      fr: ['Sélecteur de marche', 'Pied sur le frein : D et R s’engagent sans choc.'],
      en: ['Drive selector', 'Foot on the brake: D and R engage without a jolt.'],
    },
  },
  steering: {
    fr: ['Direction assistée', 'De butée à butée, sans point dur.'],
    en: ['Power steering', 'Lock to lock, with no stiff spot.'],
  },
  brake_pedal: {
    fr: ['Pédale de frein', 'Ferme ; ne s’enfonce pas en 20 secondes d’appui.'],
    en: ['Brake pedal', 'Firm; does not sink in 20 seconds of pressure.'],
  },
  parking_brake: {
    fr: ['Frein de stationnement', 'Retient la voiture, se libère entièrement.'],
    en: ['Parking brake', 'Holds the car, and lets go fully.'],
  },
  air_conditioning: {
    fr: ['Climatisation', 'Air bien froid en deux minutes.'],
    en: ['Air conditioning', 'Properly cold within two minutes.'],
  },
  heating: {
    fr: ['Chauffage', 'Air chaud des deux côtés, sans buée grasse.'],
    en: ['Heating', 'Warm air on both sides, with no greasy mist.'],
  },
};
