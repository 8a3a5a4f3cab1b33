import { tables } from './tables';
import { keyOf, wordsOf, type Word } from './words';

const list = (words: string): Set<string> => new Set(words.split(/\s+/));

const STREET_TYPES = list(`rue r avenue av ave boulevard bd bld bvd blvd place pl route rte chemin
  che allee allees impasse imp quai cours square passage cite voie ruelle villa faubourg fbg residence res
  lotissement lot esplanade promenade sentier traverse chaussee parvis mail za zi zac`);
const LINKS = list('de du des d la le les l a au aux en');

/** A run of words that could be a name, from `from` up to but not including `to`. */
export interface Span {
  from: number;
  to: number;
  key: string;
  /** Nothing follows but a postcode, a department, "Cedex" or "France". */
  last: boolean;
  /** Nothing else was typed but those. */
  alone: boolean;
  /** It follows a word like "rue de", so it names the street and not the town. */
  namesStreet: boolean;
}

export interface Query {
  typed: string;
  words: Word[];
  spans: Span[];
  postcodes: string[];
  /** The departments that are named, given by number, or implied by a postcode. */
  departments: string[];
  hasStreetType: boolean;
}

const LONGEST_NAME_WORDS = 9;
const isNumber = ({ text }: Word): boolean => /^\d/.test(text);
const isFiller = (word: Word): boolean =>
  isNumber(word) || ['cedex', 'france', 'arrondissement', 'arr'].includes(word.text);

export function isLink({ text }: Word): boolean {
  return LINKS.has(text);
}

export function isStreetType({ text }: Pick<Word, 'text'>): boolean {
  return STREET_TYPES.has(text);
}

function departmentOfPostcode(postcode: string): string[] {
  if (postcode.startsWith('20')) return ['2A', '2B'];
  return [postcode.slice(0, /^9[78]/.test(postcode) ? 3 : 2)];
}

export function readQuery(typed: string): Query {
  const words = wordsOf(typed);
  // The number after "BP" or "CS" is a post box's.
  const postcodes = words
    .filter(
      ({ text }, at) => /^\d{5}$/.test(text) && !/^(bp|cs|tsa)$/.test(words[at - 1]?.text ?? ''),
    )
    .map(({ text }) => text);

  const end = words.findLastIndex((word) => !isFiller(word)) + 1;
  const first = words.findIndex((word) => !isFiller(word));
  const named = trailingDepartment(words, first, end);
  const numbered = [...words.slice(end), ...(words.some(isStreetType) ? [] : words.slice(0, first))]
    .map(({ text }) => text.toUpperCase())
    .filter((text) => /^(\d\d|2A|2B|9[78]\d)$/.test(text));

  const spans: Span[] = [];
  for (let from = 0; from < words.length; from++) {
    const before = words.slice(0, from).findLast((word) => !isLink(word));
    const namesStreet = before !== undefined && isStreetType(before);
    for (let to = from + 1; to <= Math.min(words.length, from + LONGEST_NAME_WORDS); to++) {
      const last = to >= end || to === named?.from;
      const key = keyOf(words.slice(from, to));
      spans.push({ from, to, key, last, alone: last && from <= first, namesStreet });
    }
  }

  return {
    typed,
    words,
    spans,
    postcodes,
    departments: [
      ...postcodes.flatMap(departmentOfPostcode),
      ...numbered,
      ...(named ? [named.code] : []),
    ],
    hasStreetType: words.some(isStreetType),
  };
}

/** "Saint-Denis, La Réunion": a department's name, after something else. */
function trailingDepartment(
  words: Word[],
  first: number,
  end: number,
): { from: number; code: string } | null {
  if (tables().byKey.has(keyOf(words.slice(first, end)))) return null;
  for (let from = Math.max(first + 1, end - 5); from < end; from++) {
    const key = keyOf(words.slice(from, end));
    const code = tables().departments.get(key) ?? tables().departments.get(`la${key}`);
    // Paris is a department too, but whoever ends on it means the city.
    if (code && code !== '75') return { from, code };
  }
  return null;
}
