import type { Booking } from '@vigie/api';
import { settle, type BookingStatus, type Deal } from '@vigie/domain';
import type { Formatter } from '@vigie/i18n';
import type { Tone } from '@vigie/tokens';
import type { TFunction } from 'i18next';

/** A status with the facts that change what there is to say about it. */
export type Stage =
  | 'requested'
  | 'accepted'
  | 'inspecting'
  | 'negotiating'
  | 'priced'
  | 'pricedAsAsked'
  | 'disputed'
  | 'charging'
  | 'challenged'
  | 'cardDeclined'
  | 'paid'
  | 'free'
  | 'unfavourable'
  | 'notBought'
  | 'declined'
  | 'expired'
  | 'cancelled';

export function stageOf(booking: Booking): Stage {
  switch (booking.status) {
    case 'in_progress':
      return 'inspecting';
    case 'report_delivered':
    case 'negotiating':
      if (booking.negotiatedCents === null) return 'negotiating';
      if (booking.disputed) return 'disputed';
      return booking.negotiatedCents < booking.askingCents ? 'priced' : 'pricedAsAsked';
    case 'price_confirmed':
      if (booking.payment?.needsAction) return 'challenged';
      return booking.payment?.status === 'failed' ? 'cardDeclined' : 'charging';
    case 'paid':
    case 'closed':
      return booking.invoice ? 'paid' : 'free';
    case 'no_purchase':
      return booking.opinion === 'unfavourable' ? 'unfavourable' : 'notBought';
    case 'declined':
      return booking.timeline.some(({ move }) => move === 'expire') ? 'expired' : 'declined';
    default:
      return booking.status;
  }
}

export function toneOf(status: BookingStatus): Tone {
  if (status === 'requested') return 'warning';
  if (status === 'paid' || status === 'closed') return 'ok';
  return ['declined', 'cancelled', 'no_purchase'].includes(status) ? 'neutral' : 'brand';
}

/** Null until a price is entered, and when the car is not bought. */
export function dealOf({ askingCents, negotiatedCents, rateBp, status }: Booking): Deal | null {
  return negotiatedCents === null || status === 'no_purchase'
    ? null
    : { askingCents, negotiatedCents, rateBp };
}

/** The lines from the asking price to the fee, the same in the worked example and on the bill. */
export function dealLines(t: TFunction, format: Formatter, deal: Deal): [string, string][][] {
  const { savingCents, feeCents } = settle(deal);
  return [
    [
      [t('money.asking'), format.money(deal.askingCents)],
      [t('money.negotiated'), format.money(deal.negotiatedCents)],
    ],
    [
      [t('money.saving'), format.money(savingCents)],
      [t('money.fee', { rate: format.rate(deal.rateBp) }), format.fee(feeCents)],
    ],
  ];
}
