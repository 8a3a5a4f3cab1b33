import type { CategoryWording } from '../wording';

export const engine: CategoryWording<'engine'> = {
  cold: {
    fr: ['Moteur froid à l’arrivée', 'Main sur le bloc : chaud, il peut cacher un défaut.'],
    en: ['Engine cold on arrival', 'A hand on the block: warmth can hide a fault.'],
    electric: {
      fr: ['Charge à l’arrivée', 'Notez le pourcentage et l’autonomie annoncée.'],
      en: ['Charge on arrival', 'Note the percentage and the range shown.'],
    },
  },
  bay: {
    fr: ['Aspect du compartiment', 'Un lavage récent peut masquer une fuite.'],
    en: ['Under the bonnet', 'A fresh wash can hide a leak.'],
  },
  lubricant_level: {
    fr: ['Niveau d’huile', 'À plat, entre les deux repères de la jauge.'],
    en: ['Oil level', 'On level ground, between the dipstick’s marks.'],
    electric: {
      fr: ['Étanchéité du réducteur', 'Carter et sorties de cardan secs.'],
      en: ['Reduction gear seals', 'The casing and driveshaft seals are dry.'],
    },
  },
  condition: {
    fr: ['État de l’huile', 'Jauge et bouchon : ni mayonnaise ni dépôt.'],
    en: ['Oil condition', 'Dipstick and cap: no emulsion or sludge.'],
    electric: {
      fr: ['Santé de la batterie (SoH)', 'À la valise, ou sur un certificat récent.'],
      en: ['Battery health (SoH)', 'With a scan tool, or from a recent certificate.'],
    },
  },
  casing: {
    fr: ['Fuites d’huile', 'Cache-culbuteurs, carter, sol sous la voiture.'],
    en: ['Oil leaks', 'Rocker cover, sump, the ground beneath.'],
    electric: {
      fr: ['Carter de la batterie', 'Par-dessous, sans toucher : ni choc ni déformation.'],
      en: ['Battery casing', 'From below, without touching: no dent or bulge.'],
    },
  },
  coolant: {
    fr: ['Liquide de refroidissement', 'À froid : au niveau, limpide, sans gras.'],
    en: ['Coolant', 'Cold: up to the mark, clear, not greasy.'],
  },
  hoses: {
    fr: ['Durites', 'Souples, sans trace sèche aux colliers.'],
    en: ['Coolant hoses', 'Supple, with no dried trace at the clips.'],
  },
  radiator: {
    fr: ['Radiateur et ventilateur', 'Ailettes droites, angles secs, pales entières.'],
    en: ['Radiator and fan', 'Straight fins, dry corners, whole blades.'],
  },
  brake_fluid: {
    fr: ['Liquide de frein', 'Au niveau et clair ; au testeur si possible.'],
    en: ['Brake fluid', 'Up to the mark and clear; use a tester if you can.'],
  },
  brake_lines: {
    fr: ['Canalisations de frein', 'Du bloc ABS aux flexibles : secs et sains.'],
    en: ['Brake lines', 'From the ABS unit to the hoses: dry and sound.'],
  },
  battery: {
    fr: ['Batterie 12 V', 'Tension au repos, tout éteint.'],
    en: ['12 V battery', 'Resting voltage, with everything off.'],
  },
  terminals: {
    fr: ['Cosses et masses', 'Serrées, sans sulfate ; batterie bridée.'],
    en: ['Terminals and earths', 'Tight and clean; the battery is clamped.'],
  },
  wiring: {
    fr: ['Faisceau et fusibles', 'Ni scotch, ni domino, ni boîtier ajouté.'],
    en: ['Wiring and fuses', 'No tape, terminal blocks or added boxes.'],
  },
  drive: {
    fr: ['Courroie d’accessoires', 'Stries sans craquelure, tension correcte.'],
    en: ['Auxiliary belt', 'Ribs without cracks, properly tensioned.'],
    electric: {
      fr: ['Onduleur et chargeur embarqué', 'À l’œil : boîtiers intacts, sans trace de chauffe.'],
      en: ['Inverter and on-board charger', 'By eye: casings intact, no sign of heat.'],
    },
  },
  inner_wear: {
    fr: ['Distribution visible', 'Carter sec ; courroie humide vue par le bouchon.'],
    en: ['Visible timing drive', 'A dry cover; a wet belt seen through the filler.'],
    electric: {
      fr: ['Câbles de recharge', 'Type 2 et domestique : gaines et fiches intactes.'],
      en: ['Charging cables', 'Type 2 and household: sound sheaths and plugs.'],
    },
  },
  mounts: {
    fr: ['Supports moteur', 'Caoutchoucs ni fendus ni affaissés.'],
    en: ['Motor mounts', 'Rubbers neither split nor sunk.'],
  },
  air: {
    fr: ['Filtre à air et admission', 'Filtre propre, conduits entiers et serrés.'],
    en: ['Air filter and intake', 'A clean filter; ducts whole and tight.'],
    electric: {
      fr: ['Refroidissement de la batterie', 'Grilles et conduits dégagés.'],
      en: ['Battery cooling', 'Grilles and ducts are clear.'],
    },
  },
  power_path: {
    fr: ['Turbo et ses conduits', 'Raccords sans huile, durites sans fente.'],
    en: ['Turbo and its pipes', 'No oil at the joints, no split in the hoses.'],
    electric: {
      fr: ['Câbles haute tension', 'Gaines orange intactes. N’y touchez pas.'],
      en: ['High-voltage cables', 'Orange sheaths intact. Do not touch them.'],
    },
    hybrid: {
      fr: ['Câbles haute tension', 'Gaines orange intactes. N’y touchez pas.'],
      en: ['High-voltage cables', 'Orange sheaths intact. Do not touch them.'],
    },
  },
  supply: {
    fr: ['Injection et bobines', 'Rampe sèche, sans odeur d’essence.'],
    en: ['Injection and coils', 'A dry rail, with no smell of petrol.'],
    diesel: {
      fr: ['Injecteurs et pompe', 'Puits d’injecteurs secs, sans calamine.'],
      en: ['Injectors and pump', 'Dry injector wells, with no carbon.'],
    },
    electric: {
      fr: ['Moteur électrique', 'Carter et connecteurs, à l’œil.'],
      en: ['Electric motor', 'Casing and connectors, by eye.'],
    },
  },
  gearbox: {
    fr: ['Étanchéité de la boîte', 'Jonction moteur-boîte et sorties de cardan.'],
    en: ['Gearbox seals', 'The bell housing and driveshaft seals.'],
    electric: {
      fr: ['Cardans', 'Soufflets côté réducteur ; pas de jeu à la main.'],
      en: ['Driveshafts', 'Inner gaiters; no play by hand.'],
    },
  },
  underside: {
    fr: ['Ligne d’échappement', 'Catalyseur présent, sans soudure ; fixations saines.'],
    en: ['Exhaust system', 'Catalyst there and unwelded; sound hangers.'],
    diesel: {
      fr: ['Échappement et filtre à particules', 'FAP présent, sans soudure ; sortie sans suie.'],
      en: ['Exhaust and particulate filter', 'The DPF is there, unwelded; no soot at the tip.'],
    },
    electric: {
      fr: ['Protections sous caisse', 'Plaques de la batterie présentes et fixées.'],
      en: ['Underbody shields', 'The battery’s shields are there and fastened.'],
    },
  },
  washer: {
    fr: ['Réservoir de lave-glace', 'Rempli, sans fuite.'],
    en: ['Washer bottle', 'Filled, with no leak.'],
  },
};
