import {
  ApiError,
  type AnswerChange,
  type Booking,
  type Client,
  type SavedAnswer,
} from '@vigie/api';
import { sameAnswer, type DraftAnswer } from '@vigie/domain';
import { runInAction } from 'mobx';
import { v4 as uuid } from 'uuid';
import type { Storage } from '../../platform/storage-types';
import { StoredMap } from '../stored-map';
import type { Entry } from './entries';
import { Outbox, type Verdicts } from './outbox';

const DEVICE_ID = 'device-id';

/** A specialist's work on this device: what the server has confirmed, under what is still queued. */
export class Fieldwork {
  readonly outbox: Outbox;
  private readonly confirmed: StoredMap<SavedAnswer>;
  private readonly deviceId: string;
  private stopListening?: () => void;

  constructor(
    private readonly storage: Storage,
    private readonly api: Client,
    private readonly onBooking: (booking: Booking) => void,
  ) {
    this.deviceId = storage.get(DEVICE_ID) ?? uuid();
    storage.set(DEVICE_ID, this.deviceId);
    this.confirmed = new StoredMap(storage, 'answer/');
    this.outbox = new Outbox(storage, (batch) => this.deliver(batch));
  }

  start(): void {
    this.stopListening = this.storage.onChangeElsewhere((key) => this.confirmed.reload(key));
    this.outbox.start();
  }

  stop(): void {
    this.stopListening?.();
    this.outbox.stop();
  }

  answerTo(bookingId: string, code: string): DraftAnswer | undefined {
    return (
      this.outbox.find(bookingId, 'answer', code)?.change ??
      this.confirmed.get(`${bookingId}/${code}`)
    );
  }

  hasAnswers(bookingId: string): boolean {
    const queued = this.outbox.entries(bookingId).some(({ kind }) => kind === 'answer');
    return queued || this.confirmed.ids().some((id) => id.startsWith(bookingId));
  }

  /** Another device's answer, which this one's would have replaced unseen. */
  rivalAnswer(bookingId: string, code: string): SavedAnswer | undefined {
    const disputed = this.outbox.find(bookingId, 'answer', code)?.refused === 'answers_conflict';
    return disputed ? this.confirmed.get(`${bookingId}/${code}`) : undefined;
  }

  answer(bookingId: string, { code, result, findings, reading, note }: DraftAnswer): void {
    const queued = this.outbox.find(bookingId, 'answer', code);
    // The confirmed answer counts as seen only if a queued one was not hiding it.
    const replaces =
      queued && !queued.refused
        ? queued.change.replaces
        : (this.confirmed.get(`${bookingId}/${code}`)?.revision ?? null);
    this.outbox.add({
      kind: 'answer',
      bookingId,
      change: { code, result, findings, reading, note, replaces },
    });
  }

  /** Takes in what the server holds, some of which may come from another device. */
  async pull(bookingId: string): Promise<void> {
    const before = new Map(this.confirmed.ids().map((id) => [id, this.confirmed.get(id)]));
    const { answers } = await this.api.listAnswers({ bookingId });
    runInAction(() => {
      for (const answer of answers) {
        const id = `${bookingId}/${answer.code}`;
        const known = this.confirmed.get(id);
        // An acknowledgement that came meanwhile may be newer than this list.
        if (known !== before.get(id)) continue;
        const same = known?.revision.count === answer.revision.count && sameAnswer(known, answer);
        if (!same || known.revision.deviceId !== answer.revision.deviceId)
          this.confirmed.set(id, answer);
      }
    });
  }

  private async deliver(batch: Entry[]): Promise<Verdicts> {
    const [first] = batch;
    if (!first) return new Map();
    if (first.kind === 'answer')
      return this.saveAnswers(first.bookingId, batch as Entry<'answer'>[]);

    this.onBooking(await this.send(first));
    if (first.kind === 'submit') this.forget(first.bookingId);
    return new Map([[first, 'acknowledged']]);
  }

  private async send(entry: Exclude<Entry, { kind: 'answer' }>): Promise<Booking> {
    const { bookingId, idempotencyKey } = entry;
    const once = { idempotencyKey };
    switch (entry.kind) {
      case 'start':
        return this.api.startInspection({ bookingId }, once).catch(async (error: unknown) => {
          if (!(error instanceof ApiError) || error.code !== 'move_not_allowed') throw error;
          // Started from another device is as good as started from this one.
          const booking = await this.api.getBooking({ bookingId });
          if (booking.status !== 'in_progress') throw error;
          return booking;
        });
      case 'submit': {
        const { opinion, summary, answers } = entry;
        return this.api.submitReport({ bookingId, opinion, summary, answers }, once);
      }
      case 'price':
        return this.api.enterPrice({ bookingId, ...entry.price }, once);
    }
  }

  /** The report carries every answer as it is on this screen, so the server delivers no other. */
  submit(
    bookingId: string,
    codes: readonly string[],
    report: Pick<Entry<'submit'>, 'opinion' | 'summary'>,
  ): void {
    const answers = codes.flatMap((code): AnswerChange[] => {
      const queued = this.outbox.find(bookingId, 'answer', code);
      if (queued) return [this.changeOf(queued)];
      const confirmed = this.confirmed.get(`${bookingId}/${code}`);
      return confirmed ? [{ ...confirmed, replaces: null }] : [];
    });
    this.outbox.add({ kind: 'submit', bookingId, ...report, answers });
  }

  private changeOf({ change, sequence }: Entry<'answer'>): AnswerChange {
    return { ...change, revision: { deviceId: this.deviceId, count: sequence } };
  }

  private async saveAnswers(bookingId: string, batch: Entry<'answer'>[]): Promise<Verdicts> {
    const answers = batch.map((entry) => this.changeOf(entry));
    const { saved, conflicts } = await this.api.saveAnswers({ bookingId, answers });

    const verdicts: Verdicts = new Map();
    runInAction(() => {
      for (const entry of batch) {
        const { replaces, ...sent } = this.changeOf(entry);
        const rival = conflicts.find(({ code }) => code === sent.code);
        const named = saved.some(
          ({ code, revision }) => code === sent.code && revision.count === entry.sequence,
        );
        if (!rival && !named) continue;
        this.confirmed.set(`${bookingId}/${sent.code}`, rival ?? sent);
        verdicts.set(entry, rival ? 'answers_conflict' : 'acknowledged');
      }
    });
    return verdicts;
  }

  /** Once the report is delivered, it is the record. */
  private forget(bookingId: string): void {
    runInAction(() => {
      for (const id of this.confirmed.ids())
        if (id.startsWith(bookingId)) this.confirmed.delete(id);
    });
  }
}
