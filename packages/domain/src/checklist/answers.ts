import type { Checkpoint, ReadyMadeFinding } from './checklist';
import { isPlausible } from './readings';

export const CHECK_RESULTS = ['ok', 'warning', 'defect', 'not_checked'] as const;
export type CheckResult = (typeof CHECK_RESULTS)[number];

const NOT_CHECKED_REASONS = [
  'not_fitted',
  'no_access',
  'seller_refused',
  'no_tool',
  'unsafe',
] as const;

export type FindingId = ReadyMadeFinding | (typeof NOT_CHECKED_REASONS)[number];

export interface Answer {
  code: string;
  result: CheckResult;
  /** Ids rather than words, so that each reader gets them in their own language. */
  findings: string[];
  reading: number | null;
  note: string;
}

/** During the inspection. An answer that is undone stays as one with no result. */
export type DraftAnswer = Omit<Answer, 'result'> & { result: CheckResult | null };

/** The one-tap notes that go with a result. */
export function findingsFor(checkpoint: Checkpoint, result: CheckResult | null): readonly string[] {
  if (result === 'ok' || result === null) return [];
  return result === 'not_checked' ? NOT_CHECKED_REASONS : checkpoint.findings;
}

export function fitsCheckpoint(checkpoint: Checkpoint, answer: DraftAnswer): boolean {
  const offered = findingsFor(checkpoint, answer.result);
  const { reading: spec } = checkpoint;
  return (
    new Set(answer.findings).size === answer.findings.length &&
    answer.findings.every((finding) => offered.includes(finding)) &&
    (answer.reading === null || (spec !== undefined && isPlausible(spec, answer.reading)))
  );
}

/** "Not checked" has to say why. */
export function isComplete(answer: DraftAnswer | undefined): answer is Answer {
  if (!answer?.result) return false;
  return answer.result !== 'not_checked' || answer.findings.length > 0 || answer.note.trim() !== '';
}

export function missingCheckpoints(
  checklist: readonly Checkpoint[],
  answers: readonly DraftAnswer[],
): Checkpoint[] {
  const complete = new Set(answers.filter(isComplete).map(({ code }) => code));
  return checklist.filter(({ code }) => !complete.has(code));
}

export function countResults(answers: readonly Answer[]): Record<CheckResult, number> {
  const counts = { ok: 0, warning: 0, defect: 0, not_checked: 0 };
  for (const { result } of answers) counts[result]++;
  return counts;
}

export function sameAnswer(a: DraftAnswer, b: DraftAnswer): boolean {
  const sameFindings = a.findings.join() === b.findings.join();
  return sameFindings && a.result === b.result && a.reading === b.reading && a.note === b.note;
}
