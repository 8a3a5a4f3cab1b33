import { ApiError, type ErrorCode } from '@vigie/api';
import { runInAction } from 'mobx';
import { v4 as uuid } from 'uuid';
import type { Storage } from '../../platform/storage-types';
import { backoffMs } from '../backoff';
import { StoredMap } from '../stored-map';
import { laneOf, nextBatch, slot, slotOf, type Entry, type Write } from './entries';

const PREFIX = 'outbox/';
const TAKE_OVER_MS = 5000;
const SEQUENCE = 'outbox-sequence';

/** What the server made of each entry of a batch. One that it does not name stays queued. */
export type Verdicts = Map<Entry, 'acknowledged' | ErrorCode>;

/**
 * An entry is stored before the screen changes, and leaves only on an acknowledgement that names
 * it. Temporary failures are retried for ever.
 */
export class Outbox {
  private readonly queue: StoredMap<Entry>;
  private readonly draining = new Map<string, Promise<void>>();
  private failures = 0;
  private retry?: ReturnType<typeof setTimeout>;
  private stopListening?: () => void;

  constructor(
    private readonly storage: Storage,
    private readonly deliver: (batch: Entry[]) => Promise<Verdicts>,
  ) {
    this.queue = new StoredMap(storage, PREFIX);
  }

  start(): void {
    this.stopListening = this.storage.onChangeElsewhere((key) => {
      this.queue.reload(key);
      // The tab that wrote it may be closed before it has sent it.
      if (key.startsWith(PREFIX))
        this.retry ??= setTimeout(() => void this.retryNow(), TAKE_OVER_MS);
    });
    void this.flush();
  }

  stop(): void {
    this.stopListening?.();
    this.stopListening = undefined;
    clearTimeout(this.retry);
  }

  /** Throws, and changes nothing, when the device has no room for it. */
  add(write: Write): void {
    const sequence = Number(this.storage.get(SEQUENCE) ?? 0) + 1;
    this.storage.set(SEQUENCE, String(sequence));
    this.queue.set(slotOf(write), {
      ...write,
      sequence,
      idempotencyKey: uuid(),
      refused: undefined,
    });
    // While the link is down the retry timer decides, so that each tap is not another attempt.
    if (this.failures === 0) void this.flush();
  }

  find<Kind extends Write['kind']>(
    bookingId: string,
    kind: Kind,
    which?: string,
  ): Entry<Kind> | undefined {
    return this.queue.get(slot(bookingId, kind, which)) as Entry<Kind> | undefined;
  }

  /** Oldest first, the refused ones included. */
  entries(bookingId?: string): Entry[] {
    return this.queue.values(bookingId).sort((a, b) => a.sequence - b.sequence);
  }

  waiting(bookingId?: string): Entry[] {
    return this.entries(bookingId).filter(({ refused }) => !refused);
  }

  /** Sends all that can be sent now, and resolves when each lane is empty or has failed. */
  async flush(): Promise<void> {
    await Promise.all(this.readyLanes().map((lane) => this.drain(lane)));
  }

  private drain(lane: string): Promise<void> {
    const running = this.draining.get(lane);
    if (running) return running;
    const drained = this.storage
      .exclusively(PREFIX + lane, () => this.sendAll(lane))
      .then(
        () => true,
        () => false,
      )
      .then(async (emptied) => {
        this.draining.delete(lane);
        if (!emptied) this.retryLater();
        else await this.drainIdleLanes();
      });
    this.draining.set(lane, drained);
    return drained;
  }

  private readyLanes(): string[] {
    return [...new Set(this.waiting().map(laneOf))].filter((lane) => this.next(lane).length > 0);
  }

  /** An acknowledgement may be what another lane was waiting for. */
  private async drainIdleLanes(): Promise<void> {
    const idle = this.readyLanes().filter((lane) => !this.draining.has(lane));
    await Promise.all(idle.map((lane) => this.drain(lane)));
  }

  private next(lane: string): Entry[] {
    if (!this.stopListening) return [];
    return nextBatch(this.waiting(), lane);
  }

  private async sendAll(lane: string): Promise<void> {
    // Another tab may have sent these while this one waited for its turn.
    for (const entry of this.waiting()) this.queue.reload(PREFIX + slotOf(entry));
    for (let batch = this.next(lane); batch.length > 0; batch = this.next(lane)) {
      const verdicts = await this.deliver(batch).catch((error: unknown): Verdicts => {
        if (!(error instanceof ApiError) || !error.isFinal) throw error;
        return new Map(batch.map((entry) => [entry, error.code as ErrorCode]));
      });
      if (verdicts.size === 0) throw new ApiError('unreachable');
      this.failures = 0;
      runInAction(() => verdicts.forEach((verdict, entry) => this.settle(entry, verdict)));
    }
  }

  private settle(sent: Entry, verdict: 'acknowledged' | ErrorCode): void {
    const id = slotOf(sent);
    this.queue.reload(PREFIX + id);
    // The slot may hold a newer write by now, of which this verdict says nothing.
    if (this.queue.get(id)?.idempotencyKey !== sent.idempotencyKey) return;
    if (verdict === 'acknowledged') this.queue.delete(id);
    else this.queue.set(id, { ...sent, refused: verdict });
  }

  private retryLater(): void {
    clearTimeout(this.retry);
    if (this.stopListening)
      this.retry = setTimeout(() => void this.retryNow(), backoffMs(this.failures++));
  }

  private retryNow(): Promise<void> {
    this.retry = undefined;
    return this.flush();
  }
}
