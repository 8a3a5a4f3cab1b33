import { observable, runInAction } from 'mobx';
import type { Storage } from '../platform/storage-types';
import { readJson } from './stored';

/**
 * An observable map with one stored key for each entry, written before any screen sees it. A write
 * is small whatever the map's size, and two tabs never overwrite each other's entries.
 */
export class StoredMap<Value> {
  private readonly entries = observable.map<string, Value>({}, { deep: false });

  constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
  ) {
    this.reloadAll();
  }

  get(id: string): Value | undefined {
    return this.entries.get(id);
  }

  values(): Value[] {
    return [...this.entries.values()];
  }

  ids(): string[] {
    return [...this.entries.keys()];
  }

  set(id: string, value: Value): void {
    this.storage.set(this.prefix + id, JSON.stringify(value));
    runInAction(() => this.entries.set(id, value));
  }

  delete(id: string): void {
    this.storage.remove(this.prefix + id);
    runInAction(() => this.entries.delete(id));
  }

  /** Takes in what another tab may have written under a key of the storage. */
  reload(key: string): void {
    if (!key.startsWith(this.prefix)) return;
    const id = key.slice(this.prefix.length);
    const value = readJson(this.storage, key) as Value | undefined;
    if (JSON.stringify(value) === JSON.stringify(this.entries.get(id))) return;
    runInAction(() =>
      value === undefined ? this.entries.delete(id) : this.entries.set(id, value),
    );
  }

  reloadAll(): void {
    runInAction(() => {
      const known = this.ids().map((id) => this.prefix + id);
      for (const key of new Set([...known, ...this.storage.keys()])) this.reload(key);
    });
  }
}
