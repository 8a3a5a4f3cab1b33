import type { SavedAnswer } from '@vigie/api';
import { sql } from 'kysely';
import type { Scope, Transaction } from '../../infra/context';

export async function readAnswers({ db }: Scope, bookingId: string): Promise<SavedAnswer[]> {
  const rows = await db
    .selectFrom('answers')
    .select(['code', 'result', 'findings', 'reading', 'note', 'deviceId', 'revision'])
    .where('bookingId', '=', bookingId)
    .execute();
  return rows.map(({ deviceId, revision: count, ...answer }) => ({
    ...answer,
    revision: { deviceId, count },
  }));
}

/** One statement, however many answers. */
export async function writeAnswers(
  { db }: Transaction,
  bookingId: string,
  answers: readonly SavedAnswer[],
): Promise<void> {
  await sql`
    insert into answers (booking_id, code, result, findings, reading, note, device_id, revision)
    select ${bookingId}::uuid, code, result, findings, reading, note,
      (revision ->> 'deviceId')::uuid, (revision ->> 'count')::bigint
    from json_to_recordset(${JSON.stringify(answers)}::text::json)
      as (code text, result text, findings text[], reading float8, note text, revision json)
    on conflict (booking_id, code) do update
    set (result, findings, reading, note, device_id, revision) = (
      excluded.result, excluded.findings, excluded.reading, excluded.note,
      excluded.device_id, excluded.revision
    )
  `.execute(db);
}
