import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { computeFee, isLargeSaving, negotiatedPriceUpTo, typedFields } from '@vigie/domain';
import * as v from 'valibot';
import { searchTowns } from '../../apps/server/src/modules/places';
import { score, type Score } from './score-sheet';

interface Row {
  field: keyof typeof typedFields | 'address';
  typed: string;
  expect: {
    value?: unknown;
    error?: string;
    feeCents?: number;
    warning?: string;
    given?: { askingCents: number; rateBp: number };
  };
}

function readsRightly({ field, typed, expect }: Row): boolean {
  if (field === 'address') return findsAddress(typed, expect);
  const { given } = expect;
  const result = v.safeParse(
    given ? negotiatedPriceUpTo(given.askingCents) : typedFields[field],
    typed,
  );
  if (!result.success) return result.issues[0].message.endsWith(expect.error ?? 'no error');
  if (result.output !== expect.value) return false;
  if (!given) return true;
  const deal = { ...given, negotiatedCents: Number(result.output) };
  return computeFee(deal) === expect.feeCents && isLargeSaving(deal) === 'warning' in expect;
}

function findsAddress(typed: string, expect: Row['expect']): boolean {
  const { places, abroad } = searchTowns(typed);
  const first: Record<string, unknown> | undefined = places[0];
  if (!first) return expect.error === (abroad ? 'france_only' : 'address_not_found');
  if (expect.error) return false;
  return Object.entries(expect.value as object).every(([key, value]) => first[key] === value);
}

export function scoreTypedInputs(folder: string): Score {
  const rows = JSON.parse(readFileSync(join(folder, 'typed-inputs.json'), 'utf8')) as Row[];
  return score('Typed fields', 1, rows, (row) =>
    readsRightly(row) ? null : `${row.field}: ${row.typed}`,
  );
}
