import type { Booking, Report } from '@vigie/api';
import { CHECK_RESULTS, countResults, type Language } from '@vigie/domain';
import { createTranslator, formatterFor } from '@vigie/i18n';
import { outlineReport, type ReportLine } from '@vigie/i18n/checklist';
import { CAR_DIAGRAM, palettes, placePins } from '@vigie/tokens';
import type { StoredPicture } from '../inspections';

const colors = palettes.light;

function carDrawing(): string {
  const { width, height, shapes } = CAR_DIAGRAM;
  const paths = shapes.map(
    ({ path, fill }) => `<path d="${path}" fill="${fill ? colors[fill] : 'none'}"/>`,
  );
  const pen = `stroke="${colors.outline}" stroke-width="1" stroke-linejoin="round"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" ${pen}>${paths.join('')}</svg>`;
}

/** All that `report.typ` prints, already worded. It names neither the buyer nor the seller, nor a price. */
export function reportPages(
  language: Language,
  booking: Booking,
  report: Omit<Report, 'pictures'>,
  { pictures, papersLeftOut }: { pictures: readonly StoredPicture[]; papersLeftOut: boolean },
): object {
  const { t } = createTranslator(language);
  const format = formatterFor(language);
  const { vehicle, place } = booking;
  const { findings, notChecked, sections } = outlineReport(language, booking, report.answers);
  const counts = countResults(report.answers);
  const date = (instant: string): string => format.date(instant, place.timeZone);

  const filesOf = (code: string, kind: StoredPicture['kind']): string[] =>
    pictures
      .filter((picture) => picture.code === code && picture.kind === kind)
      .map(({ id }) => `${id}.jpg`);
  const printed = (line: ReportLine, withPhotos = true): object => ({
    ...line,
    word: t(`inspection.results.${line.result}`),
    photos: withPhotos ? filesOf(line.code, 'photo') : [],
  });

  return {
    language,
    colors,
    title: t('booking.report'),
    car: `${vehicle.make} ${vehicle.model}`,
    facts: [
      vehicle.year,
      t(`car.fuel.${vehicle.fuel}`),
      t(`car.gearbox.${vehicle.gearbox}`),
      vehicle.engine,
      vehicle.plate,
      vehicle.vin,
      place.commune,
      date(report.submittedAt),
    ]
      .filter(Boolean)
      .join(' · '),
    reference: t('booking.reference', { reference: booking.reference }),
    verdict: {
      result: report.opinion === 'favourable' ? 'ok' : 'defect',
      title: t(`report.verdict.${report.opinion}`),
      summary: report.summary,
      signature: t('report.signed', {
        name: booking.specialist.name,
        date: date(report.submittedAt),
      }),
      guarantee:
        booking.guaranteeUntil && t('booking.guaranteed', { date: date(booking.guaranteeUntil) }),
    },
    counts: CHECK_RESULTS.map((result) => ({
      result,
      count: counts[result],
      label: t(`inspection.counts.${result}`, { count: counts[result] }),
    })),
    diagram: { ...CAR_DIAGRAM, svg: carDrawing(), pins: placePins(findings) },
    findings: {
      title: t('report.findings'),
      none: t('report.noFindings'),
      lines: findings.map((line) => printed(line)),
    },
    notChecked: { title: t('report.notChecked'), lines: notChecked.map((line) => printed(line)) },
    questions: {
      title: t('report.questions'),
      lines: booking.questions.map((question, at) => ({ question, reply: report.replies[at] })),
    },
    allPoints: t('report.allPoints'),
    // The photos of a point that is not "ok" have already been shown with it, above.
    sections: sections.map(({ category, lines }) => ({
      title: t(`inspection.categories.${category}`),
      lines: lines.map((line) => printed(line, line.result === 'ok')),
    })),
    scans: {
      title: t('report.scans'),
      leftOut: papersLeftOut ? t('report.papersLeftOut') : null,
      pages: sections.flatMap(({ lines }) =>
        lines.flatMap(({ code, label }) => filesOf(code, 'scan').map((file) => ({ label, file }))),
      ),
    },
    limits: { title: t('report.limits'), text: t('report.limitsText') },
  };
}
