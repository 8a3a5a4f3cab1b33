import { DAY_MINUTES, LIMITS, SPECIALIST_STATUSES, SPECIALTIES, valueFields } from '@vigie/domain';
import * as v from 'valibot';
import { endpoint } from '../endpoint';
import { PostalAddress } from './accounts';
import { InseeCode, Place } from './places';
import { Id, Integer, Nothing } from './primitives';

function minutesBelow(limit: number, most: number): v.GenericSchema<number[]> {
  return v.pipe(v.array(v.pipe(Integer, v.minValue(0), v.maxValue(limit - 1))), v.maxLength(most));
}

const DayException = v.object({ off: v.boolean(), extra: minutesBelow(DAY_MINUTES, 24) });

/** What a specialist declares, when applying and at any later change. */
export const Application = v.object({
  firstName: valueFields.name,
  lastName: valueFields.name,
  phone: valueFields.phone,
  portraitId: v.nullable(Id),
  legalName: valueFields.line,
  siret: valueFields.siret,
  soleTrader: v.boolean(),
  vatLiable: v.boolean(),
  billingAddress: PostalAddress,
  experienceYears: valueFields.experienceYears,
  specialties: v.pipe(
    v.array(v.picklist(SPECIALTIES)),
    v.minLength(1, 'pick_one'),
    v.maxLength(SPECIALTIES.length),
  ),
  bio: v.pipe(valueFields.note, v.nonEmpty('required')),
  /** The base is this commune's centre, so that distances never point at a home. */
  baseInseeCode: InseeCode,
  rateBp: valueFields.rateBp,
  radiusKm: valueFields.radiusKm,
  /** In minutes from Monday 00:00, local time. */
  weeklySlots: minutesBelow(7 * DAY_MINUTES, 7 * 24),
  proofIds: v.pipe(v.array(Id), v.maxLength(LIMITS.documents)),
  /** Lets the platform issue invoices in the specialist's name. */
  acceptsMandate: v.literal(true, 'must_accept'),
});
export type Application = v.InferOutput<typeof Application>;

const DOCUMENT_KINDS = ['portrait', 'proof', 'claim'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const OwnProfile = v.object({
  status: v.picklist(SPECIALIST_STATUSES),
  available: v.boolean(),
  legalName: v.string(),
  siret: v.string(),
  soleTrader: v.boolean(),
  vatNumber: v.nullable(v.string()),
  experienceYears: Integer,
  specialties: v.array(v.picklist(SPECIALTIES)),
  bio: v.string(),
  base: Place,
  rateBp: Integer,
  radiusKm: Integer,
  weeklySlots: v.array(Integer),
  /** By local day, as "2027-01-09". */
  exceptions: v.record(v.string(), DayException),
  documents: v.array(v.object({ id: Id, kind: v.picklist(DOCUMENT_KINDS), url: v.string() })),
});
export type OwnProfile = v.InferOutput<typeof OwnProfile>;

const ownProfile = { path: '/me/specialist', access: 'specialist', output: OwnProfile } as const;

export const application = {
  getOwnProfile: endpoint({
    ...ownProfile,
    method: 'GET',
    summary: 'Read one’s own specialist profile, if there is one yet',
    input: Nothing,
    output: v.object({ profile: v.nullable(OwnProfile) }),
  }),
  saveOwnProfile: endpoint({
    ...ownProfile,
    method: 'PUT',
    summary: 'Apply, or change one’s profile; a new SIRET or legal name means a new review',
    input: Application,
  }),
  setAvailable: endpoint({
    ...ownProfile,
    method: 'PUT',
    path: '/me/specialist/available',
    summary: 'Pause or resume; bookings already made are not affected',
    input: v.object({ available: v.boolean() }),
  }),
  setDayException: endpoint({
    ...ownProfile,
    method: 'PUT',
    path: '/me/specialist/days/:day',
    summary: 'Take a day off, or add one-off slots to it',
    input: v.object({ day: v.pipe(v.string(), v.isoDate()), ...DayException.entries }),
  }),
  uploadDocument: endpoint({
    method: 'PUT',
    path: '/me/documents/:documentId',
    summary: 'Send a picture, for a profile or a claim to name afterwards',
    access: 'signedIn',
    upload: true,
    input: v.object({ documentId: Id, kind: v.picklist(DOCUMENT_KINDS) }),
    output: v.object({ stored: Id }),
  }),
};
