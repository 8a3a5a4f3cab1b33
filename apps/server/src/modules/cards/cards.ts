import type { Card, contract, InputOf } from '@vigie/api';
import type { Caller } from '../../infra/access-tokens';
import type { Context, Scope } from '../../infra/context';
import { refusal } from '../../infra/refusal';

const SHOWN = ['brand', 'last4', 'expiryMonth', 'expiryYear'] as const;

export async function getCard({ db }: Scope, buyer: Caller): Promise<{ card: Card | null }> {
  const own = db.selectFrom('cards').select(SHOWN).where('userId', '=', buyer.id);
  return { card: (await own.executeTakeFirst()) ?? null };
}

export async function saveCard(
  { db, paymentProvider }: Context,
  buyer: Caller,
  { token }: InputOf<typeof contract.saveCard>,
): Promise<Card> {
  const saved = await paymentProvider.saveCard({ token });
  if (!saved) throw refusal('card_refused');
  const { reference: providerRef, ...card } = saved;
  return db
    .insertInto('cards')
    .values({ ...card, providerRef, userId: buyer.id })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ ...card, providerRef }))
    .returning(SHOWN)
    .executeTakeFirstOrThrow();
}

export async function removeCard({ db }: Scope, buyer: Caller): Promise<{ done: true }> {
  await db.deleteFrom('cards').where('userId', '=', buyer.id).execute();
  return { done: true };
}

/** The provider's reference for the buyer's card. */
export async function requireCard({ db }: Scope, buyerId: string): Promise<string> {
  const own = db.selectFrom('cards').select('providerRef').where('userId', '=', buyerId);
  return (await own.executeTakeFirstOrThrow(() => refusal('card_required'))).providerRef;
}
