import type { Card, DeclineReason, PostalAddress } from '@vigie/api';
import type { Generated } from 'kysely';
import type { Outcome } from '../../payment-provider/provider';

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
    processorRef: string | null;
    createdAt: Date;
  };
  transfers: {
    id: Generated<string>;
    paymentId: string;
    accountId: string;
    amountCents: number;
    processorRef: string | null;
    sentAt: Date | null;
  };
  invoiceCounters: { series: string; lastNumber: number; lastIssuedAt: Date };
  invoices: {
    number: string;
    bookingId: string;
    test: boolean;
    issuer: InvoiceParty & { siret: string; soleTrader: boolean; vatNumber: string | null };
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
    kind: 'charge' | 'transfer';
    counterpart: string;
    amountCents: number;
    outcome: Outcome;
  };
}
