import { hash, verify } from '@node-rs/argon2';

/** Keyboards differ in how they compose "é", and the same password must work on all of them. */
const normalised = (password: string): string => password.normalize('NFKC');

/** Argon2id at the library's defaults, which are OWASP's: 19 MiB, two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalised(password));
}

/** Takes as long without a hash as with one, so timing does not tell who has an account. */
export async function matchesPassword(password: string, stored?: string): Promise<boolean> {
  if (stored) return verify(stored, normalised(password));
  await hashPassword(password);
  return false;
}
