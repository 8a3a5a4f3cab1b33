import {
  CHECK_CATEGORIES,
  checklistFor,
  type Answer,
  type CheckCategory,
  type CheckResult,
  type Language,
  type Powertrain,
  type Spot,
} from '@vigie/domain';
import { checklistWording } from './checklist-wording';

export interface ReportLine {
  code: string;
  category: CheckCategory;
  result: CheckResult;
  label: string;
  /** The reading, the findings and the note. */
  detail: string;
  spot?: Spot;
}

export type NumberedLine = ReportLine & { result: 'defect' | 'warning'; number: number };

export interface ReportOutline {
  /** Defects, then warnings. */
  findings: NumberedLine[];
  notChecked: ReportLine[];
  sections: { category: CheckCategory; lines: ReportLine[] }[];
}

/** A report's answers, worded and arranged for reading, on the screen and in the PDF alike. */
export function outlineReport(
  language: Language,
  booking: { checklistVersion: number; vehicle: Powertrain },
  answers: readonly Answer[],
): ReportOutline {
  const wording = checklistWording(language, booking.vehicle);
  const byCode = new Map(answers.map((answer) => [answer.code, answer]));
  const lines = checklistFor(booking.checklistVersion, booking.vehicle).flatMap(
    (point): ReportLine[] => {
      const answer = byCode.get(point.code);
      if (!answer) return [];
      const { code, category, spot } = point;
      const details = [
        wording.reading(point, answer),
        ...answer.findings.map(wording.finding),
        answer.note,
      ];
      const detail = details.filter(Boolean).join(' · ');
      return [
        {
          code,
          category,
          spot,
          detail,
          result: answer.result,
          label: wording.checkpoint(point).label,
        },
      ];
    },
  );

  return {
    findings: (['defect', 'warning'] as const)
      .flatMap((result) =>
        lines.filter((line) => line.result === result).map((line) => ({ ...line, result })),
      )
      .map((line, index) => ({ ...line, number: index + 1 })),
    notChecked: lines.filter(({ result }) => result === 'not_checked'),
    sections: CHECK_CATEGORIES.map((category) => ({
      category,
      lines: lines.filter((line) => line.category === category),
    })),
  };
}
