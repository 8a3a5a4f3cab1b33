import type { Card, DeclineReason } from '@vigie/api';

/** A decline is an answer, not an error. `pending` and `unknown` are neither paid nor failed. */
export type Outcome =
  | { status: 'succeeded'; reference: string }
  | { status: 'declined'; reason: DeclineReason }
  | { status: 'pending' | 'unknown' };

/** `key` is stored before the call. The same key never moves money twice. */
interface Movement {
  key: string;
  amountCents: number;
}

export interface PaymentProvider {
  /** No money moves, and screens and invoices say so. */
  simulated: boolean;
  /** Takes the provider's token for a card, never its number. Null if the card is refused. */
  saveCard: (request: { token: string }) => Promise<(Card & { reference: string }) | null>;
  /** The account that a specialist is paid into. The same key gives the same account. */
  openAccount: (request: { key: string }) => Promise<string>;
  chargeFee: (request: Movement & { cardReference: string }) => Promise<Outcome>;
  transferToSpecialist: (request: Movement & { accountId: string }) => Promise<Outcome>;
  /** What became of the call with this key, or null if it never arrived. */
  lookup: (key: string) => Promise<Outcome | null>;
}
