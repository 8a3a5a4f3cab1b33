import type { Actor, BookingFacts } from './facts';
import { MOVE_NAMES, MOVES, type Move, type MoveRefusal, type MoveRule } from './moves';
import type { BookingStatus } from './statuses';

export type Decision = { ok: true; to: BookingStatus } | { ok: false; refusal: MoveRefusal };

export function decideMove(booking: BookingFacts, move: Move, actor: Actor, now: Date): Decision {
  const rule: MoveRule = MOVES[move];
  if (!rule.by.includes(actor) || !rule.from.includes(booking.status)) {
    return { ok: false, refusal: 'move_not_allowed' };
  }
  for (const guard of rule.guards ?? []) {
    const refusal = guard(booking, now, actor);
    if (refusal) return { ok: false, refusal };
  }
  return { ok: true, to: rule.to ?? booking.status };
}

export function availableMoves(booking: BookingFacts, actor: Actor, now: Date): Move[] {
  return MOVE_NAMES.filter((move) => decideMove(booking, move, actor, now).ok);
}
