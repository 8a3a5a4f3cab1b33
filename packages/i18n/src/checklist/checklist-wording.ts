import {
  variantFor,
  type DraftAnswer,
  type CheckCategory,
  type Checkpoint,
  type FindingId,
  type Language,
  type Powertrain,
  type WithVariants,
} from '@vigie/domain';
import { formatterFor } from '../format';
import { NBSP } from '../format/locales';
import { FINDINGS } from './findings';
import { V1 } from './v1';
import type { Wording } from './wording';

export interface ChecklistWording {
  checkpoint: (checkpoint: Checkpoint) => { label: string; hint: string };
  finding: (id: string) => string;
  /** "2,5 mm", or null without a reading. */
  reading: (checkpoint: Checkpoint, answer: DraftAnswer) => string | null;
}

const POINTS: Record<CheckCategory, Record<string, WithVariants<Wording>>> = V1;

export function checklistWording(language: Language, car: Powertrain): ChecklistWording {
  return {
    checkpoint: ({ category, code }) => {
      const point = POINTS[category][code.slice(category.length + 1)];
      if (!point) throw new RangeError(`There is no wording for ${code}`);
      const [label, hint] = variantFor<Wording>(point, car)[language];
      return { label, hint };
    },
    finding: (id) => FINDINGS[id as FindingId][language],
    reading: ({ reading: spec }, { reading }) =>
      spec && reading !== null
        ? `${formatterFor(language).number(reading)}${NBSP}${spec.unit}`.trim()
        : null,
  };
}
