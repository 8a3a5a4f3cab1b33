const STANDARD_BP = 2000;
const REDUCED_OVERSEAS_BP = 850;
/** Guadeloupe, Martinique and Réunion. */
const REDUCED_DEPARTMENTS = ['971', '972', '974'];

/** VAT follows the specialist: where they are established, and whether they are liable at all. */
export function vatRateBp(specialist: { inseeCode: string; liable: boolean }): number {
  if (!specialist.liable) return 0;
  if (REDUCED_DEPARTMENTS.includes(specialist.inseeCode.slice(0, 3))) return REDUCED_OVERSEAS_BP;
  return /^9[78]/.test(specialist.inseeCode) ? 0 : STANDARD_BP;
}

/** The VAT inside a total that includes it, to the nearest cent. */
export function vatIncluded(totalCents: number, rateBp: number): number {
  const gross = 10_000 + rateBp;
  return Math.floor((2 * totalCents * rateBp + gross) / (2 * gross));
}

/** A French VAT number is the SIREN behind a key that is worked out from it. */
export function vatNumberOf(siret: string): string {
  const siren = siret.slice(0, 9);
  return `FR${String((12 + 3 * (Number(siren) % 97)) % 97).padStart(2, '0')}${siren}`;
}
