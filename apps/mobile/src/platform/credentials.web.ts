import type { Credentials } from './credentials';

const KEY = 'vigie/account';

export const clientKind: 'native' | 'web' = 'web';

/** Each tab remembers its own account, so two tabs can be two people. A new tab takes the latest. */
export function loadCredentials(): Promise<Credentials | null> {
  const userId = sessionStorage.getItem(KEY) ?? localStorage.getItem(KEY) ?? '';
  sessionStorage.setItem(KEY, userId);
  return Promise.resolve(userId ? { userId } : null);
}

export function saveCredentials({ userId }: Credentials): Promise<void> {
  for (const storage of [sessionStorage, localStorage]) storage.setItem(KEY, userId);
  return Promise.resolve();
}

export function clearCredentials(): Promise<void> {
  if (localStorage.getItem(KEY) === sessionStorage.getItem(KEY)) localStorage.removeItem(KEY);
  sessionStorage.setItem(KEY, '');
  return Promise.resolve();
}
