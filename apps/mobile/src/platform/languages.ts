import { Platform, Settings } from 'react-native';

/** In order of preference. On an iPhone, `Intl` gives only the one that the app was opened in. */
export function deviceLanguages(): readonly string[] {
  const preferred = Platform.OS === 'ios' ? Settings.get<string[]>('AppleLanguages') : undefined;
  return preferred ?? [Intl.DateTimeFormat().resolvedOptions().locale];
}

/** A phone's screen reader follows the system, so there is nothing to declare. */
export const declareLanguage: (language: string) => void = () => undefined;
