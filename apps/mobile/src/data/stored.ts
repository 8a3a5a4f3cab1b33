import { action, makeObservable, observableRef } from 'mobx';
import type { Storage } from '../platform/storage-types';

export function readJson(storage: Storage, key: string): unknown {
  const text = storage.get(key);
  return text === undefined ? undefined : JSON.parse(text);
}

/** An observable value that is written to the device before any screen sees it change. */
export class Stored<Value> {
  value: Value;

  constructor(
    private readonly storage: Storage,
    private readonly key: string,
    private readonly initial: Value,
  ) {
    this.value = (readJson(storage, key) as Value | undefined) ?? initial;
    makeObservable(this, { value: observableRef, set: action, clear: action });
  }

  set(value: Value): void {
    this.storage.set(this.key, JSON.stringify(value));
    this.value = value;
  }

  clear(): void {
    this.storage.remove(this.key);
    this.value = this.initial;
  }
}
