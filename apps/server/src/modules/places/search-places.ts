import type { Place } from '@vigie/api';
import { cleanLine } from '@vigie/domain';
import { isAbroad } from './abroad';
import { findMatches, type Match } from './matches';
import { placeOf } from './place';
import { isStreetType, readQuery, type Query } from './query';
import { rank } from './rank';

export const SUGGESTIONS = 10;

export interface Towns {
  places: Place[];
  abroad: boolean;
  /** How many of the first fit the text equally well, and differ only in size. */
  likeliest: number;
}

export function searchTowns(typed: string): Towns {
  const query = readQuery(cleanLine(typed));
  const best = rank(findMatches(query), query, SUGGESTIONS);
  const [first] = best;
  if (isAbroad(query, first)) return { places: [], abroad: true, likeliest: 0 };
  const likeliest = best.findIndex(({ fit }) => fit !== first?.fit);
  return {
    places: best.map((match) => suggestion(match, query)),
    abroad: false,
    likeliest: likeliest < 0 ? best.length : likeliest,
  };
}

function suggestion(match: Match, query: Query): Place {
  const { commune, name } = match;
  const place = placeOf(commune);
  return {
    ...place,
    label: name?.kind === 'former' ? `${name.text} (${commune.name})` : place.label,
    postcode: query.postcodes.find((code) => commune.postcodes.includes(code)) ?? place.postcode,
    street: streetIn(query, match),
  };
}

/** What stands on the street's side of the town and the postcode, exactly as it was typed. */
function streetIn({ typed, words, postcodes }: Query, { span }: Match): string | null {
  const isTown = (at: number): boolean =>
    postcodes.includes(words[at]?.text ?? '') ||
    (span !== undefined && !span.namesStreet && at >= span.from && at < span.to);

  const anchor = words.findIndex((word, at) => isStreetType(word) && !isTown(at));
  // Without a word like "rue", only what comes before the town is taken for a place-name.
  const inside = anchor >= 0 ? anchor : 0;
  if (isTown(inside)) return null;

  const from = words.findLastIndex((_, at) => at < inside && isTown(at));
  const to = words.findIndex((_, at) => at > inside && isTown(at));
  const street = typed
    .slice(words[from]?.end ?? 0, words[to]?.start)
    .replace(/^[\s,;)–-]+|(\s(à|a|in))?[\s,;(–-]*$/g, '');
  return /\p{L}{3}/u.test(street) ? street : null;
}
