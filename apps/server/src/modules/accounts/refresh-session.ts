import type { contract, InputOf, Session } from '@vigie/api';
import { after } from '@vigie/domain';
import { sql } from 'kysely';
import type { Context } from '../../infra/context';
import type { Exchange } from '../../infra/http/route';
import { refusal } from '../../infra/refusal';
import { readRefreshToken } from './refresh-tokens';
import { cookieName, grantTokens, revokeSession, SESSION_IDLE_MS } from './sessions';
import { readUser } from './users';

/** A token works until its successor is used. After that, whoever presents it has a stolen copy. */
export async function refreshSession(
  ctx: Context,
  _caller: null,
  { userId, refreshToken }: InputOf<typeof contract.refreshSession>,
  { cookies }: Exchange,
): Promise<Session> {
  const presented = refreshToken ?? cookies.get(cookieName(userId)) ?? '';
  const token = readRefreshToken(ctx.settings.tokenSecret, presented);
  if (!token) throw refusal('session_expired');

  const now = ctx.clock.now();
  const session = await ctx.db
    .updateTable('sessions')
    .set({ generation: sql`greatest(generation, ${token.generation})`, usedAt: now })
    .where('id', '=', token.sessionId)
    .where('userId', '=', userId)
    .where('revokedAt', 'is', null)
    .where('usedAt', '>', after(now, -SESSION_IDLE_MS))
    .returning('generation')
    .executeTakeFirst();
  if (!session) throw refusal('session_expired');
  if (session.generation > token.generation) {
    await revokeSession(ctx, token.sessionId);
    throw refusal('session_expired');
  }

  const next = { ...token, generation: token.generation + 1 };
  const client = { kind: refreshToken ? 'native' : 'web', cookies } as const;
  return grantTokens(ctx, await readUser(ctx, userId), next, client);
}
