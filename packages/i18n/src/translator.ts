import { LANGUAGES, type Language } from '@vigie/domain';
import { createInstance, type i18n } from 'i18next';
import * as areas from './messages';

type Messages = { [Area in keyof typeof areas]: (typeof areas)[Area]['fr'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

function messagesIn(language: Language): Record<string, object> {
  return Object.fromEntries(Object.entries(areas).map(([area, all]) => [area, all[language]]));
}

/** Keys read `area.key`, as in `t('booking.cancel')`, and are checked by the compiler. */
export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: Object.fromEntries(LANGUAGES.map((l) => [l, { translation: messagesIn(l) }])),
    initAsync: false,
    // The result is always shown as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return translator;
}
