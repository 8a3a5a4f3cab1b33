import type { ServerEvent } from '@vigie/api';
import { sql } from 'kysely';
import type { Db } from './database/engine';

export const BROADCAST_CHANNEL = 'vigie';

/** What one server tells them all. Ids only: NOTIFY carries under 8,000 bytes. */
export type Broadcast = { to: string[]; event: ServerEvent } | { revokedSession: string };

export async function broadcast(db: Db, message: Broadcast): Promise<void> {
  await sql`select pg_notify(${BROADCAST_CHANNEL}, ${JSON.stringify(message)})`.execute(db);
}
