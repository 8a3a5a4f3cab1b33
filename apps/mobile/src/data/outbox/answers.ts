import type { AnswerChange, Client, SavedAnswer } from '@vigie/api';
import type { DraftAnswer } from '@vigie/domain';
import { runInAction } from 'mobx';
import { v4 as uuid } from 'uuid';
import type { Storage } from '../../platform/storage-types';
import { StoredMap } from '../stored-map';
import type { Entry } from './entries';
import type { Outbox, Verdicts } from './outbox';

const DEVICE_ID = 'device-id';

/** The answers on this device: those that the server has confirmed, under those still queued. */
export class Answers {
  readonly confirmed: StoredMap<SavedAnswer>;
  private readonly deviceId: string;

  constructor(
    storage: Storage,
    private readonly api: Client,
    private readonly outbox: Outbox,
  ) {
    this.deviceId = storage.get(DEVICE_ID) ?? uuid();
    if (storage.get(DEVICE_ID) === undefined) storage.set(DEVICE_ID, this.deviceId);
    this.confirmed = new StoredMap(storage, 'answer/');
  }

  to(bookingId: string, code: string): DraftAnswer | undefined {
    return (
      this.outbox.find(bookingId, 'answer', code)?.change ??
      this.confirmed.get(`${bookingId}/${code}`)
    );
  }

  /** Another device's answer, which this one's would have replaced unseen. */
  rivalOf(bookingId: string, code: string): SavedAnswer | undefined {
    const disputed = this.outbox.find(bookingId, 'answer', code)?.refused === 'answers_conflict';
    return disputed ? this.confirmed.get(`${bookingId}/${code}`) : undefined;
  }

  give(bookingId: string, { code, result, findings, reading, note }: DraftAnswer): void {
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

  /** As they are on this screen, so that the server delivers no other. */
  forReport(bookingId: string, codes: readonly string[]): AnswerChange[] {
    return codes.flatMap((code) => {
      const queued = this.outbox.find(bookingId, 'answer', code);
      if (queued) return this.changeOf(queued);
      const confirmed = this.confirmed.get(`${bookingId}/${code}`);
      return confirmed ? { ...confirmed, replaces: null } : [];
    });
  }

  pull(bookingId: string): Promise<void> {
    return this.confirmed.refresh(bookingId, async () => {
      const { answers } = await this.api.listAnswers({ bookingId });
      return answers.map((answer) => [`${bookingId}/${answer.code}`, answer]);
    });
  }

  async deliver(bookingId: string, batch: Entry<'answer'>[]): Promise<Verdicts> {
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

  private changeOf({ change, sequence }: Entry<'answer'>): AnswerChange {
    return { ...change, revision: { deviceId: this.deviceId, count: sequence } };
  }
}
