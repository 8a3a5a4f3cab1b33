import { after, DAY_MS } from '@vigie/domain';
import type { AdjustableClock } from '../infra/clock';
import { createUser } from '../modules/accounts';
import { saveCard } from '../modules/cards';
import type { Server } from '../server';
import { playBooking } from './play-booking';
import { SAMPLE_CARS } from './sample-cars';
import { addSampleSpecialists } from './sample-specialists';

/** Puts the clock back where it was left. False if the trial has yet to be seeded. */
export async function resumeTrial({ ctx }: Server, clock: AdjustableClock): Promise<boolean> {
  const known = await ctx.db.selectFrom('trial').select('clockOffsetMs').executeTakeFirst();
  clock.offsetMs = known?.clockOffsetMs ?? 0;
  return known !== undefined;
}

export async function seedTrial(server: Server, clock: AdjustableClock): Promise<void> {
  const { ctx } = server;
  const [specialistId = ''] = await ctx.transaction(addSampleSpecialists);
  const { id: buyerId } = await createUser(ctx, {
    firstName: 'Élise',
    lastName: 'Martin',
    role: 'buyer',
    language: 'fr',
    email: 'buyer@sample.invalid',
    phone: '+33639989999',
    billingAddress: { street: '2 rue de l’Exemple', postcode: '59000', city: 'Lille' },
  });
  const buyer = { id: buyerId, role: 'buyer' } as const;
  const specialist = { id: specialistId, role: 'specialist' } as const;
  await saveCard(ctx, buyer, { token: 'test_success' });

  const today = clock.now();
  for (const car of SAMPLE_CARS)
    await playBooking({ server, clock, buyer, specialist }, car, today);
  clock.offsetMs = 0;
  await server.runSweeps();

  // The past is not news: only the latest requests are left unread.
  await ctx.db
    .updateTable('notifications')
    .set({ readAt: today })
    .where((eb) => eb('createdAt', '<', after(today, -DAY_MS / 4)).or('createdAt', '>=', today))
    .execute();
  await ctx.db.insertInto('trial').values({ buyerId, specialistId, seededAt: today }).execute();
}
