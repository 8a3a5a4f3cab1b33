/** Synchronous, so that what is shown as saved has been written. `set` throws when there is no room. */
export interface Storage {
  get: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
  keys: () => string[];
  /** Other tabs of a browser share the store. Answers with the way to stop listening. */
  onChangeElsewhere: (listener: (key: string) => void) => () => void;
  /** Waits until no other tab is doing the work of that name. */
  exclusively: <Result>(name: string, work: () => Promise<Result>) => Promise<Result>;
}
