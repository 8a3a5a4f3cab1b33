export interface Prices {
  askingCents: number;
  negotiatedCents: number;
}

export interface Deal extends Prices {
  rateBp: number;
}

export interface Settlement {
  savingCents: number;
  feeCents: number;
  /** What the buyer keeps of the saving once the fee is paid. */
  gainCents: number;
}

const WHOLE_BP = 10_000;
const LARGE_SAVING_BP = 3000;

/** A share in basis points, to the nearest cent, halves up. Integers throughout, so it is exact. */
export function shareOf(cents: number, bp: number): number {
  return Math.floor((cents * bp + WHOLE_BP / 2) / WHOLE_BP);
}

function savingOf({ askingCents, negotiatedCents }: Prices): number {
  return Math.max(0, askingCents - negotiatedCents);
}

/** The fee in cents, VAT included. */
export function computeFee(deal: Deal): number {
  return shareOf(savingOf(deal), deal.rateBp);
}

export function settle(deal: Deal): Settlement {
  const savingCents = savingOf(deal);
  const feeCents = computeFee(deal);
  return { savingCents, feeCents, gainCents: savingCents - feeCents };
}

/** What is left of a fee for the specialist after the platform's share. */
export function specialistShare(feeCents: number, platformShareBp: number): number {
  return feeCents - shareOf(feeCents, platformShareBp);
}

/** Above 30 %, someone has more likely typed the saving than the price, so both sides are asked. */
export function isLargeSaving(prices: Prices): boolean {
  return savingOf(prices) * WHOLE_BP > prices.askingCents * LARGE_SAVING_BP;
}

/** A plausible outcome for this car, 8 % off in round euros, to show a rate as an amount. */
export function exampleDeal(askingCents: number, rateBp: number): Deal {
  const step = askingCents < 2500_00 ? 10_00 : 50_00;
  const savingCents = Math.round(shareOf(askingCents, 800) / step) * step;
  return { askingCents, negotiatedCents: askingCents - savingCents, rateBp };
}
