export interface Score {
  name: string;
  total: number;
  failures: string[];
  /** The share of cases that must pass. */
  target: number;
}

/** `judge` answers with what is wrong in a case, or null. */
export function score<Case>(
  name: string,
  target: number,
  cases: readonly Case[],
  judge: (one: Case) => string | null,
): Score {
  return { name, target, total: cases.length, failures: cases.flatMap((one) => judge(one) ?? []) };
}
