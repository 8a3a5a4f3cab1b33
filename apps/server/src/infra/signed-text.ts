import { createHmac, timingSafeEqual } from 'node:crypto';

/** `purpose` keeps what was signed for one use from passing for another. */
export function sign(secret: string, purpose: string, text: string): string {
  return `${text}.${createHmac('sha256', secret).update(`${purpose}:${text}`).digest('base64url')}`;
}

/** The text, if we signed it. */
export function unsign(secret: string, purpose: string, signed: string): string | null {
  const text = signed.slice(0, signed.lastIndexOf('.'));
  const [given, expected] = [Buffer.from(signed), Buffer.from(sign(secret, purpose, text))];
  return given.length === expected.length && timingSafeEqual(given, expected) ? text : null;
}
