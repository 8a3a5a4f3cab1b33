import { readFileSync } from 'node:fs';
import type { Point } from '@vigie/domain';
import { keyOf, wordsOf, type Word } from './words';

export interface Commune extends Point {
  inseeCode: string;
  name: string;
  postcodes: string[];
  population: number;
  departmentCode: string;
  department: string;
  /** For an arrondissement of Paris, Lyon or Marseille: the city's code. */
  cityCode: string | null;
}

/** One way of calling a commune. */
export interface Name {
  key: string;
  commune: Commune;
  /** `short` is the name without its article: "Havre". */
  kind: 'official' | 'short' | 'former';
  text: string;
}

export interface Tables {
  byCode: Map<string, Commune>;
  byPostcode: Map<string, Commune[]>;
  byKey: Map<string, Name[]>;
  /** The codes of the arrondissements of Paris, Lyon and Marseille, by their city's. */
  arrondissements: Map<string, string[]>;
  /** In alphabetical order, for prefixes. */
  keys: string[];
  keysByLength: Map<number, string[]>;
  /** The code of each department, by the key of its name. */
  departments: Map<string, string>;
  /** The population of each place abroad, by the key of its name. */
  abroad: Map<string, number>;
}

const ARTICLES = ['le', 'la', 'les', 'l'];

function rowsOf(table: string): string[][] {
  const text = readFileSync(new URL(`data/${table}.tsv`, import.meta.url), 'utf8');
  return text
    .trimEnd()
    .split('\n')
    .map((line) => line.split('\t'));
}

function add<Key, Value>(map: Map<Key, Value[]>, key: Key, value: Value): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

function load(): Tables {
  const departments = new Map(rowsOf('departments') as [string, string][]);
  const byCode: Tables['byCode'] = new Map();
  const byPostcode: Tables['byPostcode'] = new Map();
  const byKey: Tables['byKey'] = new Map();
  const arrondissements: Tables['arrondissements'] = new Map();

  function addName(words: Word[], name: Omit<Name, 'key'>): void {
    const key = keyOf(words);
    add(byKey, key, { ...name, key });
  }

  for (const row of rowsOf('communes')) {
    const [inseeCode = '', name = '', postcodes = '', population, lat, lng, , city, former] = row;
    const departmentCode = inseeCode.slice(0, /^9[78]/.test(inseeCode) ? 3 : 2);
    const commune: Commune = {
      inseeCode,
      name,
      postcodes: postcodes.split(' '),
      population: Number(population),
      lat: Number(lat),
      lng: Number(lng),
      departmentCode,
      department: departments.get(departmentCode) ?? '',
      cityCode: city || null,
    };
    byCode.set(inseeCode, commune);
    if (city) add(arrondissements, city, inseeCode);
    for (const postcode of commune.postcodes) add(byPostcode, postcode, commune);

    const words = wordsOf(name);
    addName(words, { commune, kind: 'official', text: name });
    if (ARTICLES.includes(words[0]?.text ?? '')) {
      addName(words.slice(1), { commune, kind: 'short', text: name });
    }
    for (const text of former?.split('|') ?? [])
      addName(wordsOf(text), { commune, kind: 'former', text });
  }

  // Half of a merged commune's double name is still what its people say, and the source may lack it.
  for (const commune of byCode.values()) {
    const half = /^(?!Saint)\p{L}{4,}-(\p{Lu}\p{L}{7,})$/u.exec(commune.name)?.[1];
    if (half && !byKey.has(keyOf(wordsOf(half))))
      addName(wordsOf(half), { commune, kind: 'short', text: commune.name });
  }

  const keys = [...byKey.keys()].sort();
  const keysByLength: Tables['keysByLength'] = new Map();
  for (const key of keys) add(keysByLength, key.length, key);

  return {
    byCode,
    byPostcode,
    byKey,
    arrondissements,
    keys,
    keysByLength,
    departments: new Map([...departments].map(([code, name]) => [keyOf(wordsOf(name)), code])),
    abroad: new Map(rowsOf('abroad').map(([key = '', population]) => [key, Number(population)])),
  };
}

let loaded: Tables | undefined;

export function tables(): Tables {
  return (loaded ??= load());
}
