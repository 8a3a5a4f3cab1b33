import type { Language } from '@vigie/domain';
import { formatterFor, type Formatter } from '@vigie/i18n';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

export interface Words {
  t: TFunction;
  format: Formatter;
  language: Language;
}

export function useWords(): Words {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  return { t, format: formatterFor(language), language };
}

/** "2018 · Le Havre · 10 000 €", leaving out what is absent. */
export function dotted(...parts: (string | number | null | false | undefined)[]): string {
  return parts.filter((part) => part || part === 0).join(' · ');
}
