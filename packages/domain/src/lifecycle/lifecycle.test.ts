import { describe, expect, it } from 'vitest';
import { after, DAY_MS, HOUR_MS } from '../time';
import {
  ACTORS,
  availableMoves,
  BOOKING_STATUSES,
  decideMove,
  dueDeadline,
  isOpen,
  MOVE_NAMES,
  pendingDeadlines,
} from '.';

const created = new Date('2027-01-06T09:00:00Z');
const hours = (count) => after(created, count * HOUR_MS);
const days = (count) => after(created, count * DAY_MS);

const booking = (status, facts = {}) => ({
  status,
  createdAt: created,
  movedAt: created,
  slotStart: days(3),
  slotProposedBy: null,
  opinion: null,
  feeCents: null,
  disputed: false,
  chargingSince: null,
  ...facts,
});

/** Between them, these open and close every guard. */
const circumstances = [
  [{ opinion: 'favourable', feeCents: 80_00, slotProposedBy: 'buyer' }, hours(1)],
  [{ opinion: 'unfavourable', feeCents: 0, slotProposedBy: 'specialist' }, days(40)],
  [{ feeCents: 80_00, disputed: true }, days(4)],
];

const LEGAL = `
  requested        specialist accept               accepted
  requested        specialist decline              declined
  requested        system     expire               declined
  requested        buyer      cancel               cancelled
  requested        buyer      withdrawFromContract cancelled
  requested        staff      cancelByStaff        cancelled
  accepted         specialist start                in_progress
  accepted         specialist withdraw             cancelled
  accepted         specialist proposeSlot          accepted
  accepted         specialist acceptSlot           accepted
  accepted         specialist refuseSlot           accepted
  requested        buyer      giveAddress          requested
  accepted         buyer      giveAddress          accepted
  accepted         buyer      proposeSlot          accepted
  accepted         buyer      acceptSlot           accepted
  accepted         buyer      refuseSlot           accepted
  accepted         buyer      cancel               cancelled
  accepted         buyer      withdrawFromContract cancelled
  accepted         buyer      reportNoShow         cancelled
  accepted         system     lapseVisit           cancelled
  accepted         staff      cancelByStaff        cancelled
  in_progress      specialist submitReport         report_delivered
  in_progress      specialist withdraw             cancelled
  in_progress      system     lapseInspection      cancelled
  in_progress      staff      cancelByStaff        cancelled
  report_delivered system     openNegotiation      negotiating
  report_delivered system     adviseAgainst        no_purchase
  negotiating      specialist enterPrice           negotiating
  negotiating      buyer      confirmPrice         price_confirmed
  negotiating      buyer      disputePrice         negotiating
  negotiating      buyer      walkAway             no_purchase
  negotiating      system     lapseNegotiation     no_purchase
  negotiating      staff      correctPrice         negotiating
  negotiating      staff      endWithoutFee        no_purchase
  price_confirmed  buyer      pay                  price_confirmed
  price_confirmed  system     recordPayment        paid
  price_confirmed  system     closeWithoutFee      closed
  price_confirmed  staff      waiveFee             closed
  paid             system     close                closed
`;

