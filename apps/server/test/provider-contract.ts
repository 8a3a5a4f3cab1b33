import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

/**
 * What any `PaymentProvider` must do. `setUp` gives the provider, and the tokens of a card that
 * works, one that is declined, and one that asks for 3-D Secure with the response that approves it.
 */
export function behavesAsAProvider(setUp) {
  async function charged(card = 'works', amountCents = 80_00) {
    const { provider, tokens, approval } = setUp();
    const { reference: cardReference } = await provider.saveCard({ token: tokens[card] });
    const request = { key: randomUUID(), amountCents, cardReference };
    const outcome = await provider.chargeFee(request);
    const moved = async (key) =>
      (await provider.listMovements(new Date(0))).filter((movement) => movement.key === key);
    return { provider, request, outcome, moved, approval, chargeReference: outcome.reference };
  }

  it('refuses a token that is not one of its own, and gives a key one account', async () => {
    const { provider } = setUp();
    const key = randomUUID();
    expect(await provider.saveCard({ token: 'unheard_of' })).toBeNull();
    expect(await provider.openAccount({ key })).toBe(await provider.openAccount({ key }));
  });

  it('charges once for a key, however often it is sent, and can be asked about it', async () => {
    const { provider, request, outcome, moved } = await charged();
    const again = await Promise.all([
      provider.chargeFee(request),
      provider.chargeFee(request),
      provider.lookup(request.key),
    ]);
    expect([outcome.status, again]).toEqual(['succeeded', [outcome, outcome, outcome]]);
    expect(await moved(request.key)).toEqual([
      { key: request.key, kind: 'charge', amountCents: 80_00 },
    ]);
    expect(await provider.lookup(randomUUID())).toBeNull();
  });

  it('answers a decline as a value, and moves nothing', async () => {
    const { outcome, request, moved } = await charged('declined');
    expect([outcome.status, await moved(request.key)]).toEqual(['declined', []]);
  });

  it('moves nothing until a challenge is met, then has news, and never changes its mind', async () => {
    const { provider, outcome, request, moved, approval } = await charged('challenges');
    expect([outcome.status, await moved(request.key)]).toEqual(['requires_action', []]);
    const news = [];
    const stop = provider.onNews((key) => news.push(key));
    await provider.completeAction({ key: request.key, response: approval });
    await expect.poll(() => news).toContain(request.key);
    stop();
    await provider.completeAction({ key: request.key, response: 'something else' });
    expect((await provider.lookup(request.key)).status).toBe('succeeded');
  });

  it('refunds once for a key, and never more than was charged', async () => {
    const { provider, chargeReference } = await charged();
    const refund = (key) => provider.refund({ key, amountCents: 50_00, chargeReference });
    const key = randomUUID();
    const first = await refund(key);
    expect([first.status, await refund(key), (await refund(randomUUID())).status]).toEqual([
      'succeeded',
      first,
      'declined',
    ]);
  });

  it('transfers out of a charge, and takes back no more than it transferred', async () => {
    const { provider, chargeReference } = await charged();
    const accountId = await provider.openAccount({ key: randomUUID() });
    const { reference: transferReference } = await provider.transferToSpecialist({
      key: randomUUID(),
      amountCents: 72_00,
      chargeReference,
      accountId,
    });
    const takeBack = async (amountCents) =>
      (await provider.reverseTransfer({ key: randomUUID(), amountCents, transferReference }))
        .status;
    expect([await takeBack(70_00), await takeBack(3_00)]).toEqual(['succeeded', 'declined']);
  });
}
