import type { AnswerChange, contract, ErrorCode, RequestOf } from '@vigie/api';
import type { Opinion, Pictured } from '@vigie/domain';

type Price = Omit<RequestOf<typeof contract.enterPrice>, 'bookingId'>;

/** Something done on this device that the server has yet to acknowledge. */
export type Write = { bookingId: string } & (
  | { kind: 'start' }
  | { kind: 'answer'; change: Omit<AnswerChange, 'revision'> }
  | { kind: 'picture'; picture: Pictured & { id: string }; removed: boolean }
  | {
      kind: 'submit';
      opinion: Opinion;
      summary: string;
      replies: string[];
      answers: AnswerChange[];
      pictureIds: string[];
    }
  | { kind: 'price'; price: Price }
  | { kind: 'review'; review: { rating: number; comment: string } }
);

export type Entry<Kind extends Write['kind'] = Write['kind']> = Extract<Write, { kind: Kind }> & {
  /** Rises with each write on this device. It orders a lane, and is an answer's revision. */
  sequence: number;
  idempotencyKey: string;
  /** The server said no. The entry is not sent again, and stays so that nothing typed is lost. */
  refused?: ErrorCode;
};

export function slot(bookingId: string, kind: Write['kind'], which = ''): string {
  return `${bookingId}/${kind}/${which}`;
}

/** A newer write to the same slot replaces the one that is queued. */
export function slotOf(write: Write): string {
  if (write.kind === 'answer') return slot(write.bookingId, write.kind, write.change.code);
  return slot(write.bookingId, write.kind, write.kind === 'picture' ? write.picture.id : '');
}

/** Entries leave a lane in order. Pictures have their own, so that a slow one holds up no answer. */
export function laneOf({ bookingId, kind }: Write): string {
  return kind === 'picture' ? `${bookingId}/pictures` : bookingId;
}

/** What a kind of entry needs to have arrived from the other lane. */
const WAITS_FOR: Partial<Record<Write['kind'], Write['kind']>> = {
  picture: 'start',
  submit: 'picture',
};

/** What goes in a lane's next request: a run of answers together, anything else alone. */
export function nextBatch(waiting: readonly Entry[], lane: string): Entry[] {
  const queued = waiting.filter((entry) => laneOf(entry) === lane);
  const [first] = queued;
  if (!first) return [];
  const isHeld = waiting.some(
    ({ bookingId, kind }) => bookingId === first.bookingId && kind === WAITS_FOR[first.kind],
  );
  if (isHeld) return [];

  const firstOther = queued.findIndex(({ kind }) => kind !== 'answer');
  return queued.slice(0, firstOther < 0 ? undefined : Math.max(firstOther, 1));
}
