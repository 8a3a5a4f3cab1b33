import type { OwnProfile, Place } from '@vigie/api';
import type { SpecialistStatus, Specialty } from '@vigie/domain';
import type { Generated, GeneratedAlways } from 'kysely';

export interface SpecialistTables {
  specialistProfiles: {
    userId: string;
    status: SpecialistStatus;
    available: Generated<boolean>;
    fictional: Generated<boolean>;
    bio: string;
    experienceYears: number;
    specialties: Specialty[];
    rateBp: number;
    radiusKm: number;
    baseLat: number;
    baseLng: number;
    commune: Place;
    timeZone: string;
    weeklySlots: number[];
    exceptions: Generated<OwnProfile['exceptions']>;
    portraitKey: string | null;
    ratingSum: Generated<number>;
    reviewCount: Generated<number>;
    siret: string;
    legalName: string;
    soleTrader: boolean;
    vatNumber: string | null;
    mandateAcceptedAt: Date;
    paymentAccountId: string;
    invoiceSeries: GeneratedAlways<number>;
  };
  streets: {
    inseeCode: string;
    postcode: string;
    name: string;
    numbers: string[];
    lats: number[];
    lngs: number[];
  };
  slots: {
    id: Generated<string>;
    specialistId: string;
    startsAt: Date;
    endsAt: Date;
    booked: boolean;
  };
  reviews: {
    id: Generated<string>;
    bookingId: string | null;
    specialistId: string;
    author: string;
    rating: number;
    comment: string;
    reply: string | null;
    flagged: Generated<boolean>;
    inspectedAt: Date;
    createdAt: Date;
  };
}
