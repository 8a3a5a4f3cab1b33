import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';

export function rowsOf<Row>(folder: string, file: string): Row[] {
  return parse(readFileSync(join(folder, file)), { columns: true }) as Row[];
}
