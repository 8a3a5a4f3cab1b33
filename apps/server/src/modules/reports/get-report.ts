import type { Booking, contract, InputOf, Report } from '@vigie/api';
import { checklistFor, isComplete } from '@vigie/domain';
import type { Caller } from '../../infra/access-tokens';
import type { Scope } from '../../infra/context';
import { refusal } from '../../infra/refusal';
import { getBooking } from '../bookings';
import { pictureView, readAnswers, readPictures } from '../inspections';

export async function readReport(
  scope: Scope,
  booking: Booking,
): Promise<Omit<Report, 'pictures'>> {
  const report = await scope.db
    .selectFrom('reports')
    .select(['opinion', 'summary', 'replies', 'submittedAt'])
    .where('bookingId', '=', booking.id)
    .executeTakeFirstOrThrow(() => refusal('too_early'));

  const stored = await readAnswers(scope, booking.id);
  const answers = stored.map(({ revision, ...answer }) => answer).filter(isComplete);
  const byCode = new Map(answers.map((answer) => [answer.code, answer]));
  return {
    ...report,
    submittedAt: report.submittedAt.toISOString(),
    answers: checklistFor(booking.checklistVersion, booking.vehicle).flatMap(
      ({ code }) => byCode.get(code) ?? [],
    ),
  };
}

export async function getReport(
  scope: Scope,
  caller: Caller,
  input: InputOf<typeof contract.getReport>,
): Promise<Report> {
  const booking = await getBooking(scope, caller, input);
  const report = await readReport(scope, booking);
  const pictures = await readPictures(scope, booking.id);
  return { ...report, pictures: pictures.map((picture) => pictureView(scope, picture)) };
}
