import type { contract, InputOf, OutputOf } from '@vigie/api';
import type { SignedIn } from '../../infra/access-tokens';
import type { Context } from '../../infra/context';
import { refusal } from '../../infra/refusal';
import { grantAccess } from './sessions';

export async function chooseRole(
  ctx: Context,
  caller: SignedIn,
  { role }: InputOf<typeof contract.chooseRole>,
): Promise<OutputOf<typeof contract.chooseRole>> {
  const user = await ctx.db
    .updateTable('users')
    .set({ role })
    .where('id', '=', caller.id)
    .where((eb) => eb('role', 'is', null).or('role', '=', role))
    .returningAll()
    .executeTakeFirstOrThrow(() => refusal('role_already_chosen'));
  return grantAccess(ctx, user, caller.sessionId);
}
