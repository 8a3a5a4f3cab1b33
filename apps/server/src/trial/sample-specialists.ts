import { randomUUID } from 'node:crypto';
import { after, DAY_MS, vatNumberOf } from '@vigie/domain';
import type { Transaction } from '../infra/context';
import { createUser } from '../modules/accounts';
import { allCommunes, communeOf } from '../modules/places';
import { BACKGROUNDS, FIRST_NAMES, LAST_NAMES, REVIEWS } from './sample-words';

type Commune = ReturnType<typeof allCommunes>[number];

const SAMPLE_TOWN = '76351';
/** Around Le Havre, where the sample bookings are. The first is the sample specialist's base. */
const NEAR_SAMPLE_TOWN = ['76341', '76447', '76305', '76384', '14333'];
/** Well formed, in a range that is not issued. */
const SIRET = '00000001800002';
const TOWNS_PER_DEPARTMENT = 3;
const RATES_BP = [1000, 1200, 800, 1500, 1250, 900, 2000];
const RADII_KM = [80, 60, 100, 50, 120];
const HOURS = [
  [9, 11, 14, 16],
  [8, 10, 14, 17],
  [10, 13, 15, 18],
];

function pick<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** The largest towns of every department, overseas included. */
function bases(): Commune[] {
  const communes = allCommunes().sort((a, b) => b.population - a.population);
  const taken = new Map<string, number>();
  const largest = communes.filter(({ departmentCode, population }) => {
    taken.set(departmentCode, (taken.get(departmentCode) ?? 0) + 1);
    return population > 1000 && (taken.get(departmentCode) ?? 0) <= TOWNS_PER_DEPARTMENT;
  });
  const near = NEAR_SAMPLE_TOWN.flatMap((code) => communes.filter((c) => c.inseeCode === code));
  return [...near, ...largest.filter(({ inseeCode }) => inseeCode !== SAMPLE_TOWN)];
}

/** Answers with their ids: first the sample specialist, then their neighbours. */
export async function addSampleSpecialists(tx: Transaction): Promise<string[]> {
  const ids: string[] = [];
  for (const [index, base] of bases().entries()) ids.push(await addSpecialist(tx, base, index));
  return ids;
}

async function addSpecialist(tx: Transaction, base: Commune, index: number): Promise<string> {
  const commune = communeOf(base);
  const { postcode, label, timeZone } = commune;
  const firstName = index === 0 ? 'Karim' : pick(FIRST_NAMES, index - 1);
  const lastName = index === 0 ? 'Benali' : pick(LAST_NAMES, index - 1);
  const { id: userId } = await createUser(tx, {
    firstName,
    lastName,
    role: 'specialist',
    language: 'fr',
    email: `specialist-${index}@sample.invalid`,
    // 06 39 98 is set aside for fiction.
    phone: `+3363998${String(index).padStart(4, '0')}`,
    billingAddress: { street: '1 rue de l’Exemple', postcode, city: label },
  });

  const reviews = sampleReviews(index, tx.clock.now());
  const days = index % 4 === 3 ? [2, 4, 5, 6] : [0, 1, 2, 3, 4, 5];
  await tx.db
    .insertInto('specialistProfiles')
    .values({
      ...pick(BACKGROUNDS, index),
      userId,
      status: 'approved',
      fictional: true,
      experienceYears: 3 + ((11 + index * 7) % 26),
      rateBp: pick(RATES_BP, index),
      radiusKm: pick(RADII_KM, index),
      baseLat: base.lat,
      baseLng: base.lng,
      commune,
      timeZone,
      weeklySlots: days.flatMap((day) => pick(HOURS, index).map((hour) => (day * 24 + hour) * 60)),
      siret: SIRET,
      mandateAcceptedAt: tx.clock.now(),
      legalName: `${firstName} ${lastName} (personne fictive)`,
      soleTrader: true,
      vatNumber: index % 2 === 0 ? vatNumberOf(SIRET) : null,
      paymentAccountId: `local_${randomUUID()}`,
    })
    .execute();
  if (reviews.length > 0) {
    const rows = reviews.map((review) => ({ ...review, specialistId: userId }));
    await tx.db.insertInto('reviews').values(rows).execute();
  }
  return userId;
}

interface SampleReview {
  author: string;
  rating: number;
  comment: string;
  inspectedAt: Date;
  createdAt: Date;
}

function sampleReviews(index: number, now: Date): SampleReview[] {
  const count = index % 7 === 2 ? 0 : 3 + ((4 + index * 5) % 9);
  return Array.from({ length: count }, (_, nth) => {
    const [rating, comment] = pick(REVIEWS, index + nth * 3);
    const createdAt = after(now, -(9 + nth * 23 + (index % 11)) * DAY_MS);
    const author = `${pick(FIRST_NAMES, index + nth * 5 + 2)} ${pick(LAST_NAMES, index + nth).charAt(0)}.`;
    return { author, rating, comment, createdAt, inspectedAt: after(createdAt, -2 * DAY_MS) };
  });
}
