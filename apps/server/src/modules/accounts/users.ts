import type { contract, InputOf, User } from '@vigie/api';
import type { Insertable, Selectable } from 'kysely';
import type { Caller } from '../../infra/access-tokens';
import type { Scope } from '../../infra/context';
import type { Tables } from '../../infra/database/engine';

export type UserRow = Selectable<Tables['users']>;

export function userView(row: UserRow): User {
  const { id, email, role, firstName, lastName, phone, billingAddress, language } = row;
  return { id, email, role, firstName, lastName, phone, billingAddress, language };
}

export function createUser(
  { db, clock }: Scope,
  person: Omit<Insertable<Tables['users']>, 'createdAt'>,
): Promise<UserRow> {
  const values = { ...person, createdAt: clock.now() };
  return db.insertInto('users').values(values).returningAll().executeTakeFirstOrThrow();
}

export function readUser({ db }: Scope, id: string): Promise<UserRow> {
  return db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export async function getMe(scope: Scope, caller: Caller): Promise<User> {
  return userView(await readUser(scope, caller.id));
}

export async function updateMe(
  scope: Scope,
  caller: Caller,
  changes: InputOf<typeof contract.updateMe>,
): Promise<User> {
  if (Object.keys(changes).length > 0) {
    await scope.db.updateTable('users').set(changes).where('id', '=', caller.id).execute();
  }
  return getMe(scope, caller);
}
