import type { FieldIssue, Read } from './issues';

/**
 * Controls, halves of an emoji, and the direction marks and zero-width spaces that come along with
 * a paste. The zero-width joiner stays: emoji and some scripts need it.
 */
const INVISIBLE =
  /[^\P{Cc}\n\t]|\p{Cs}|[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/gu;
const PART_OF_PREVIOUS = /\u200d.|\p{M}|[\u{1f3fb}-\u{1f3ff}]/gu;

export function cleanText(typed: string): string {
  return typed.replace(/\r\n?/g, '\n').replace(INVISIBLE, '').normalize('NFC').trim();
}

export function cleanLine(typed: string): string {
  return cleanText(typed).replace(/\s+/g, ' ');
}

/** For numbers and identifiers, where a full-width digit or a long dash means the plain one. */
export function cleanCode(typed: string): string {
  return cleanLine(typed.normalize('NFKC')).replace(/[\u2010-\u2015\u2212]/g, '-');
}

/** As a person would count: an emoji is one character, and so is a run of spaces. */
export function visibleLength(text: string): number {
  return Array.from(cleanLine(text).replace(PART_OF_PREVIOUS, '')).length;
}

/** One emoji can take a dozen code units; more than that for each character is not writing. */
const UNITS_PER_CHARACTER = 12;

export function upTo(text: string, max: number, issue: FieldIssue): Read<string> {
  const fits = text.length <= max * UNITS_PER_CHARACTER && visibleLength(text) <= max;
  return fits ? { value: text } : { issue };
}
