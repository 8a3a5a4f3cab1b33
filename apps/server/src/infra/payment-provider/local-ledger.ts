import { randomUUID } from 'node:crypto';
import type { DeclineReason } from '@vigie/api';
import type { Insertable, Selectable } from 'kysely';
import type { Db, Tables } from '../database/engine';
import type { Outcome } from './provider';

export type Entry = Selectable<Tables['localProviderLedger']>;

export const succeeded = (): Outcome => ({
  status: 'succeeded',
  reference: `local_${randomUUID()}`,
});
export const declined = (reason: DeclineReason = 'declined'): Outcome => ({
  status: 'declined',
  reason,
});

/** An entry reads as its interim status until its time has come. */
export function outcomeAt({ outcome, interim, settlesAt }: Entry, now: Date): Outcome {
  return interim && now < settlesAt ? { status: interim } : outcome;
}

/** Answers with the entry that the key has, which is this one only the first time. */
export function record(db: Db, entry: Insertable<Tables['localProviderLedger']>): Promise<Entry> {
  return db
    .insertInto('localProviderLedger')
    .values(entry)
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet((eb) => ({ calls: eb('localProviderLedger.calls', '+', 1) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Locks an earlier movement, and answers with it and with those that have drawn on it. */
export async function drawOn(
  db: Db,
  reference: string,
): Promise<{ source: Entry | undefined; drawn: Entry[] }> {
  const entries = db.selectFrom('localProviderLedger').selectAll();
  const source = await entries.where('reference', '=', reference).forUpdate().executeTakeFirst();
  return { source, drawn: await entries.where('source', '=', reference).execute() };
}
