import { hash } from 'node:crypto';
import type { contract, InputOf, Session } from '@vigie/api';
import { after, DAY_MS } from '@vigie/domain';
import type { Context, Job, Transaction } from '../../infra/context';
import type { Exchange } from '../../infra/http/route';
import { refusal } from '../../infra/refusal';
import { matchesPassword } from './passwords';
import { openSession } from './sessions';
import { readUser } from './users';

const FREE_FAILURES = 5;
const FIRST_DELAY_SECONDS = 15;
const LONGEST_DELAY_SECONDS = 15 * 60;

export async function signIn(
  ctx: Context,
  _caller: null,
  { email, password, client }: InputOf<typeof contract.signIn>,
  { cookies }: Exchange,
): Promise<Session> {
  const emailDigest = hash('sha256', email);
  await ctx.transaction((tx) => countAttempt(tx, emailDigest));

  const identity = await ctx.db
    .selectFrom('identities')
    .select(['userId', 'passwordHash'])
    .where('provider', '=', 'password')
    .where('subject', '=', email)
    .executeTakeFirst();
  const matches = await matchesPassword(password, identity?.passwordHash);
  if (!identity || !matches) throw refusal('wrong_credentials');

  await ctx.db.deleteFrom('signInAttempts').where('emailDigest', '=', emailDigest).execute();
  return openSession(ctx, await readUser(ctx, identity.userId), { kind: client, cookies });
}

/** An attempt counts as failed until it succeeds, so guessing in parallel gains nothing. */
async function countAttempt({ db, clock }: Transaction, emailDigest: string): Promise<void> {
  const { failures, lastAt } = await db
    .insertInto('signInAttempts')
    .values({ emailDigest, failures: 0, lastAt: clock.now() })
    .onConflict((conflict) => conflict.column('emailDigest').doUpdateSet({ emailDigest }))
    .returningAll()
    .executeTakeFirstOrThrow();

  const now = clock.now();
  if (failures >= FREE_FAILURES) {
    const delay = Math.min(
      FIRST_DELAY_SECONDS * 2 ** (failures - FREE_FAILURES),
      LONGEST_DELAY_SECONDS,
    );
    const retryAfterSeconds = Math.ceil(delay - (now.getTime() - lastAt.getTime()) / 1000);
    if (retryAfterSeconds > 0) throw refusal('too_many_attempts', { retryAfterSeconds });
  }
  await db
    .updateTable('signInAttempts')
    .set({ failures: failures + 1, lastAt: now })
    .where('emailDigest', '=', emailDigest)
    .execute();
}

export const forgetOldAttempts: Job = {
  name: 'forget-old-attempts',
  cron: '23 * * * *',
  run: async ({ db, clock }) => {
    await db
      .deleteFrom('signInAttempts')
      .where('lastAt', '<', after(clock.now(), -DAY_MS))
      .execute();
  },
};
