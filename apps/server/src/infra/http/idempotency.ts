import { hash } from 'node:crypto';
import { IDEMPOTENCY_HEADER } from '@vigie/api';
import { after, DAY_MS } from '@vigie/domain';
import type { Job, Transaction } from '../context';
import { invalidField, refusal } from '../refusal';

const KEPT_MS = 7 * DAY_MS;

interface Command {
  userId: string;
  key: unknown;
  /** Whatever makes this command this one and no other. */
  request: unknown;
}

/** The key, the effect and the answer commit together. A refusal rolls all three back. */
export async function once(
  tx: Transaction,
  command: Command,
  run: () => unknown,
): Promise<unknown> {
  const { userId, key } = command;
  if (typeof key !== 'string' || !/^[\w-]{8,100}$/.test(key)) {
    throw invalidField(IDEMPOTENCY_HEADER, 'required');
  }
  const requestDigest = hash('sha256', JSON.stringify(command.request));

  // A twin that is still running holds the row, so this waits for its answer.
  const known = await tx.db
    .insertInto('idempotencyKeys')
    .values({ userId, key, requestDigest, answer: null, createdAt: tx.clock.now() })
    .onConflict((conflict) => conflict.columns(['userId', 'key']).doUpdateSet({ key }))
    .returning(['requestDigest', 'answer'])
    .executeTakeFirstOrThrow();
  if (known.requestDigest !== requestDigest) throw refusal('idempotency_key_reused');
  if (known.answer !== null) return known.answer;

  const answer = await run();
  await tx.db
    .updateTable('idempotencyKeys')
    .set({ answer })
    .where('userId', '=', userId)
    .where('key', '=', key)
    .execute();
  return answer;
}

export const forgetOldKeys: Job = {
  name: 'forget-old-keys',
  cron: '17 * * * *',
  run: async ({ db, clock }) => {
    const oldest = after(clock.now(), -KEPT_MS);
    await db.deleteFrom('idempotencyKeys').where('createdAt', '<', oldest).execute();
  },
};
