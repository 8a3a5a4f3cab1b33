export const ROLES = ['buyer', 'specialist'] as const;
export type Role = (typeof ROLES)[number];

export const SPECIALIST_STATUSES = ['pending_review', 'approved', 'rejected', 'suspended'] as const;
export type SpecialistStatus = (typeof SPECIALIST_STATUSES)[number];

export const SPECIALTIES = [
  'french_makes',
  'german_makes',
  'asian_makes',
  'diesel',
  'hybrid_electric',
  'automatic_gearboxes',
  'bodywork',
  'electronics',
  'vans',
  'four_wheel_drive',
  'sports_cars',
  'classic_cars',
] as const;
export type Specialty = (typeof SPECIALTIES)[number];

/** "Karim B.": how a person appears to anyone but themselves, outside an invoice. */
export function publicName(person: { firstName: string; lastName: string }): string {
  const initial = /\p{Lu}/u.exec(person.lastName) ?? /\p{L}/u.exec(person.lastName);
  return initial ? `${person.firstName} ${initial[0].toUpperCase()}.` : person.firstName;
}

interface Business {
  siret: string;
  legalName: string;
}

/** An approval is of one business: another SIRET or legal name is reviewed again. */
export function statusAfterEdit(
  before: (Business & { status: SpecialistStatus }) | undefined,
  after: Business,
): SpecialistStatus {
  if (before?.status === 'suspended') return 'suspended';
  const isSame = before?.siret === after.siret && before.legalName === after.legalName;
  return isSame && before.status === 'approved' ? 'approved' : 'pending_review';
}
