import { createSecretKey, type KeyObject } from 'node:crypto';
import { after, type Role } from '@vigie/domain';
import { jwtVerify, SignJWT } from 'jose';
import type { Clock } from './clock';
import type { Db } from './database/engine';

export const ACCESS_TOKEN_SECONDS = 15 * 60;

export interface Caller {
  id: string;
  role: Role | null;
}

export interface SignedIn extends Caller {
  sessionId: string;
}

interface Claims {
  uid: string;
  role: Role | null;
  sid: string;
  exp: number;
}

/** A token says all that a request needs, so checking one costs no query. */
export class AccessTokens {
  private readonly key: KeyObject;
  /** Ended sessions, until their last token has run out anyway. Oldest first. */
  private readonly revoked = new Map<string, Date>();

  constructor(
    secret: string,
    private readonly clock: Clock,
  ) {
    this.key = createSecretKey(secret, 'utf8');
  }

  issue(authUid: string, caller: SignedIn): Promise<string> {
    return new SignJWT({ uid: caller.id, role: caller.role, sid: caller.sessionId })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(authUid)
      .setExpirationTime(after(this.clock.now(), ACCESS_TOKEN_SECONDS * 1000))
      .sign(this.key);
  }

  async verify(token: string): Promise<(SignedIn & { expiresAt: Date }) | null> {
    const options = { algorithms: ['HS256'], currentDate: this.clock.now() };
    const verified = await jwtVerify<Claims>(token, this.key, options).catch(() => null);
    if (!verified || this.revoked.has(verified.payload.sid)) return null;
    const { uid, role, sid, exp } = verified.payload;
    return { id: uid, role, sessionId: sid, expiresAt: new Date(exp * 1000) };
  }

  revoke(sessionId: string): void {
    const oldest = this.oldestLiveIssue();
    for (const [id, revokedAt] of this.revoked) {
      if (revokedAt >= oldest) break;
      this.revoked.delete(id);
    }
    this.revoked.set(sessionId, this.clock.now());
  }

  /** Catches up on the sign-outs that were announced while this server was not listening. */
  async loadRevocations(db: Db): Promise<void> {
    const sessions = await db
      .selectFrom('sessions')
      .select('id')
      .where('revokedAt', '>=', this.oldestLiveIssue())
      .execute();
    for (const { id } of sessions) this.revoke(id);
  }

  private oldestLiveIssue(): Date {
    return after(this.clock.now(), -ACCESS_TOKEN_SECONDS * 1000);
  }
}
