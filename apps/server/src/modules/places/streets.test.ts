import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { beforeAll, describe, expect, it } from 'vitest';
import { importAddresses } from '.';
import { useServer } from '../../../test/harness';

const vigie = useServer();

// Made-up addresses, in the official files' shape.
const FILE = `id;numero;rep;nom_voie;code_postal;code_insee;lon;lat
a;2;;Avenue du Général Fictif;01000;01053;5.2201;46.2001
b;2;bis;Avenue du Général Fictif;01000;01053;5.2202;46.2002
c;40;;Avenue du Général Fictif;01000;01053;5.2240;46.2040
d;7;;Rue du 8 Mai 1945;01000;01053;5.2307;46.2107
e;9;;Rue des Écoliers, côté cour;01000;01344;5.1909;46.2009
`;

async function load(content) {
  const path = join(vigie.folder, randomUUID());
  await writeFile(path, content);
  return importAddresses(vigie.db, path, () => undefined);
}
const streets = () => vigie.db.selectFrom('streets').selectAll().orderBy('name').execute();
const first = async (q) => (await vigie.anyone.searchPlaces({ q })).places[0];

let loaded;
beforeAll(async () => {
  await load(gzipSync(FILE));
  loaded = await streets();
});

describe('with streets loaded, a search', () => {
  it.each([
    ['2 avenue du Général Fictif, Bourg-en-Bresse', '2 Avenue du Général Fictif', 46.2001],
    ['2B av gal fictif 01000', '2 b Avenue du Général Fictif', 46.2002],
    ['bourg en bresse, avenue du general fictf 40', '40 Avenue du Général Fictif', 46.204],
    ['38 avenue Fictif Bourg en Bresse', '38 Avenue du Général Fictif', 46.204],
    ['rue du 8 mai 1945, Bourg-en-Bresse', 'Rue du 8 Mai 1945', 46.2107],
    ['9 rue des ecoliers 01000', '9 Rue des Écoliers, côté cour', 46.2009],
  ])('finds %j', async (q, street, lat) => {
    expect(await first(q)).toMatchObject({ street, lat });
  });

  it('keeps an unknown street in its own town, even if the next town has it', async () => {
    expect(await first('9 rue des Écoliers, Bourg-en-Bresse')).toMatchObject({
      inseeCode: '01053',
      street: '9 rue des Écoliers',
    });
  });

  it('gives a pin its nearest address, if one is near', async () => {
    expect(await vigie.anyone.getPlaceAt({ lat: 46.2041, lng: 5.2241 })).toMatchObject({
      street: '40 Avenue du Général Fictif',
      lat: 46.2041,
    });
    expect((await vigie.anyone.getPlaceAt({ lat: 46.25, lng: 5.25 })).street).toBeNull();
  });
});

describe('an address file', () => {
  it.each([
    ['loaded again', FILE],
    ['its lines end in different ways', FILE.replace('\n', '\r\n')],
    [
      'saved by a French spreadsheet',
      `\ufeff${FILE.replaceAll('.', ',').replaceAll(';01', ';1').replaceAll('\n', '\r\n')};;;;;;;\r\n`,
    ],
    [
      'saved by an English one',
      FILE.replace(/Rue des Écoliers, côté cour/, '"$&"').replaceAll(';', ','),
    ],
  ])('gives the same streets when %s', async (_, content) => {
    expect(await load(content)).toEqual({ addresses: 5, skipped: 0 });
    expect(await streets()).toEqual(loaded);
  });

  it.each([
    ['a line cut short', FILE.slice(0, -20), /line 6: Invalid Record Length/],
    ['a mangled latitude', FILE.replace('46.2040', '462040'), /line 4: lat is "462040"/],
    [
      'its coordinates swapped',
      FILE.replace('lon;lat', 'lat;lon'),
      /line 2: lat and lon are nowhere near Bourg-en-Bresse/,
    ],
    ['Windows accents', Buffer.from(FILE, 'latin1'), /line 2: the accents are not in UTF-8/],
    ['a column missing', FILE.replace('code_insee', 'insee'), /line 1: .* lacks code_insee/],
    ['half its download', gzipSync(FILE).subarray(0, 120), /unexpected end of file/],
  ])('changes nothing and names the cause with %s', async (_, content, cause) => {
    await expect(load(content)).rejects.toThrow(cause);
    expect(await streets()).toEqual(loaded);
  });
});
