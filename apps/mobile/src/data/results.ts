import { CHECK_RESULTS, countResults, type Answer, type CheckResult } from '@vigie/domain';
import type { Tone } from '@vigie/tokens';
import type { TFunction } from 'i18next';

export const RESULT_TONES: Record<CheckResult, Tone> = {
  ok: 'ok',
  warning: 'warning',
  defect: 'defect',
  not_checked: 'neutral',
};

export function tallyOf(
  t: TFunction,
  answers: readonly Answer[],
): { count: number; label: string; tone: Tone }[] {
  const counts = countResults(answers);
  return CHECK_RESULTS.map((result) => ({
    count: counts[result],
    label: t(`inspection.counts.${result}`, { count: counts[result] }),
    tone: RESULT_TONES[result],
  }));
}
