import type { contract, InputOf, Session } from '@vigie/api';
import type { Context } from '../../infra/context';
import type { Exchange } from '../../infra/http/route';
import { refusal } from '../../infra/refusal';
import { hashPassword } from './passwords';
import { openSession } from './sessions';
import { createUser } from './users';

export async function signUp(
  ctx: Context,
  _caller: null,
  { password, client, ...person }: InputOf<typeof contract.signUp>,
  { cookies }: Exchange,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  const user = await ctx.transaction(async (tx) => {
    const created = await createUser(tx, person);
    await tx.db
      .insertInto('identities')
      .values({ provider: 'password', subject: person.email, userId: created.id, passwordHash })
      .onConflict((conflict) => conflict.doNothing())
      .returning('userId')
      .executeTakeFirstOrThrow(() => refusal('email_taken'));
    return created;
  });
  return openSession(ctx, user, { kind: client, cookies });
}
