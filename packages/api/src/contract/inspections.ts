import {
  CHECK_RESULTS,
  CHECKPOINT_COUNT,
  LANGUAGES,
  LIMITS,
  OPINIONS,
  valueFields,
} from '@vigie/domain';
import * as v from 'valibot';
import { endpoint } from '../endpoint';
import { aMove, OneBooking } from './bookings';
import { Picture } from './pictures';
import { Code, Id, Instant, Integer } from './primitives';

const Answer = v.object({
  code: Code,
  result: v.picklist(CHECK_RESULTS),
  findings: v.pipe(v.array(Code), v.maxLength(10)),
  reading: v.nullable(v.pipe(v.number(), v.finite())),
  note: valueFields.note,
});

/** Names one version of an answer: the device that wrote it, and that device's rising count. */
export const Revision = v.object({ deviceId: Id, count: v.pipe(Integer, v.minValue(1)) });
export type Revision = v.InferOutput<typeof Revision>;

export const SavedAnswer = v.object({
  ...Answer.entries,
  /** Null for an answer that was undone. */
  result: v.nullable(Answer.entries.result),
  revision: Revision,
});
export type SavedAnswer = v.InferOutput<typeof SavedAnswer>;

export const AnswerChange = v.object({
  ...SavedAnswer.entries,
  /** The other device's version that the specialist had in front of them, if there was one. */
  replaces: v.nullable(Revision),
});
export type AnswerChange = v.InferOutput<typeof AnswerChange>;

const AnswerChanges = v.pipe(v.array(AnswerChange), v.maxLength(CHECKPOINT_COUNT));

export const Report = v.object({
  opinion: v.picklist(OPINIONS),
  summary: v.string(),
  /** To the booking's questions, in their order. */
  replies: v.array(v.string()),
  submittedAt: Instant,
  /** In the checklist's order. */
  answers: v.array(Answer),
  pictures: v.array(Picture),
});
export type Report = v.InferOutput<typeof Report>;

export const inspections = {
  startInspection: endpoint({
    ...aMove,
    path: '/bookings/:bookingId/start',
    summary: 'Start the inspection',
    access: 'bookingSpecialist',
    input: OneBooking,
  }),
  listAnswers: endpoint({
    method: 'GET',
    path: '/bookings/:bookingId/answers',
    summary: 'Read the answers saved so far',
    access: 'bookingSpecialist',
    input: OneBooking,
    output: v.object({ answers: v.array(SavedAnswer) }),
  }),
  saveAnswers: endpoint({
    method: 'PUT',
    path: '/bookings/:bookingId/answers',
    summary: 'Save up to 150 answers; safe to repeat and to reorder',
    access: 'bookingSpecialist',
    input: v.object({ bookingId: Id, answers: AnswerChanges }),
    output: v.object({
      /** Each change that is stored, or that a later one from the same device has replaced. */
      saved: v.array(v.object({ code: Code, revision: Revision })),
      /** Where another device has answered unseen: its answer, which stays. */
      conflicts: v.array(SavedAnswer),
    }),
  }),
  submitReport: endpoint({
    ...aMove,
    path: '/bookings/:bookingId/report',
    summary: 'Deliver the report, with all its answers',
    access: 'bookingSpecialist',
    input: v.object({
      bookingId: Id,
      opinion: v.picklist(OPINIONS),
      summary: valueFields.summary,
      replies: v.optional(
        v.pipe(
          v.array(v.pipe(valueFields.note, v.nonEmpty('required'))),
          v.maxLength(LIMITS.questions),
        ),
        [],
      ),
      answers: AnswerChanges,
      /** The report is refused unless each of these has arrived. */
      pictureIds: v.pipe(v.array(Id), v.maxLength(LIMITS.photosPerReport + LIMITS.scannedPages)),
    }),
  }),
  getReport: endpoint({
    method: 'GET',
    path: '/bookings/:bookingId/report',
    summary: 'Read the delivered report',
    access: 'bookingParty',
    input: OneBooking,
    output: Report,
  }),
  getReportPdf: endpoint({
    method: 'POST',
    path: '/bookings/:bookingId/report/pdf',
    summary: 'Have the report made into a PDF; ask again until there is a link',
    access: 'bookingParty',
    input: v.object({
      bookingId: Id,
      language: v.picklist(LANGUAGES),
      /** The car's papers show the seller's name and address. */
      withPapers: v.optional(v.boolean(), false),
    }),
    output: v.object({ url: v.nullable(v.string()) }),
  }),
};
