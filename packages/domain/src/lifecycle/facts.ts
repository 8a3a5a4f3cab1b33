import type { Role } from '../people';
import type { BookingStatus } from './statuses';

export const ACTORS = ['buyer', 'specialist', 'staff', 'system'] as const;
export type Actor = (typeof ACTORS)[number];

export const OPINIONS = ['favourable', 'unfavourable'] as const;
export type Opinion = (typeof OPINIONS)[number];

/** All that the lifecycle needs to know about a booking. */
export interface BookingFacts {
  status: BookingStatus;
  createdAt: Date;
  /** The latest move of any kind, even one that left the status as it was. */
  movedAt: Date;
  slotStart: Date;
  slotProposedBy: Role | null;
  opinion: Opinion | null;
  /** Null until a price is entered. */
  feeCents: number | null;
  disputed: boolean;
  /** Since when a charge has been waiting for its outcome. */
  chargingSince: Date | null;
}
