import { sql, type RawBuilder } from 'kysely';
import type { Tables } from './engine';

/** For a list ordered by `createdAt` and `id`, newest first: the rows that follow the cursor's. */
export function olderThan(table: keyof Tables, cursor: string | undefined): RawBuilder<boolean> {
  if (cursor === undefined) return sql`true`;
  const name = sql.table(table);
  return sql`(${name}.created_at, ${name}.id) < (select created_at, id from ${name} where id = ${cursor})`;
}

/** Takes one row more than the limit, which is how it knows that there is a next page. */
export function pageOf<Row extends { id: string }>(
  rows: Row[],
  limit: number,
): { page: Row[]; nextCursor: string | null } {
  const page = rows.slice(0, limit);
  return { page, nextCursor: rows.length > limit ? (page.at(-1)?.id ?? null) : null };
}
