import type { Application, OwnProfile } from '@vigie/api';
import { statusAfterEdit, vatNumberOf } from '@vigie/domain';
import type { Caller } from '../../infra/access-tokens';
import type { Context } from '../../infra/context';
import { invalidField } from '../../infra/refusal';
import { claimDocuments, discardUnused } from '../files';
import { communeByCode } from '../places';
import { requireOwnProfile } from './own-profile';

export async function saveOwnProfile(
  ctx: Context,
  specialist: Caller,
  application: Application,
): Promise<OwnProfile> {
  const { id: userId } = specialist;
  const { firstName, lastName, phone, billingAddress, legalName, siret, soleTrader } = application;
  const { bio, experienceYears, rateBp, radiusKm } = application;
  const commune = communeByCode(application.baseInseeCode);
  if (!commune) throw invalidField('baseInseeCode', 'invalid');
  const paymentAccountId = await ctx.paymentProvider.openAccount({ key: userId });

  await ctx.transaction(async (tx) => {
    // Also the lock that makes two first saves run one after the other.
    await tx.db
      .updateTable('users')
      .set({ firstName, lastName, phone, billingAddress })
      .where('id', '=', userId)
      .execute();
    const before = await tx.db
      .selectFrom('specialistProfiles')
      .select(['status', 'siret', 'legalName'])
      .where('userId', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    const status = statusAfterEdit(before, application);
    if (status === 'pending_review' && application.proofIds.length === 0)
      throw invalidField('proofIds', 'proof_needed');

    // Those that the profile no longer names are discarded below.
    await tx.db
      .updateTable('documents')
      .set({ inUse: false })
      .where('userId', '=', userId)
      .execute();
    await claimDocuments(tx, userId, 'proof', application.proofIds);
    const [portraitKey = null] = await claimDocuments(
      tx,
      userId,
      'portrait',
      application.portraitId ? [application.portraitId] : [],
    );

    const profile = {
      ...{ status, legalName, siret, soleTrader, bio, experienceYears, rateBp, radiusKm, commune },
      specialties: [...new Set(application.specialties)],
      weeklySlots: [...new Set(application.weeklySlots)],
      vatNumber: application.vatLiable ? vatNumberOf(siret) : null,
      baseLat: commune.lat,
      baseLng: commune.lng,
      timeZone: commune.timeZone,
      portraitKey,
    };
    const once = { userId, paymentAccountId, mandateAcceptedAt: tx.clock.now() };
    // Not an upsert, which would draw a number for a series of invoices at each edit.
    if (before)
      await tx.db
        .updateTable('specialistProfiles')
        .set(profile)
        .where('userId', '=', userId)
        .execute();
    else
      await tx.db
        .insertInto('specialistProfiles')
        .values({ ...profile, ...once })
        .execute();
  });

  await discardUnused(ctx, userId, 0);
  return requireOwnProfile(ctx, specialist);
}
