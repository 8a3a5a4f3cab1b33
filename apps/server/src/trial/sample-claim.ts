import type { Caller } from '../infra/access-tokens';
import { decideClaim, fileClaim } from '../modules/guarantees';
import type { Server } from '../server';

/** A claim that staff have accepted, with its refund and its credit note. */
export async function playClaim(server: Server, buyer: Caller, bookingId: string): Promise<void> {
  await server.ctx.transaction(async (tx) => {
    const description =
      'La climatisation ne fait pas de froid : le garage a trouvé le circuit vide.';
    const { claims } = await fileClaim(tx, buyer, {
      bookingId,
      description,
      code: 'static_test.air_conditioning',
      pictureIds: [],
    });
    const reason = 'Le défaut était visible le jour de l’inspection.';
    for (const { id: claimId } of claims)
      await decideClaim(tx, { bookingId, claimId, status: 'accepted', refundCents: 30_00, reason });
  });
  await server.finishJobs();
}
