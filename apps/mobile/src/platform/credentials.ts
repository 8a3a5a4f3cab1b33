import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

export interface Credentials {
  userId: string;
  /** Absent in a browser, where it is a cookie that scripts cannot read. */
  refreshToken?: string;
}

const ITEM = { service: 'session' };

export const clientKind: 'native' | 'web' = 'native';

export async function loadCredentials(): Promise<Credentials | null> {
  const item = await getGenericPassword(ITEM);
  return item ? { userId: item.username, refreshToken: item.password } : null;
}

export async function saveCredentials({ userId, refreshToken = '' }: Credentials): Promise<void> {
  const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  await setGenericPassword(userId, refreshToken, { ...ITEM, accessible });
}

export async function clearCredentials(): Promise<void> {
  await resetGenericPassword(ITEM);
}
