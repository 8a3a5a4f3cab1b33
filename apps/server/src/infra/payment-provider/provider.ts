import type { Card, DeclineReason } from '@vigie/api';

/** A decline is an answer, not an error. The last three are neither paid nor failed. */
export type Outcome =
  | { status: 'succeeded'; reference: string }
  | { status: 'declined'; reason: DeclineReason }
  /** The bank wants the buyer to prove who they are (3-D Secure). */
  | { status: 'requires_action' }
  | { status: 'pending' | 'unknown' };

export type FinalOutcome = Extract<Outcome, { status: 'succeeded' | 'declined' }>;

export function isFinal(outcome: Outcome): outcome is FinalOutcome {
  return outcome.status === 'succeeded' || outcome.status === 'declined';
}

/** `key` is a UUID that is stored before the call. The same key never moves money twice. */
export interface Movement {
  key: string;
  amountCents: number;
}

export type MovementKind = 'charge' | 'refund' | 'transfer' | 'reversal';

/** Separate charges and transfers, as Stripe Connect and Mangopay both have them. */
export interface PaymentProvider {
  /** No money moves, and screens and invoices say so. */
  simulated: boolean;
  /** Takes the provider's token for a card, never its number. Null if the card is refused. */
  saveCard: (request: { token: string }) => Promise<(Card & { reference: string }) | null>;
  /** The account that a specialist is paid into. The same key gives the same account. */
  openAccount: (request: { key: string }) => Promise<string>;

  chargeFee: (request: Movement & { cardReference: string }) => Promise<Outcome>;
  /** Passes on what the buyer's device got from their bank's challenge. */
  completeAction: (request: { key: string; response: string }) => Promise<void>;
  /** Declined if it would give back more than was charged. */
  refund: (request: Movement & { chargeReference: string }) => Promise<Outcome>;
  transferToSpecialist: (
    request: Movement & { chargeReference: string; accountId: string },
  ) => Promise<Outcome>;
  /** Takes back the specialist's share of a refund. */
  reverseTransfer: (request: Movement & { transferReference: string }) => Promise<Outcome>;

  /** What became of the call with this key, or null if it never arrived. */
  lookup: (key: string) => Promise<Outcome | null>;
  /** The provider's own record of the money that has moved since then. */
  listMovements: (since: Date) => Promise<(Movement & { kind: MovementKind })[]>;
  /**
   * Says that there is news of a key. It may come late, twice or never, so it carries no outcome:
   * the listener looks that up. Answers with the way to stop.
   */
  onNews: (listener: (key: string) => void) => () => void;
}