describe('the moves', () => {
  it('are these and no others, over every status, move and actor', () => {
    const allowed = new Set();
    for (const status of BOOKING_STATUSES) {
      for (const move of MOVE_NAMES) {
        for (const actor of ACTORS) {
          for (const [facts, now] of circumstances) {
            const decision = decideMove(booking(status, facts), move, actor, now);
            if (decision.ok) allowed.add(`${status} ${actor} ${move} ${decision.to}`);
          }
        }
      }
    }
    const rows = LEGAL.trim().split('\n');
    expect(allowed).toEqual(new Set(rows.map((row) => row.trim().replace(/ +/g, ' '))));
  });

  it.each([
    ['accept', 'specialist', booking('requested'), hours(24), 'request_expired'],
    [
      'accept',
      'specialist',
      booking('requested', { slotStart: hours(3) }),
      hours(3),
      'request_expired',
    ],
    ['expire', 'system', booking('requested'), after(hours(24), -1), 'too_early'],
    ['withdrawFromContract', 'buyer', booking('accepted'), days(14), 'cooling_off_over'],
    ['reportNoShow', 'buyer', booking('accepted'), days(2), 'too_early'],
    [
      'acceptSlot',
      'buyer',
      booking('accepted', { slotProposedBy: 'buyer' }),
      days(1),
      'move_not_allowed',
    ],
    [
      'openNegotiation',
      'system',
      booking('report_delivered', { opinion: 'unfavourable' }),
      days(1),
      'move_not_allowed',
    ],
    ['confirmPrice', 'buyer', booking('negotiating'), days(1), 'no_price_yet'],
    [
      'lapseNegotiation',
      'system',
      booking('negotiating', { disputed: true }),
      days(90),
      'move_not_allowed',
    ],
    [
      'closeWithoutFee',
      'system',
      booking('price_confirmed', { feeCents: 1 }),
      days(1),
      'move_not_allowed',
    ],
    [
      'pay',
      'buyer',
      booking('price_confirmed', { feeCents: 1, chargingSince: created }),
      days(1),
      'payment_pending',
    ],
    [
      'waiveFee',
      'staff',
      booking('price_confirmed', { chargingSince: created }),
      days(1),
      'payment_pending',
    ],
  ])('refuse %s by the %s when its guard does not hold', (move, actor, facts, now, refusal) => {
    expect(decideMove(facts, move, actor, now)).toEqual({ ok: false, refusal });
  });

  it('give a buyer with a price to confirm their three choices', () => {
    const priced = booking('negotiating', { feeCents: 80_00 });
    expect(availableMoves(priced, 'buyer', days(1))).toEqual([
      'disputePrice',
      'confirmPrice',
      'walkAway',
    ]);
  });
});

describe('the deadlines', () => {
  it.each([
    [booking('requested'), [{ at: hours(24), move: 'expire' }]],
    [booking('requested', { slotStart: hours(5) }), [{ at: hours(5), move: 'expire' }]],
    [
      booking('accepted'),
      [
        { at: days(2), remind: 'visit' },
        { at: days(10), move: 'lapseVisit' },
      ],
    ],
    [
      booking('in_progress'),
      [
        { at: hours(72), ticket: 'inspection_overdue' },
        { at: days(30), move: 'lapseInspection' },
      ],
    ],
    [
      booking('negotiating'),
      [
        { at: days(3), remind: 'negotiation' },
        { at: days(7), remind: 'negotiation' },
        { at: days(30), move: 'lapseNegotiation' },
      ],
    ],
    [booking('negotiating', { disputed: true }), []],
    [booking('price_confirmed'), [{ at: days(7), ticket: 'payment_overdue' }]],
    [
      booking('price_confirmed', { chargingSince: hours(1) }),
      [{ at: hours(25), ticket: 'payment_unknown' }],
    ],
  ])('of a $status booking are the stated ones', (facts, deadlines) => {
    expect(pendingDeadlines(facts, created)).toEqual(deadlines);
  });

  it('end with the booking', () => {
    const ended = BOOKING_STATUSES.filter((status) => !isOpen(status));
    expect(ended.flatMap((status) => pendingDeadlines(booking(status), created))).toEqual([]);
  });

  it('make only moves that the table allows at that instant, and not before', () => {
    const timed = BOOKING_STATUSES.map((status) => booking(status)).flatMap((facts) =>
      pendingDeadlines(facts, created).flatMap(({ move, at }) =>
        move ? [{ facts, move, at }] : [],
      ),
    );
    expect(timed).toHaveLength(4);
    for (const { facts, move, at } of timed) {
      expect(decideMove(facts, move, 'system', at).ok).toBe(true);
      expect(decideMove(facts, move, 'system', after(at, -1)).ok).toBe(false);
    }
  });

  it('send a reminder once', () => {
    const facts = booking('negotiating');
    expect(dueDeadline(facts, created, days(3))).toEqual({ at: days(3), remind: 'negotiation' });
    expect(dueDeadline(facts, days(3), days(4))).toBeNull();
  });

  it('skip what an outage has made pointless, and never a move', () => {
    expect(dueDeadline(booking('accepted'), created, days(4))).toBeNull();
    expect(dueDeadline(booking('negotiating'), created, days(31))?.move).toBe('lapseNegotiation');
    expect(dueDeadline(booking('accepted'), days(20), days(20))?.move).toBe('lapseVisit');
  });
});
