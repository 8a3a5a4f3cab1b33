import { oneSlipApart } from './matches';
import { isLink, isStreetType } from './query';
import { wordsOf } from './words';

const SHORT_FORMS = new Map(
  Object.entries({
    rue: 'r',
    avenue: 'av ave',
    boulevard: 'bd bld bvd blvd boul',
    place: 'pl',
    route: 'rte',
    chemin: 'ch che',
    allee: 'all',
    impasse: 'imp',
    square: 'sq',
    passage: 'pass',
    faubourg: 'fg fbg',
    residence: 'res',
    lotissement: 'lot',
    general: 'gal gen',
    marechal: 'mal',
    docteur: 'dr',
    president: 'pdt',
  }).flatMap(([word, forms]) => forms.split(' ').map((form) => [form, word] as const)),
);

const SUFFIXES = new Map([
  ['bis', 'b'],
  ['ter', 't'],
  ['quater', 'q'],
]);

/** The words that tell one street from another: "av. du Gal Leclerc" has three. */
export function streetWords(name: string): string[] {
  return wordsOf(name)
    .filter((word) => !isLink(word))
    .map(({ text }) => SHORT_FORMS.get(text) ?? text);
}

/** "12 bis", "12B" and "12 b" are one house. */
export function houseKey(number: string): string {
  return number
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/[a-z]+$/, (suffix) => SUFFIXES.get(suffix) ?? suffix);
}

const NUMBER = String.raw`(\d{1,5})(?: ?(bis|ter|quater)\b|([a-z]{1,2})\b| ([a-qs-z])(?![\p{L}'’]))?`;
const AT_START = new RegExp(String.raw`^(?:n[°o] ?)?${NUMBER}[\s,.-]*`, 'iu');
const AT_END = new RegExp(String.raw`[\s,]+(?:n[°o] ?)?${NUMBER}$`, 'iu');

/** The ways to read a typed street: a number at its end may be a house's, or part of its name. */
export function readingsOf(street: string): { house: string | null; words: string[] }[] {
  const match = AT_START.exec(street) ?? AT_END.exec(street);
  const whole = { house: null, words: streetWords(street) };
  if (!match) return [whole];
  const [, digits, ...suffixes] = match;
  const house = [digits, ...suffixes].filter(Boolean).join(' ').toLowerCase();
  return [
    {
      house,
      words: streetWords(
        street.slice(0, match.index) + street.slice(match.index + match[0].length),
      ),
    },
    whole,
  ];
}

/** Whether it is a rue or an avenue matters, but much less than its name. */
const weightOf = (text: string): number => (isStreetType({ text }) ? 0.4 : 1);

function likeness(typed: string, word: string, isLast: boolean): number {
  if (typed === word) return 1;
  if (word.length >= 5 && Math.abs(word.length - typed.length) <= 1 && oneSlipApart(typed, word))
    return 0.85;
  return isLast && typed.length >= 3 && word.startsWith(typed) ? 0.75 : 0;
}

/** From 0 to 1. What is typed counts for more than what is left out, such as a first name. */
export function similarity(typed: readonly string[], street: readonly string[]): number {
  let shared = 0;
  for (const word of street) {
    let best = 0;
    for (const [at, other] of typed.entries())
      best = Math.max(best, likeness(other, word, at === typed.length - 1));
    shared += best * weightOf(word);
  }
  // A shared "rue" alone is no likeness at all.
  if (shared <= 0.4) return 0;
  const total = (words: readonly string[]): number =>
    words.reduce((sum, word) => sum + weightOf(word), 0);
  return 0.7 * Math.min(1, shared / total(typed)) + 0.3 * (shared / total(street));
}
