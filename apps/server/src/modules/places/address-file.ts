import { createReadStream } from 'node:fs';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { cleanLine, distanceKm } from '@vigie/domain';
import { CsvError, parse, type Info } from 'csv-parse';
import { fileTypeFromFile } from 'file-type';
import { StartupError } from '../../infra/startup-error';
import { tables } from './tables';

export interface Address {
  inseeCode: string;
  postcode: string;
  name: string;
  /** With its suffix: "12", "12 bis". */
  number: string;
  lat: number;
  lng: number;
}

const COLUMNS = ['numero', 'rep', 'nom_voie', 'code_postal', 'code_insee', 'lon', 'lat'] as const;
type Row = Record<(typeof COLUMNS)[number], string>;

/** The rows below the header that a spreadsheet can hold. It drops the rest without a word. */
const FULL_SPREADSHEET = 1_048_575;
/** Even in French Guiana, no address is this far from its commune's centre. */
const FARTHEST_KM = 400;

class Fault extends Error {}

/** A pipeline's fault is also thrown by its last stream, to whoever reads that. */
const surfacesWhenRead = (): void => undefined;

/** A spreadsheet drops the zero of 01000, and may write 48,85 for 48.85. Null for a commune that we lack. */
function readAddress(row: Row): Address | null {
  const value = (column: keyof Row, shape: RegExp, wanted: string): string => {
    if (!shape.test(row[column]))
      throw new Fault(`${column} is "${row[column]}", and should be ${wanted}`);
    return row[column];
  };
  const degrees = (column: 'lat' | 'lon'): number =>
    Number(value(column, /^-?\d{1,3}([.,]\d+)?$/, 'in degrees, such as 48.85').replace(',', '.'));
  if (row.nom_voie.includes('\ufffd'))
    throw new Fault('the accents are not in UTF-8. Save the file as "CSV UTF-8"');

  const address = {
    inseeCode: value('code_insee', /^(\d{4,5}|2[AB]\d{3})$/i, 'a commune’s code')
      .toUpperCase()
      .padStart(5, '0'),
    postcode: value('code_postal', /^(\d{4,5})?$/, 'a postcode'),
    name: cleanLine(value('nom_voie', /\S/, 'a street’s name')),
    number: cleanLine(
      `${Number(value('numero', /^\d{1,5}$/, 'a whole number'))} ${row.rep}`,
    ).toLowerCase(),
    lat: degrees('lat'),
    lng: degrees('lon'),
  };
  const commune = tables().byCode.get(address.inseeCode);
  if (!commune) return null;
  if (distanceKm(commune, address) > FARTHEST_KM)
    throw new Fault(`lat and lon are nowhere near ${commune.name}`);
  return {
    ...address,
    postcode: address.postcode ? address.postcode.padStart(5, '0') : (commune.postcodes[0] ?? ''),
  };
}

function readHeader(names: string[]): string[] {
  const columns = names.map((name) => name.toLowerCase());
  const missing = COLUMNS.filter((column) => !columns.includes(column));
  if (missing.length > 0)
    throw new Fault(`the first line should name the columns, and lacks ${missing.join(', ')}`);
  const twice = COLUMNS.find((column) => columns.indexOf(column) !== columns.lastIndexOf(column));
  if (twice) throw new Fault(`two columns are named ${twice}`);
  return columns;
}

async function open(path: string): Promise<Readable> {
  const type = await fileTypeFromFile(path).catch(() =>
    Promise.reject(new Fault('it cannot be opened')),
  );
  if (type && !/gz$/.test(type.ext))
    throw new Fault(`it is a .${type.ext} file. Save it as "CSV UTF-8"`);
  return type
    ? pipeline(createReadStream(path), createGunzip(), surfacesWhenRead)
    : createReadStream(path);
}

/** The official files use semicolons; a spreadsheet saves with whatever its country does. */
async function delimiterOf(path: string): Promise<string> {
  for await (const start of (await open(path)) as AsyncIterable<Buffer>)
    return /[;,\t]/.exec(start.toString())?.[0] ?? ';';
  throw new Fault('it is empty');
}

/** Streams a file of the Base Adresse Nationale. A null stands for a row of a commune that we lack. */
export async function* readAddressFile(path: string): AsyncGenerator<Address | null> {
  let line = 1;
  let rows = 0;
  try {
    const parser = parse({
      bom: true,
      delimiter: await delimiterOf(path),
      record_delimiter: ['\r\n', '\n', '\r'],
      columns: readHeader,
      info: true,
      trim: true,
      relax_quotes: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      max_record_size: 1_000_000,
    });
    pipeline(await open(path), parser, surfacesWhenRead);
    for await (const { record, info } of parser as AsyncIterable<{ record: Row; info: Info }>) {
      line = info.lines;
      rows++;
      yield readAddress(record);
    }
    if (rows === 0) throw new Fault('it has no addresses');
    if (rows === FULL_SPREADSHEET)
      throw new Fault('it stops at a spreadsheet’s last row, so the rest was cut off');
  } catch (error) {
    const at = error instanceof CsvError ? Number(error.lines) : line;
    throw new StartupError(
      `${path}, line ${at}: ${(error as Error).message}. Nothing from this file was loaded.`,
    );
  }
}
