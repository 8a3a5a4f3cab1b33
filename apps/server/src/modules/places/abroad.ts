import type { Query } from './query';
import { agreesWithPostcode, type Ranked } from './rank';
import { tables } from './tables';

const COUNTRIES = new Set(
  `belgique belgium belgie suisse switzerland schweiz svizzera allemagne germany deutschland italie
  italy italia espagne spain espana luxembourg paysbas netherlands nederland hollande monaco andorre
  andorra portugal autriche austria angleterre england royaumeuni unitedkingdom uk jersey guernesey
  guernsey irlande ireland pologne poland roumanie canada quebec etatsunis unitedstates usa maroc
  morocco algerie tunisie senegal bresil suriname maurice madagascar sintmaarten`.split(/\s+/),
);

/** German, Dutch, Italian, Spanish, Portuguese and English words for a street. */
const FOREIGN_STREET =
  /(strasse|platz|gasse|straat|plein|gracht|laan|weg)$|^(str|via|viale|piazza|piazzale|corso|calle|carrer|avenida|plaza|rua|street|road)$/;

const WELL_KNOWN = 50_000;

/** Whether the text names somewhere abroad better than its best French reading does. */
export function isAbroad(query: Query, best: Ranked | undefined): boolean {
  const { span, how, name } = best ?? {};
  if (best?.name && agreesWithPostcode(best, query)) return false;

  const endings = query.spans.filter((ending) => ending.last && !ending.namesStreet);
  const frenchFrom = how === 'exact' && span?.last ? span.from : Infinity;
  const foreignStreet =
    !query.hasStreetType && query.words.some(({ text }) => FOREIGN_STREET.test(text));
  // "7000 Mons", "CH-1200 Genève": French postcodes have five digits.
  const foreignPostcodeAt = (at: number): boolean => /^\d{4}$/.test(query.words[at]?.text ?? '');
  // "56 rue de la Paix Lausanne 33130" is in the postcode's commune, whatever its street is called.
  const endsOnFrenchPostcode =
    how === 'postcode' &&
    query.hasStreetType &&
    query.postcodes.includes(query.words.at(-1)?.text ?? '');
  if (endsOnFrenchPostcode) return false;

  // A place abroad gives way to a French name that is still being typed, unless it is better known.
  const stillTyping = Math.max(WELL_KNOWN, best?.commune.population ?? 0);
  const namesPlaceAbroad = endings.some(({ key, from, alone }) => {
    const population = COUNTRIES.has(key) ? Infinity : tables().abroad.get(key);
    if (population === undefined) return false;
    // "Liège" is the city, not the village of Le Liège.
    const outweighs = name?.kind !== 'official' && population >= WELL_KNOWN;
    if (from > frenchFrom) return false;
    if (from === frenchFrom) return outweighs || foreignStreet || foreignPostcodeAt(from - 1);
    const outread =
      span !== undefined &&
      span.last &&
      (span.from < from || (alone && how === 'prefix' && population < stillTyping));
    if (outread) return false;
    // The last word of a French street is often a surname that is also a town somewhere.
    return !query.hasStreetType || population >= WELL_KNOWN || foreignPostcodeAt(from - 1);
  });
  return (
    namesPlaceAbroad ||
    (foreignStreet && frenchFrom === Infinity && !span?.alone && query.words.length > 2)
  );
}
