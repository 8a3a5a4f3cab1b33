import { ACCESSIBLE, getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { createMMKV } from 'react-native-mmkv';
import { v4 as uuid } from 'uuid';
import type { Storage } from './storage-types';

const KEY_ITEM = { service: 'storage-key' };

/** Answers with the way to open a store. They are encrypted, with a key that the Keychain holds. */
export async function unlockStorage(): Promise<(name: string) => Storage> {
  const known = await getGenericPassword(KEY_ITEM);
  const encryptionKey = known ? known.password : uuid().replace(/-/g, '');
  if (!known) {
    // Not tied to this device, so that a restored backup can read its own queue.
    await setGenericPassword('vigie', encryptionKey, {
      ...KEY_ITEM,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
    });
  }

  return (id) => {
    const store = createMMKV({
      id,
      encryptionKey,
      encryptionType: 'AES-256',
      recoveryStrategy: 'recover-on-error',
    });
    return {
      get: (key) => store.getString(key),
      set: (key, value) => store.set(key, value),
      remove: (key) => void store.remove(key),
      keys: () => store.getAllKeys(),
      onChangeElsewhere: () => () => undefined,
      exclusively: (_name, work) => work(),
    };
  };
}
