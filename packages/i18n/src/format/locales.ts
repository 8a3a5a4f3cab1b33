import { LANGUAGES, type Language } from '@vigie/domain';

export const LOCALES: Record<Language, string> = { fr: 'fr-FR', en: 'en-GB' };
export const NBSP = '\u00a0';

/** The first of the device's languages that we speak; English is the likelier second language. */
export function deviceLanguage(tags: readonly string[]): Language {
  const spoken = tags.flatMap((tag) => LANGUAGES.filter((language) => tag.startsWith(language)));
  return spoken[0] ?? 'en';
}
