import { sql } from 'kysely';
import type { Db } from '../../infra/database/engine';
import { readAddressFile, type Address } from './address-file';

const BATCH = 5000;

export interface Imported {
  addresses: number;
  /** Rows of communes that the bundled table does not have, such as those merged since. */
  skipped: number;
}

/** Replaces the streets of each commune in the file, all at once or not at all. */
export function importAddresses(
  db: Db,
  path: string,
  onProgress: (count: Imported) => void,
): Promise<Imported> {
  return db.transaction().execute(async (tx) => {
    // The database does the sorting and grouping, on disk, so memory stays flat.
    await sql`
      create temporary table imported (
        insee_code text, postcode text, name text, number text, lat real, lng real
      ) on commit drop
    `.execute(tx);

    const count = { addresses: 0, skipped: 0 };
    let batch: Address[] = [];
    const flush = async (): Promise<void> => {
      await sql`
        insert into imported select * from json_to_recordset(${JSON.stringify(batch)}::text::json)
          as ("inseeCode" text, postcode text, name text, number text, lat real, lng real)
      `.execute(tx);
      count.addresses += batch.length;
      batch = [];
      onProgress(count);
    };
    for await (const address of readAddressFile(path)) {
      if (address) batch.push(address);
      else count.skipped++;
      if (batch.length === BATCH) await flush();
    }
    await flush();

    // Two imports take turns. Searches go on reading the old streets until the commit.
    await sql`lock table streets in exclusive mode`.execute(tx);
    await sql`delete from streets where insee_code in (select distinct insee_code from imported)`.execute(
      tx,
    );
    await sql`
      insert into streets
      select insee_code, postcode, name, array_agg(number order by number),
        array_agg(lat order by number), array_agg(lng order by number),
        box(point(min(lng), min(lat)), point(max(lng), max(lat)))
      from (
        select distinct on (insee_code, postcode, name, number) * from imported
        order by insee_code, postcode, name, number, lat, lng
      ) as addresses
      group by insee_code, postcode, name
    `.execute(tx);
    return count;
  });
}
