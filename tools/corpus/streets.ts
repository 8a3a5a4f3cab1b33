import { join } from 'node:path';
import { distanceKm } from '@vigie/domain';
import fc from 'fast-check';
import { migrate } from '../../apps/server/src/infra/database/migrate';
import { openPglite } from '../../apps/server/src/infra/database/pglite';
import {
  findPlaces,
  importAddresses,
  readAddressFile,
  type Address,
} from '../../apps/server/src/modules/places';
import { score, type Score } from './score-sheet';

const plain = (text: string): string =>
  text.normalize('NFD').replace(/\p{M}/gu, '').replace(/['’-]/g, ' ');
const short = (name: string): string =>
  name
    .replace(/^Avenue/, 'av.')
    .replace(/^Boulevard/, 'bd')
    .replace(/^Place/, 'pl')
    .replace(/Saint(e?)-/, 'St$1 ')
    .replace('Faubourg', 'fbg');
const slipped = (name: string): string => name.replace(/(\p{L}{4})\p{L}(\p{L}{2,})$/u, '$1$2');

const WAYS_TO_TYPE: readonly ((address: Address) => string)[] = [
  ({ number, name, postcode }) => `${number} ${name}, ${postcode} Paris`,
  ({ number, name }) => plain(`${number} ${name} paris`).toLowerCase(),
  ({ number, name, postcode }) =>
    plain(`${number}, ${name} ${postcode} PARIS FRANCE`).toUpperCase(),
  ({ number, name, postcode }) => `${number.replace(' ', '')} ${short(name)} ${postcode}`,
  ({ number, name, postcode }) => `${postcode} Paris, ${number} ${name}`,
  ({ number, name, inseeCode }) => `${number} ${short(name)} Paris ${Number(inseeCode.slice(3))}e`,
  ({ number, name, postcode }) => `${name} ${number}, ${postcode} Paris`,
  ({ number, name }) => `${number} ${slipped(name)} à Paris`,
];

/** Loads Paris, then looks for a seeded sample of its addresses, each retyped in one of those ways. */
export async function scoreStreets(folder: string): Promise<Score> {
  const file = join(folder, 'adresses-75.csv.gz');
  const engine = await openPglite({});
  await migrate(engine.db);
  await importAddresses(engine.db, file, () => undefined);

  const all: Address[] = [];
  for await (const address of readAddressFile(file)) if (address) all.push(address);
  const picks = fc.sample(fc.noBias(fc.nat(all.length - 1)), { seed: 1, numRuns: 1000 });

  const misses: (string | null)[] = [];
  for (const [turn, address] of picks.flatMap((pick) => all[pick] ?? []).entries()) {
    const typed = WAYS_TO_TYPE[turn % WAYS_TO_TYPE.length]?.(address) ?? '';
    const [first] = (await findPlaces(engine.db, typed)).places;
    const isNear = first !== undefined && distanceKm(first, address) <= 0.05;
    misses.push(isNear ? null : `${typed}: ${first?.street ?? ''}, ${first?.label ?? 'nothing'}`);
  }
  await engine.close();
  return score('Paris addresses within 50 m', 0.98, misses, (miss) => miss);
}
