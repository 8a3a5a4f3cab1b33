import type { contract, InputOf, OwnProfile } from '@vigie/api';
import type { Caller } from '../../infra/access-tokens';
import type { Scope } from '../../infra/context';
import { refusal } from '../../infra/refusal';

const OWN = ['status', 'baseCommune as commune', 'rateBp', 'radiusKm'] as const;

export async function getOwnProfile(
  { db }: Scope,
  specialist: Caller,
): Promise<{ profile: OwnProfile | null }> {
  const own = db.selectFrom('specialistProfiles').select(OWN).where('userId', '=', specialist.id);
  return { profile: (await own.executeTakeFirst()) ?? null };
}

export function updateOwnProfile(
  { db }: Scope,
  specialist: Caller,
  changes: InputOf<typeof contract.updateOwnProfile>,
): Promise<OwnProfile> {
  return db
    .updateTable('specialistProfiles')
    .set((eb) => ({
      rateBp: changes.rateBp ?? eb.ref('rateBp'),
      radiusKm: changes.radiusKm ?? eb.ref('radiusKm'),
    }))
    .where('userId', '=', specialist.id)
    .returning(OWN)
    .executeTakeFirstOrThrow(() => refusal('not_found'));
}
