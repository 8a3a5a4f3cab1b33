import type { AnswerChange, contract, ErrorCode, RequestOf } from '@vigie/api';
import type { Opinion } from '@vigie/domain';

type Price = Omit<RequestOf<typeof contract.enterPrice>, 'bookingId'>;

/** Something done on this device that the server has yet to acknowledge. */
export type Write = { bookingId: string } & (
  | { kind: 'start' }
  | { kind: 'answer'; change: Omit<AnswerChange, 'revision'> }
  | { kind: 'submit'; opinion: Opinion; summary: string; answers: AnswerChange[] }
  | { kind: 'price'; price: Price }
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
  return slot(write.bookingId, write.kind, write.kind === 'answer' ? write.change.code : '');
}

/** Entries leave a lane in order. Lanes do not wait for one another. */
export function laneOf(write: Write): string {
  return write.bookingId;
}

/** What goes in a lane's next request: a run of answers together, anything else alone. */
export function nextBatch(lane: readonly Entry[]): Entry[] {
  const firstOther = lane.findIndex(({ kind }) => kind !== 'answer');
  return lane.slice(0, firstOther < 0 ? undefined : Math.max(firstOther, 1));
}
