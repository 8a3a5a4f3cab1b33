import type { Match } from './matches';
import type { Query } from './query';

export interface Ranked extends Match {
  /** How well it matches the text. */
  fit: number;
  /** The fit, and a little for the commune's size. */
  score: number;
}

/** Below this, a match is a word of the street's name or a coincidence. */
const WORTH_SHOWING = 15;

function nameScore({ how, name, span }: Match, query: Query): number {
  if (!name || !span) return 0;
  const letters = Math.min(span.key.length, 24);
  const quality = { exact: 20, prefix: 8, typo: 8, postcode: 0 }[how];
  const kind = { official: 0, short: -3, former: -5 }[name.kind];
  const position = span.alone ? 14 : span.last ? 10 : span.from === 0 ? 0 : -8;
  const besidePostcode = [span.from - 1, span.to].some((at) =>
    query.postcodes.includes(query.words[at]?.text ?? ''),
  );
  // In "Paris 9", the number belongs to the name.
  const everyWord = span.to - span.from === query.words.length ? 4 : 0;
  const isStray = span.key.length < 4 && !span.last;
  return (
    quality +
    kind +
    letters +
    everyWord +
    position +
    (besidePostcode ? 4 : 0) -
    (span.namesStreet ? 28 : 0) -
    (isStray ? 15 : 0)
  );
}

/** Also true of "1000 Bourg-en-Bresse", whose first zero a spreadsheet has eaten. */
export function agreesWithPostcode({ commune, name }: Match, query: Query): boolean {
  const typed = name ? query.words.map(({ text }) => text.padStart(5, '0')) : query.postcodes;
  return commune.postcodes.some((postcode) => typed.includes(postcode));
}

function fitOf(match: Match, query: Query): number {
  const { commune } = match;
  const byName = nameScore(match, query);
  if (agreesWithPostcode(match, query))
    return 40 + Math.max(byName, 0) + (commune.cityCode ? 5 : 0);
  if (match.how === 'postcode') return WORTH_SHOWING;

  // A Cedex code belongs to no commune, but still tells the department.
  const inDepartment = query.departments.includes(commune.departmentCode);
  const elsewhere = query.postcodes.length > 0 ? -12 : 0;
  return byName + (inDepartment ? 14 : elsewhere);
}

/** Each commune once, by its best reading, best first. */
export function rank(matches: readonly Match[], query: Query, limit: number): Ranked[] {
  const best: Ranked[] = [];
  for (const match of matches) {
    const fit = fitOf(match, query);
    const points = fit + 2 * Math.log10(match.commune.population + 10);
    if (points < WORTH_SHOWING || points <= (best[limit - 1]?.score ?? 0)) continue;
    const twin = best.findIndex(({ commune }) => commune === match.commune);
    if (points <= (best[twin]?.score ?? 0)) continue;
    if (twin >= 0) best.splice(twin, 1);
    best.splice(best.findLastIndex((other) => other.score >= points) + 1, 0, {
      ...match,
      fit,
      score: points,
    });
    best.length = Math.min(best.length, limit);
  }
  return best;
}
