import type { Access } from '@vigie/api';
import type { Role } from '@vigie/domain';
import type { AccessTokens, SignedIn } from '../access-tokens';
import { refusal } from '../refusal';

/** Whose booking it is takes a query, so the use case checks that as it reads or locks it. */
const ROLE_NEEDED: Record<Exclude<Access, 'public'>, Role | null> = {
  signedIn: null,
  buyer: 'buyer',
  specialist: 'specialist',
  bookingParty: null,
  bookingBuyer: 'buyer',
  bookingSpecialist: 'specialist',
};

export async function authorize(
  tokens: AccessTokens,
  access: Access,
  authorization: string | undefined,
): Promise<SignedIn | null> {
  if (access === 'public') return null;
  const token = authorization?.match(/^Bearer (.+)$/i)?.[1];
  const caller = token ? await tokens.verify(token) : null;
  if (!caller) throw refusal('unauthenticated');
  const needed = ROLE_NEEDED[access];
  if (needed && caller.role !== needed) throw refusal('forbidden');
  return caller;
}
