import type { Language } from '@vigie/domain';
import { createTranslator, deviceLanguage } from '@vigie/i18n';
import type { i18n } from 'i18next';
import { createContext, useContext } from 'react';
import { declareLanguage, deviceLanguages } from '../platform/languages';
import { unlockStorage } from '../platform/storage';
import type { Account } from './account';
import { Session } from './session';

/** What there is before anyone signs in. */
export interface Device {
  session: Session;
  translator: i18n;
  chooseLanguage: (language: Language) => void;
}

export async function startDevice(): Promise<Device> {
  const openStorage = await unlockStorage();
  const settings = openStorage('device');
  const language =
    (settings.get('language') as Language | undefined) ?? deviceLanguage(deviceLanguages());
  const translator = createTranslator(language);
  declareLanguage(language);

  const session = new Session(openStorage);
  await session.restore();
  return {
    session,
    translator,
    chooseLanguage: (chosen) => {
      settings.set('language', chosen);
      declareLanguage(chosen);
      void translator.changeLanguage(chosen);
    },
  };
}

export const DeviceContext = createContext<Device | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) throw new Error('The device has not started');
  return device;
}

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('Nobody is signed in');
  return account;
}
