import type { ClientKind, Session } from '@vigie/api';
import { DAY_MS } from '@vigie/domain';
import { ACCESS_TOKEN_SECONDS, type SignedIn } from '../../infra/access-tokens';
import type { Context } from '../../infra/context';
import type { Cookies, Exchange } from '../../infra/http/route';
import { writeRefreshToken, type RefreshToken } from './refresh-tokens';
import { userView, type UserRow } from './users';

export const SESSION_IDLE_MS = 60 * DAY_MS;

export interface Client {
  kind: ClientKind;
  cookies: Cookies;
}

/** One for each account, so that two tabs of a browser can be two people. */
export function cookieName(userId: string): string {
  return `vigie_${userId}`;
}

export async function grantAccess(
  ctx: Context,
  user: UserRow,
  sessionId: string,
): Promise<Omit<Session, 'refreshToken'>> {
  const caller = { id: user.id, role: user.role, sessionId };
  const accessToken = await ctx.tokens.issue(user.authUid, caller);
  return { accessToken, expiresInSeconds: ACCESS_TOKEN_SECONDS, user: userView(user) };
}

export async function grantTokens(
  ctx: Context,
  user: UserRow,
  next: RefreshToken,
  client: Client,
): Promise<Session> {
  const access = await grantAccess(ctx, user, next.sessionId);
  const refreshToken = writeRefreshToken(ctx.settings.tokenSecret, next);
  if (client.kind === 'native') return { ...access, refreshToken };
  client.cookies.set(cookieName(user.id), refreshToken, SESSION_IDLE_MS / 1000);
  return { ...access, refreshToken: null };
}

export async function openSession(ctx: Context, user: UserRow, client: Client): Promise<Session> {
  const { id } = await ctx.db
    .insertInto('sessions')
    .values({ userId: user.id, usedAt: ctx.clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return grantTokens(ctx, user, { sessionId: id, generation: 1 }, client);
}

export async function revokeSession(ctx: Context, sessionId: string): Promise<void> {
  await ctx.transaction(async (tx) => {
    const revokedAt = tx.clock.now();
    await tx.db.updateTable('sessions').set({ revokedAt }).where('id', '=', sessionId).execute();
    await tx.broadcast({ revokedSession: sessionId });
  });
  // The broadcast comes back to this server too, but perhaps after the caller's next request.
  ctx.tokens.revoke(sessionId);
}

export async function signOut(
  ctx: Context,
  caller: SignedIn,
  _input: object,
  { cookies }: Exchange,
): Promise<{ done: true }> {
  await revokeSession(ctx, caller.sessionId);
  cookies.set(cookieName(caller.id), '', 0);
  return { done: true };
}
