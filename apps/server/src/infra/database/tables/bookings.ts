import type { NotificationKind, Place, TimelineEvent, Vehicle } from '@vigie/api';
import type {
  Actor,
  DraftAnswer,
  BookingStatus,
  EndReason,
  ClaimStatus,
  PictureKind,
  Opinion,
  Role,
  TicketKind,
} from '@vigie/domain';
import type { Generated, GeneratedAlways } from 'kysely';

export interface BookingTables {
  vehicles: Vehicle & {
    id: Generated<string>;
    commune: Place;
    street: string | null;
    lat: number;
    lng: number;
  };
  bookings: {
    id: Generated<string>;
    reference: string;
    buyerId: string;
    specialistId: string;
    vehicleId: string;
    slotId: string;
    status: BookingStatus;
    sellerName: string | null;
    sellerPhone: string | null;
    distanceKm: number;
    beyondRadius: Generated<boolean>;
    proposedSlotStart: Date | null;
    slotProposedBy: Role | null;
    questions: string[];
    askingCents: number;
    rateBp: number;
    platformShareBp: number;
    negotiatedCents: number | null;
    feeCents: number | null;
    outcomeNote: Generated<string>;
    disputed: Generated<boolean>;
    chargingSince: Date | null;
    checklistVersion: number;
    opinion: Opinion | null;
    reportDeliveredAt: Date | null;
    guaranteeUntil: Date | null;
    withdrawnAt: Date | null;
    reviewed: Generated<boolean>;
    endReason: EndReason | null;
    endNote: Generated<string>;
    createdAt: Date;
    movedAt: Date;
    deadlinesHandledUntil: Date;
    nextDeadlineAt: Date | null;
  };
  bookingEvents: {
    bookingId: string;
    position: GeneratedAlways<number>;
    move: TimelineEvent['move'];
    actor: Actor;
    status: BookingStatus;
    negotiatedCents: number | null;
    at: Date;
  };
  notifications: {
    id: Generated<string>;
    position: GeneratedAlways<number>;
    userId: string;
    bookingId: string;
    kind: NotificationKind;
    createdAt: Date;
    readAt: Date | null;
  };
  tickets: {
    id: Generated<string>;
    bookingId: string | null;
    resolution: string | null;
    kind: TicketKind;
    message: string;
    createdAt: Date;
    closedAt: Date | null;
  };
  answers: DraftAnswer & { bookingId: string; deviceId: string; revision: number };
  pictures: {
    bookingId: string;
    id: string;
    position: GeneratedAlways<number>;
    code: string;
    kind: PictureKind;
    fileKey: string | null;
  };
  pdfs: { bookingId: string; edition: string; fileKey: string | null };
  claims: {
    id: Generated<string>;
    bookingId: string;
    status: ClaimStatus;
    description: string;
    code: string | null;
    pictureKeys: string[];
    reply: string | null;
    decisionReason: Generated<string>;
    refundCents: Generated<number>;
    createdAt: Date;
    decidedAt: Date | null;
  };
  reports: {
    bookingId: string;
    opinion: Opinion;
    summary: string;
    replies: string[];
    submittedAt: Date;
  };
}
