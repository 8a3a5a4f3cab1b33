import type { Query, Span } from './query';
import { tables, type Commune, type Name } from './tables';

export interface Match {
  commune: Commune;
  how: 'exact' | 'prefix' | 'typo' | 'postcode';
  /** Absent when only the postcode matched. */
  name?: Name;
  span?: Span;
}

const SHORTEST_TYPO = 5;

function named(how: Match['how'], span: Span, keys: readonly string[]): Match[] {
  const names = keys.flatMap((key) => tables().byKey.get(key) ?? []);
  return names.map((name) => ({ commune: name.commune, how, name, span }));
}

function keysStartingWith(prefix: string): string[] {
  const { keys } = tables();
  const firstFrom = (bound: string): number => {
    let [low, high] = [0, keys.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((keys[middle] ?? '') < bound) low = middle + 1;
      else high = middle;
    }
    return low;
  };
  return keys.slice(firstFrom(`${prefix}\0`), firstFrom(`${prefix}\uffff`));
}

/** One letter added, dropped or changed, or two swapped. */
export function oneSlipApart(a: string, b: string): boolean {
  let start = 0;
  while (start < a.length && a[start] === b[start]) start++;
  let [endA, endB] = [a.length, b.length];
  while (endA > start && endB > start && a[endA - 1] === b[endB - 1])
    [endA, endB] = [endA - 1, endB - 1];

  const [leftA, leftB] = [endA - start, endB - start];
  if (leftA === 2 && leftB === 2) return a[start] === b[start + 1] && a[start + 1] === b[start];
  return Math.max(leftA, leftB) === 1;
}

function keysNear(key: string): string[] {
  return [key.length - 1, key.length, key.length + 1].flatMap((length) =>
    (tables().keysByLength.get(length) ?? []).filter((other) => oneSlipApart(key, other)),
  );
}

function byPostcode({ postcodes, words }: Query): Match[] {
  const { byPostcode: all } = tables();
  const [only] = words;
  const partial = words.length === 1 && only && /^\d{2,4}$/.test(only.text) ? only.text : null;
  const codes = partial ? [...all.keys()].filter((code) => code.startsWith(partial)) : postcodes;
  return codes
    .flatMap((code) => all.get(code) ?? [])
    .map((commune) => ({ commune, how: 'postcode' }));
}

/** Every commune that the query could mean. A commune may appear more than once. */
export function findMatches(query: Query): Match[] {
  const exact = query.spans.flatMap((span) => named('exact', span, [span.key]));
  const endings = query.spans.filter((span) => span.last && !span.namesStreet);
  // Only a longer reading than the best exact one is worth guessing at.
  const settledFrom = Math.min(...exact.flatMap(({ span }) => (span?.last ? span.from : [])));

  const prefixes = endings
    .filter((span) => span.from <= settledFrom && (span.alone || span.key.length >= 4))
    .flatMap((span) => named('prefix', span, keysStartingWith(span.key)));
  const typos = endings
    .filter((span) => span.from < settledFrom && span.key.length >= SHORTEST_TYPO)
    .flatMap((span) => named('typo', span, keysNear(span.key)));

  return [...exact, ...prefixes, ...typos, ...byPostcode(query)];
}
