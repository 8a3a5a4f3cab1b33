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
    baseInseeCode: string;
    baseCommune: string;
    timeZone: string;
    weeklySlots: number[];
    ratingSum: Generated<number>;
    reviewCount: Generated<number>;
    siret: string;
    legalName: string;
    soleTrader: boolean;
    vatNumber: string | null;
    paymentAccountId: string;
    invoiceSeries: GeneratedAlways<number>;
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
    inspectedAt: Date;
    createdAt: Date;
  };
}
