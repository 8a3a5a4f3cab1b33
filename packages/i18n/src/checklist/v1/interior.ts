import type { CategoryWording } from '../wording';

export const interior: CategoryWording<'interior'> = {
  smell: {
    fr: ['Odeurs', 'Dès l’ouverture : tabac, moisi, parfum qui masque.'],
    en: ['Smell', 'On first opening: smoke, mould, masking scent.'],
  },
  damp: {
    fr: ['Humidité des moquettes', 'La main sous les tapis, aux quatre places.'],
    en: ['Damp in the carpets', 'A hand under the mats, at all four seats.'],
  },
  driver_seat: {
    fr: ['Siège conducteur', 'Bourrelet, mousse et coutures.'],
    en: ['Driver’s seat', 'Bolster, foam and stitching.'],
  },
  passenger_seat: {
    fr: ['Siège passager', 'Assise, dossier et appui-tête.'],
    en: ['Passenger seat', 'Cushion, backrest and headrest.'],
  },
  seat_adjustment: {
    fr: ['Réglages des sièges', 'Glissières, dossiers, hauteur ; chauffage s’il existe.'],
    en: ['Seat adjustment', 'Runners, backrests, height; heating if fitted.'],
  },
  rear_seats: {
    fr: ['Banquette arrière', 'Se rabat et se verrouille ; Isofix accessibles.'],
    en: ['Rear seats', 'They fold and latch; Isofix points are clear.'],
  },
  belts: {
    fr: ['Ceintures', 'Déroulez tout, tirez d’un coup sec, bouclez.'],
    en: ['Seat belts', 'Pull right out, tug sharply, buckle up.'],
  },
  airbags: {
    fr: ['Caches d’airbags', 'Volant, planche et sièges : ni collage ni teinte autre.'],
    en: ['Airbag covers', 'Wheel, dash and seats: no glue or odd shade.'],
  },
  controls_wear: {
    fr: ['Volant, levier et pédales', 'Une usure qui correspond au kilométrage.'],
    en: ['Wheel, lever and pedals', 'Wear that fits the mileage.'],
  },
  dashboard: {
    fr: ['Planche de bord et console', 'Aérateurs, boîte à gants, rangements.'],
    en: ['Dashboard and console', 'Vents, glovebox, cubbies.'],
  },
  door_trim: {
    fr: ['Garnitures de portes', 'Poignées, accoudoirs, sécurité enfant.'],
    en: ['Door trim', 'Handles, armrests, child locks.'],
  },
  headlining: {
    fr: ['Ciel de toit et plafonniers', 'Tendu, sans auréole ; pare-soleil et lampes.'],
    en: ['Headlining and lamps', 'Taut, with no water mark; visors and lamps.'],
  },
  boot: {
    fr: ['Coffre', 'Tapis, plage arrière, éclairage.'],
    en: ['Boot', 'Carpet, parcel shelf, light.'],
  },
  safety_kit: {
    fr: ['Gilet et triangle', 'Obligatoires ; le gilet à portée de main.'],
    en: ['Vest and triangle', 'Both are required; the vest within reach.'],
  },
};
