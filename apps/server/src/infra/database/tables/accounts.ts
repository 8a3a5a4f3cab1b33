import type { DocumentKind, PostalAddress } from '@vigie/api';
import type { Language, Role } from '@vigie/domain';
import type { Generated } from 'kysely';

export interface AccountTables {
  installation: { kind: 'trial' | 'real' };
  users: {
    id: Generated<string>;
    authUid: Generated<string>;
    role: Role | null;
    email: string;
    firstName: string;
    lastName: string;
    phone: string | null;
    billingAddress: PostalAddress | null;
    language: Language;
    createdAt: Date;
  };
  identities: { provider: 'password'; subject: string; userId: string; passwordHash: string };
  sessions: {
    id: Generated<string>;
    userId: string;
    generation: Generated<number>;
    usedAt: Date;
    revokedAt: Date | null;
  };
  documents: {
    userId: string;
    id: string;
    kind: DocumentKind;
    fileKey: string;
    inUse: Generated<boolean>;
    createdAt: Date;
  };
  signInAttempts: { emailDigest: string; failures: number; lastAt: Date };
  idempotencyKeys: {
    userId: string;
    key: string;
    requestDigest: string;
    answer: unknown;
    createdAt: Date;
  };
  trial: {
    buyerId: string;
    specialistId: string;
    seededAt: Date;
    clockOffsetMs: Generated<number>;
  };
}
