import * as v from 'valibot';
import { reading } from '../typed/issues';
import { readHundredths } from '../typed/numbers';
import type { CheckResult, DraftAnswer } from './answers';

type Range = readonly [min: number, max: number];

export interface ReadingSpec {
  unit: 'mm' | 'V' | 'km' | '%' | '';
  whole?: true;
  plausible: Range;
  /** Inside `ok` all is well; outside `tolerable` it is a defect; between them, a warning. */
  thresholds?: { ok: Range; tolerable: Range };
}

export const READINGS = {
  odometer: { unit: 'km', whole: true, plausible: [0, 2_000_000] },
  tread: { unit: 'mm', plausible: [0, 20], thresholds: { ok: [3, 20], tolerable: [1.6, 20] } },
  pads: { unit: 'mm', plausible: [0, 25], thresholds: { ok: [4, 25], tolerable: [2, 25] } },
  voltage: { unit: 'V', plausible: [0, 18], thresholds: { ok: [12.4, 18], tolerable: [12, 18] } },
  chargingVoltage: {
    unit: 'V',
    plausible: [0, 20],
    thresholds: { ok: [13.2, 15], tolerable: [12.5, 15.5] },
  },
  batteryHealth: {
    unit: '%',
    plausible: [0, 110],
    thresholds: { ok: [85, 110], tolerable: [70, 110] },
  },
  // How serious a code is depends on the code, so a count never suggests a defect.
  faultCodes: {
    unit: '',
    whole: true,
    plausible: [0, 200],
    thresholds: { ok: [0, 0], tolerable: [0, 200] },
  },
} as const satisfies Record<string, ReadingSpec>;

function within([min, max]: Range, value: number): boolean {
  return value >= min && value <= max;
}

export function isPlausible(spec: ReadingSpec, value: number): boolean {
  return within(spec.plausible, value) && (!spec.whole || Number.isInteger(value));
}

export function suggestedResult({ thresholds }: ReadingSpec, value: number): CheckResult | null {
  if (!thresholds) return null;
  if (within(thresholds.ok, value)) return 'ok';
  return within(thresholds.tolerable, value) ? 'warning' : 'defect';
}

const SEVERITY: readonly (CheckResult | null)[] = ['ok', 'warning', 'defect'];

/**
 * A reading sets the result that it suggests, but never softens one that the specialist chose for
 * another reason: a tyre with a cut is a defect whatever its tread.
 */
export function resultAfterReading(
  spec: ReadingSpec,
  before: DraftAnswer,
  value: number | null,
): CheckResult | null {
  const suggested = value === null ? null : suggestedResult(spec, value);
  const cameFromReading =
    before.reading !== null &&
    suggestedResult(spec, before.reading) === before.result &&
    before.findings.length === 0;
  if (suggested === null) return before.result;
  return cameFromReading || SEVERITY.indexOf(suggested) > SEVERITY.indexOf(before.result)
    ? suggested
    : before.result;
}

/** Reads "1,6", "1.6 mm" or "88 000 km". */
export function readingField(spec: ReadingSpec): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    reading((typed) => readHundredths(typed, new RegExp(`${spec.unit.toLowerCase()}$`))),
    v.transform((hundredths) => hundredths / 100),
    v.check((value) => isPlausible(spec, value), 'reading_out_of_range'),
  );
}
