import { useState } from 'react';
import { useAccount } from './device';
import { Stored } from './stored';

/** A value that outlasts the screen and the app, for this account, until it is cleared. */
export function useDraft<Value>(name: string, initial: Value): Stored<Value> {
  const { storage } = useAccount();
  return useState(() => new Stored(storage, `draft/${name}`, initial))[0];
}
