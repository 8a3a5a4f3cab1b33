import { sign, unsign } from '../../infra/signed-text';

export interface RefreshToken {
  sessionId: string;
  generation: number;
}

/**
 * A token is signed rather than stored. Its successor can then be given again, unchanged, to a
 * client whose reply was lost, and a copy of the database holds nothing to sign in with.
 */
export function writeRefreshToken(secret: string, { sessionId, generation }: RefreshToken): string {
  return sign(secret, 'refresh', `${sessionId}.${generation}`);
}

export function readRefreshToken(secret: string, text: string): RefreshToken | null {
  const [sessionId, generation] = unsign(secret, 'refresh', text)?.split('.') ?? [];
  return sessionId ? { sessionId, generation: Number(generation) } : null;
}
