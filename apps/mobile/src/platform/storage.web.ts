import type { Storage } from './storage-types';

function openStorage(name: string): Storage {
  const prefix = `vigie/${name}/`;
  return {
    get: (key) => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: (key) => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    onChangeElsewhere: (listener) => {
      const onStorage = ({ key }: StorageEvent): void => {
        if (key?.startsWith(prefix)) listener(key.slice(prefix.length));
      };
      window.addEventListener('storage', onStorage);
      return () => window.removeEventListener('storage', onStorage);
    },
    exclusively: async (lock, work) => await navigator.locks.request(prefix + lock, work),
  };
}

export function unlockStorage(): Promise<(name: string) => Storage> {
  return Promise.resolve(openStorage);
}
