export interface Word {
  /** Lower case, without accents, abbreviations spelt out. */
  text: string;
  /** Where it stands in what was typed. */
  start: number;
  end: number;
}

const SPELT_OUT = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['sts', 'saints'],
  ['stes', 'saintes'],
  ['s', 'sur'],
  ['ss', 'sous'],
  ['lez', 'les'],
  ['mt', 'mont'],
  ['ft', 'fort'],
  ['fd', 'ferrand'],
]);

/** A postcode ("76 600" too), a number with its suffix ("12bis", "9e"), or a run of letters. */
const WORD = /(?<!\d)(?:\d{5}|\d\d[ \u00a0]\d{3})(?!\d)|\d+[\p{L}\p{M}]*|[\p{L}\p{M}]+/gu;

function fold(word: string): string {
  const plain = word
    .normalize('NFKD')
    .replace(/\p{M}|\s/gu, '')
    .toLowerCase();
  const text = plain.replace(/œ/g, 'oe').replace(/æ/g, 'ae').replace(/ß/g, 'ss');
  return SPELT_OUT.get(text) ?? text.replace(/^0?(\d\d?)(er|e|em|eme|ieme)$/, '$1');
}

export function wordsOf(typed: string): Word[] {
  return Array.from(typed.matchAll(WORD), ({ 0: word, index }) => ({
    text: fold(word),
    start: index,
    end: index + word.length,
  }));
}

/** Names compare without their spaces, so "Val d'Isère", "valdisere" and "val d isere" are one. */
export function keyOf(words: readonly Word[]): string {
  return words.map(({ text }) => text).join('');
}
