import { compareStructural, observable, runInAction } from 'mobx';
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
    for (const key of storage.keys()) this.reload(key);
  }

  get(id: string): Value | undefined {
    return this.entries.get(id);
  }

  /** Of the entries whose id starts so. */
  values(start = ''): Value[] {
    return this.under(start).map(([, value]) => value);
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
    if (compareStructural(value, this.entries.get(id))) return;
    runInAction(() =>
      value === undefined ? this.entries.delete(id) : this.entries.set(id, value),
    );
  }

  clear(start: string): void {
    runInAction(() => this.under(start).forEach(([id]) => this.delete(id)));
  }

  /** Replaces the entries whose id starts so, except any that changed while the new ones were loading. */
  async refresh(start: string, load: () => Promise<(readonly [string, Value])[]>): Promise<void> {
    const before = new Map(this.under(start));
    const loaded = new Map(await load());
    runInAction(() => {
      for (const id of new Set([...before.keys(), ...loaded.keys()])) {
        const [known, value] = [this.get(id), loaded.get(id)];
        if (known !== before.get(id) || compareStructural(known, value)) continue;
        if (value === undefined) this.delete(id);
        else this.set(id, value);
      }
    });
  }

  private under(start: string): [string, Value][] {
    return [...this.entries].filter(([id]) => id.startsWith(start));
  }
}
