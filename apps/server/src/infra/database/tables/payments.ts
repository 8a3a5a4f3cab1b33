import type { Card, DeclineReason, PostalAddress } from '@vigie/api';
import type { Generated, GeneratedAlways } from 'kysely';
import type { MovementKind, Outcome } from '../../payment-provider/provider';

interface InvoiceParty {
  name: string;
  address: PostalAddress | null;
}

export interface PaymentTables {
  cards: Card & { userId: string; providerRef: string };
  payments: {
    id: Generated<string>;
    bookingId: string;
    attempt: number;
    amountCents: number;
    cardRef: string;
    status: 'pending' | 'succeeded' | 'failed' | 'refunded';
    declineReason: DeclineReason | null;
    needsAction: Generated<boolean>;
    processorRef: string | null;
    createdAt: Date;
  };
  refunds: {
    id: string;
    paymentId: string;
    amountCents: number;
    reason: string;
    status: 'pending' | 'succeeded' | 'failed';
    createdAt: Date;
  };
  transfers: {
    key: Generated<string>;
    paymentId: string;
    specialistId: string;
    amountCents: number;
    failures: Generated<number>;
    processorRef: string | null;
    createdAt: Date;
    dueAt: Date;
    sentAt: Date | null;
  };
  invoiceCounters: { series: string; lastNumber: number; lastIssuedAt: Date };
  invoices: {
    number: string;
    bookingId: string;
    corrects: string | null;
    service: { car: string; reference: string; savingCents: number; rateBp: number };
    test: boolean;
    issuer: InvoiceParty & {
      siret: string;
      soleTrader: boolean;
      vatNumber: string | null;
      timeZone: string;
    };
    customer: InvoiceParty;
    amountCents: number;
    vatCents: number;
    vatRateBp: number;
    vatExemption: string | null;
    servedAt: Date;
    paidAt: Date;
    issuedAt: Date;
  };
  localProviderLedger: {
    key: string;
    kind: MovementKind;
    counterpart: string;
    amountCents: number;
    outcome: Outcome;
    reference: GeneratedAlways<string | null>;
    source: string | null;
    interim: 'pending' | 'requires_action' | null;
    settlesAt: Date;
    calls: Generated<number>;
  };
}
