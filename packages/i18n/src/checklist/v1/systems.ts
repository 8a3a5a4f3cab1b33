import type { CategoryWording } from '../wording';

export const systems: CategoryWording<'systems'> = {
  locking: {
    fr: ['Verrouillage centralisé', 'Chaque porte et le coffre, à la télécommande.'],
    en: ['Central locking', 'Every door and the boot, with the remote.'],
  },
  windows: {
    fr: ['Lève-vitres', 'Chacun, de sa porte et de celle du conducteur.'],
    en: ['Electric windows', 'Each one, from its own door and the driver’s.'],
  },
  mirrors: {
    fr: ['Réglage des rétroviseurs', 'Quatre directions, rabattage, dégivrage.'],
    en: ['Mirror adjustment', 'Four directions, folding, heating.'],
  },
  wipers: {
    fr: ['Essuie-glaces', 'Toutes les vitesses, avant et arrière, sans trace.'],
    en: ['Wipers', 'Every speed, front and rear, without streaks.'],
  },
  washers: {
    fr: ['Lave-glaces', 'Jets avant et arrière bien orientés.'],
    en: ['Screen washers', 'Front and rear jets are well aimed.'],
  },
  horn: {
    fr: ['Avertisseur', 'Franc, sur toute la surface de la commande.'],
    en: ['Horn', 'Clear, wherever the pad is pressed.'],
  },
  cluster: {
    fr: ['Combiné d’instruments', 'Aiguilles, affichage et éclairage.'],
    en: ['Instrument cluster', 'Needles, display and lighting.'],
  },
  bulb_check: {
    fr: ['Voyants à la mise du contact', 'Airbag, ABS et moteur doivent s’allumer.'],
    en: ['Warning lights at ignition', 'Airbag, ABS and engine lights must come on.'],
  },
  infotainment: {
    fr: ['Écran et navigation', 'Tactile partout, GPS localisé, compte dissocié.'],
    en: ['Screen and navigation', 'Touch works all over, GPS locks, account unlinked.'],
  },
  audio: {
    fr: ['Radio et Bluetooth', 'Chaque haut-parleur ; appairez votre téléphone.'],
    en: ['Radio and Bluetooth', 'Every speaker; pair your phone.'],
  },
  sockets: {
    fr: ['Prises USB et 12 V', 'Branchez un téléphone sur chacune.'],
    en: ['USB and 12 V sockets', 'Plug a phone into each.'],
  },
  wheel_controls: {
    fr: ['Commandes au volant', 'Chaque bouton et chaque commodo.'],
    en: ['Steering wheel controls', 'Every button and every stalk.'],
  },
  blower: {
    fr: ['Ventilation', 'Toutes les vitesses et toutes les sorties.'],
    en: ['Blower', 'Every speed and every vent.'],
  },
  demister: {
    fr: ['Dégivrage de la lunette', 'Elle tiédit ; aucun filament coupé.'],
    en: ['Rear demister', 'It warms up; no broken element.'],
  },
  parking_aids: {
    fr: ['Radars et caméra de recul', 'Passez la main devant chaque capteur.'],
    en: ['Parking sensors and camera', 'Pass a hand in front of each sensor.'],
  },
  sunroof: {
    fr: ['Toit ouvrant ou vitré', 'Course complète, store, joints.'],
    en: ['Sunroof or glass roof', 'Full travel, blind, seals.'],
  },
};
