import type { DocumentKind, OwnProfile, Place, User } from '@vigie/api';
import { Application } from '@vigie/api';
import { chosen, typedFields } from '@vigie/domain';
import type { Formatter } from '@vigie/i18n';
import type { Control as FormControl } from 'react-hook-form';
import * as v from 'valibot';

const { baseInseeCode, acceptsMandate, ...asSent } = Application.entries;

/** The contract's own rules, but for the fields that are typed as text or picked. */
export const ApplicationForm = v.pipe(
  v.object({
    ...asSent,
    experienceYears: typedFields.experienceYears,
    rateBp: typedFields.commissionRate,
    radiusKm: typedFields.radiusKm,
    base: chosen(v.custom<Place>(Boolean)),
    acceptsMandate: v.pipe(
      v.boolean(),
      v.check((ticked) => ticked, 'must_accept'),
    ),
  }),
  v.transform(({ base, ...rest }): Application => ({
    ...rest,
    baseInseeCode: base.inseeCode,
    acceptsMandate: true,
  })),
);

export type TypedApplication = v.InferInput<typeof ApplicationForm>;

export interface StepProps {
  control: FormControl<TypedApplication, unknown, Application>;
}

/** Prefilled from the account, and from the profile if there is one. */
export function typedFrom(
  user: User,
  profile: OwnProfile | null,
  format: Formatter,
): TypedApplication {
  const idsOf = (wanted: DocumentKind): string[] =>
    profile?.documents.flatMap(({ id, kind }) => (kind === wanted ? id : [])) ?? [];
  return {
    firstName: user.firstName,
    lastName: user.lastName,
    phone: user.phone ? format.phone(user.phone) : '',
    portraitId: idsOf('portrait')[0] ?? null,
    legalName: profile?.legalName ?? `${user.firstName} ${user.lastName}`,
    siret: profile?.siret ?? '',
    soleTrader: profile?.soleTrader ?? true,
    vatLiable: Boolean(profile?.vatNumber),
    billingAddress: user.billingAddress ?? { street: '', postcode: '', city: '' },
    experienceYears: profile ? String(profile.experienceYears) : '',
    specialties: profile?.specialties ?? [],
    bio: profile?.bio ?? '',
    base: profile?.base ?? null,
    rateBp: format.number((profile?.rateBp ?? 1000) / 100),
    radiusKm: String(profile?.radiusKm ?? 40),
    weeklySlots: profile?.weeklySlots ?? [],
    proofIds: idsOf('proof'),
    acceptsMandate: profile !== null,
  };
}
