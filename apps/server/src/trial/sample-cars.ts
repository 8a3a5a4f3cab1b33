import { randomUUID } from 'node:crypto';
import type { AnswerChange, Vehicle } from '@vigie/api';
import { checklistFor, CURRENT_CHECKLIST_VERSION, type Answer, type Opinion } from '@vigie/domain';

/** How far a sample booking has gone. */
type Stage =
  | 'requested'
  | 'declined'
  | 'cancelled'
  | 'accepted'
  | 'inspecting'
  | 'reported'
  | 'priced'
  | 'confirmed';

export interface SampleCar {
  vehicle: Vehicle;
  town: string;
  askingCents: number;
  stage: Stage;
  daysAgo: number;
  opinion?: Opinion;
  negotiatedCents?: number;
  cardDeclines?: true;
  claimed?: true;
  question?: readonly [asked: string, reply: string];
}

function car(name: string, year: number, mileageKm: number, more: Partial<Vehicle> = {}): Vehicle {
  const [make = '', model = ''] = name.split(' ');
  return {
    make,
    model,
    year,
    mileageKm,
    fuel: 'petrol',
    gearbox: 'manual',
    engine: null,
    vin: null,
    plate: null,
    listingUrl: null,
    ...more,
  };
}

/** Oldest first. Plates in ZZ have not been issued. */
export const SAMPLE_CARS: readonly SampleCar[] = [
  {
    vehicle: car('Nissan Qashqai', 2018, 91_000),
    town: 'Yvetot',
    askingCents: 14_800_00,
    stage: 'confirmed',
    negotiatedCents: 13_700_00,
    claimed: true,
    daysAgo: 75,
  },
  {
    vehicle: car('Ford Fiesta', 2015, 104_000),
    town: 'Fécamp',
    askingCents: 6200_00,
    stage: 'declined',
    daysAgo: 24,
  },
  {
    vehicle: car('Fiat 500', 2017, 61_000),
    town: 'Honfleur',
    askingCents: 7900_00,
    stage: 'cancelled',
    daysAgo: 21,
  },
  {
    vehicle: car('Citroën C3', 2016, 142_000),
    town: 'Bolbec',
    askingCents: 5900_00,
    stage: 'reported',
    opinion: 'unfavourable',
    daysAgo: 16,
  },
  {
    vehicle: car('Renault Clio', 2019, 58_000),
    town: 'Le Havre',
    askingCents: 11_400_00,
    stage: 'confirmed',
    negotiatedCents: 10_750_00,
    daysAgo: 11,
  },
  {
    vehicle: car('Skoda Fabia', 2018, 79_000),
    town: 'Lillebonne',
    askingCents: 9300_00,
    stage: 'confirmed',
    negotiatedCents: 8900_00,
    cardDeclines: true,
    daysAgo: 6,
  },
  {
    vehicle: car('Volkswagen Golf', 2017, 121_000, { fuel: 'diesel' }),
    town: 'Étretat',
    askingCents: 13_500_00,
    stage: 'reported',
    daysAgo: 5,
  },
  {
    vehicle: car('Peugeot 308', 2018, 96_400, { plate: 'ZZ-123-ZZ' }),
    town: 'Le Havre',
    askingCents: 10_000_00,
    stage: 'priced',
    negotiatedCents: 9200_00,
    question: [
      'A-t-elle tracté une caravane ?',
      'Aucune trace d’attelage, et l’embrayage est sain.',
    ],
    daysAgo: 4,
  },
  {
    vehicle: car('Toyota Yaris', 2020, 47_000, { fuel: 'hybrid', gearbox: 'automatic' }),
    town: 'Sainte-Adresse',
    askingCents: 15_900_00,
    question: ['A-t-elle servi de taxi ?', 'Rien ne l’indique.'],
    stage: 'inspecting',
    daysAgo: 1,
  },
  {
    vehicle: car('Renault Zoé', 2020, 39_000, { fuel: 'electric', gearbox: 'automatic' }),
    town: 'Rouen',
    askingCents: 9490_00,
    stage: 'accepted',
    daysAgo: 0,
  },
  {
    vehicle: car('Dacia Duster', 2019, 88_000, { fuel: 'diesel' }),
    town: 'Montivilliers',
    askingCents: 12_900_00,
    stage: 'requested',
    daysAgo: 0,
  },
];

export const SUMMARIES: Record<Opinion, string> = {
  favourable: 'Voiture saine et suivie. Deux pneus avant à prévoir, à faire valoir sur le prix.',
  unfavourable:
    'L’avant a été réparé après un choc que le vendeur ne déclare pas, et le longeron est ressoudé. Je vous déconseille cet achat.',
};

const USUAL: Record<string, Partial<Answer>> = {
  'tyres.tread_front_left': { result: 'defect', findings: ['below_limit'], reading: 1.4 },
  'tyres.tread_front_right': { result: 'warning', findings: ['inner_wear'], reading: 2.5 },
  'tyres.tread_rear_left': { reading: 5.5 },
  'tyres.tread_rear_right': { reading: 5.5 },
  'admin.major_service': { result: 'warning', findings: ['no_invoice'] },
  'body.door_rear_right': { result: 'warning', findings: ['scratched'], note: '8 cm, sans choc.' },
  'engine.battery': { reading: 12.6 },
  'systems.sunroof': { result: 'not_checked', findings: ['not_fitted'] },
};

const CRASHED: Record<string, Partial<Answer>> = {
  'body.front_structure': { result: 'defect', findings: ['welded', 'accident_repair'] },
  'body.bonnet': { result: 'warning', findings: ['repainted', 'bolts_turned'] },
  'road_test.tracking': { result: 'defect', findings: ['pulls'], note: 'Nettement à droite.' },
};

export function sampleAnswers({ vehicle, opinion }: SampleCar): AnswerChange[] {
  const revision = { deviceId: randomUUID(), count: 1 };
  return checklistFor(CURRENT_CHECKLIST_VERSION, vehicle).map(({ code }) => ({
    code,
    result: 'ok',
    findings: [],
    reading: code === 'admin.odometer' ? vehicle.mileageKm : null,
    note: '',
    ...USUAL[code],
    ...(opinion === 'unfavourable' && CRASHED[code]),
    revision,
    replaces: null,
  }));
}
