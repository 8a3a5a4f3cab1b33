import { LANGUAGES } from '@vigie/domain';
import { describe, expect, it } from 'vitest';
import { FINDINGS } from './checklist/findings';
import { V1 } from './checklist/v1';
import * as areas from './messages';

/** Every string under a `language` key, with the path that leads to it, that key left out. */
function texts(node, language, path = [], inside = false) {
  if (typeof node === 'string') return inside ? [[path.join('.'), node]] : [];
  // Once a node has chosen a language, the other's branch is not looked into.
  const entries =
    !inside && language in node
      ? Object.entries(node).filter(([key]) => !LANGUAGES.includes(key) || key === language)
      : Object.entries(node);
  return entries.flatMap(([key, child]) =>
    key === language && !inside
      ? texts(child, language, path, true)
      : texts(child, language, [...path, key], inside),
  );
}

const french = texts({ areas, V1, FINDINGS }, 'fr');
const english = texts({ areas, V1, FINDINGS }, 'en');
const matching = (all, pattern) => all.filter(([, text]) => pattern.test(text));

describe('all wording', () => {
  it('is found by these tests', () => {
    expect(french.length).toBeGreaterThan(500);
  });

  it('uses French typography in French', () => {
    expect(matching(french, /['"]|\.\.\.|[^\u00a0][:;?!%€»]|«[^\u00a0]/)).toEqual([]);
  });

  it('has the same placeholders in both languages', () => {
    const slots = (all) => all.map(([path, text]) => [path, text.match(/{{\w+}}/g)?.sort()]);
    expect(slots(english)).toEqual(slots(french));
  });

  it('never uses the protected title of "expert"', () => {
    expect(matching([...french, ...english], /expert/i)).toEqual([]);
  });
});
