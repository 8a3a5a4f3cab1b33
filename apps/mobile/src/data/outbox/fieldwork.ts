import { ApiError, type Booking, type Client } from '@vigie/api';
import type { Opinion } from '@vigie/domain';
import type { PictureFiles } from '../../platform/picture-types';
import type { Storage } from '../../platform/storage-types';
import { Answers } from './answers';
import type { Entry } from './entries';
import { Outbox, type Verdicts } from './outbox';
import { Pictures } from './pictures';

interface Surroundings {
  storage: Storage;
  files: PictureFiles;
  api: Client;
  /** Called before the entry leaves the queue, so that the screen never steps back. */
  onBooking: (booking: Booking) => void;
}

/** What is done on a booking without needing a connection: a specialist's whole job, a buyer's review. */
export class Fieldwork {
  readonly outbox: Outbox;
  readonly answers: Answers;
  readonly pictures: Pictures;
  private stopListening?: () => void;

  constructor(private readonly around: Surroundings) {
    const { storage, api, files } = around;
    this.outbox = new Outbox(storage, (batch) => this.deliver(batch));
    this.answers = new Answers(storage, api, this.outbox);
    this.pictures = new Pictures(storage, api, this.outbox, files);
  }

  start(): void {
    this.stopListening = this.around.storage.onChangeElsewhere((key) => {
      this.answers.confirmed.reload(key);
      this.pictures.confirmed.reload(key);
    });
    this.outbox.start();
  }

  stop(): void {
    this.stopListening?.();
    this.outbox.stop();
  }

  hasWork(bookingId: string): boolean {
    const queued = this.outbox
      .entries(bookingId)
      .some(({ kind }) => kind === 'answer' || kind === 'picture');
    return queued || this.answers.confirmed.values(bookingId).length > 0;
  }

  /** Takes in what the server holds, some of which may come from another device. */
  async pull(bookingId: string): Promise<void> {
    await Promise.all([this.answers.pull(bookingId), this.pictures.pull(bookingId)]);
  }

  submit(
    bookingId: string,
    codes: readonly string[],
    report: { opinion: Opinion; summary: string; replies: string[] },
  ): void {
    this.outbox.add({
      ...report,
      kind: 'submit',
      bookingId,
      answers: this.answers.forReport(bookingId, codes),
      pictureIds: this.pictures.of(bookingId).map(({ id }) => id),
    });
  }

  private async deliver(batch: Entry[]): Promise<Verdicts> {
    const [first] = batch;
    if (!first) return new Map();
    if (first.kind === 'answer')
      return this.answers.deliver(first.bookingId, batch as Entry<'answer'>[]);
    if (first.kind === 'picture') return this.pictures.deliver(first);

    this.around.onBooking(await this.send(first));
    if (first.kind === 'submit') {
      // From here on, the report is the record.
      await this.pictures.forget(first.bookingId);
      this.answers.confirmed.clear(first.bookingId);
    }
    return new Map([[first, 'acknowledged']]);
  }

  private send(entry: Entry<'start' | 'submit' | 'price' | 'review'>): Promise<Booking> {
    const { api } = this.around;
    const { bookingId, idempotencyKey } = entry;
    switch (entry.kind) {
      case 'start':
        return api
          .startInspection({ bookingId }, { idempotencyKey })
          .catch(async (error: unknown) => {
            if (!(error instanceof ApiError) || error.code !== 'move_not_allowed') throw error;
            // Started from another device is as good as started from this one.
            const booking = await api.getBooking({ bookingId });
            if (booking.status !== 'in_progress') throw error;
            return booking;
          });
      case 'submit': {
        const { opinion, summary, replies, answers, pictureIds } = entry;
        return api.submitReport(
          { bookingId, opinion, summary, replies, answers, pictureIds },
          { idempotencyKey },
        );
      }
      case 'review':
        return api.leaveReview({ bookingId, ...entry.review }, { idempotencyKey });
      case 'price':
        return api.enterPrice({ bookingId, ...entry.price }, { idempotencyKey });
    }
  }
}
