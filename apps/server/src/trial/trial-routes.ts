import { contract, type SamplePerson } from '@vigie/api';
import { HOUR_MS, publicName } from '@vigie/domain';
import type { AdjustableClock } from '../infra/clock';
import type { Context } from '../infra/context';
import { route, type Route } from '../infra/http/route';
import { refusal } from '../infra/refusal';
import { openSession, readUser } from '../modules/accounts';
import { getService } from '../modules/service';
import { requireOwnProfile } from '../modules/specialists';
import type { Server } from '../server';

const RECENTLY_BOOKED = 3;

async function listSamplePeople(ctx: Context): Promise<{ people: SamplePerson[] }> {
  const trial = await ctx.db.selectFrom('trial').selectAll().executeTakeFirstOrThrow();
  const recent = await ctx.db
    .selectFrom('bookings')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleId')
    .innerJoin('specialistProfiles', 'userId', 'specialistId')
    .select(['specialistId', 'make', 'model'])
    .where('fictional', '=', true)
    .where('bookings.createdAt', '>', trial.seededAt)
    .orderBy('bookings.createdAt', 'desc')
    .limit(RECENTLY_BOOKED)
    .execute();

  const ids = [...recent.map((row) => row.specialistId), trial.buyerId, trial.specialistId];
  const people = [...new Set(ids)].map(async (userId): Promise<SamplePerson> => {
    const booked = recent.find((row) => row.specialistId === userId);
    return {
      userId,
      name: publicName(await readUser(ctx, userId)),
      role: userId === trial.buyerId ? 'buyer' : 'specialist',
      bookedFor: booked ? `${booked.make} ${booked.model}` : null,
    };
  });
  return { people: await Promise.all(people) };
}

export function trialRoutes(server: Server, clock: AdjustableClock): Route[] {
  return [
    route(contract.listSamplePeople, listSamplePeople),

    route(contract.signInAsSample, async (ctx, _caller, { userId, client }, { cookies }) => {
      // Sample people are those without a way to sign in; a newcomer's own account keeps its password.
      const user = await ctx.db
        .selectFrom('users')
        .leftJoin('identities', 'identities.userId', 'users.id')
        .selectAll('users')
        .where('users.id', '=', userId)
        .where('identities.userId', 'is', null)
        .executeTakeFirstOrThrow(() => refusal('not_found'));
      return openSession(ctx, user, { kind: client, cookies });
    }),

    route(contract.approveOwnProfile, async (ctx, specialist) => {
      await ctx.db
        .updateTable('specialistProfiles')
        .set({ status: 'approved' })
        .where('userId', '=', specialist.id)
        .where('status', '=', 'pending_review')
        .execute();
      return requireOwnProfile(ctx, specialist);
    }),

    route(contract.advanceClock, async (ctx, _caller, { hours }) => {
      clock.offsetMs += hours * HOUR_MS;
      await ctx.db.updateTable('trial').set({ clockOffsetMs: clock.offsetMs }).execute();
      await server.runSweeps();
      return getService(ctx);
    }),
  ];
}
