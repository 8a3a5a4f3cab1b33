import { createHmac, timingSafeEqual } from 'node:crypto';

export interface RefreshToken {
  sessionId: string;
  generation: number;
}

/**
 * A token is signed rather than stored. Its successor can then be given again, unchanged, to a
 * client whose reply was lost, and a copy of the database holds nothing to sign in with.
 */
export function writeRefreshToken(secret: string, { sessionId, generation }: RefreshToken): string {
  const claim = `${sessionId}.${generation}`;
  return `${claim}.${createHmac('sha256', secret).update(`refresh:${claim}`).digest('base64url')}`;
}

export function readRefreshToken(secret: string, text: string): RefreshToken | null {
  const [sessionId = '', generation] = text.split('.');
  const token = { sessionId, generation: Number(generation) };
  const given = Buffer.from(text);
  const expected = Buffer.from(writeRefreshToken(secret, token));
  return given.length === expected.length && timingSafeEqual(given, expected) ? token : null;
}
