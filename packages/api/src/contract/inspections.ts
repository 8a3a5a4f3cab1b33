import { CHECK_RESULTS, CHECKPOINT_COUNT, OPINIONS, valueFields } from '@vigie/domain';
import * as v from 'valibot';
import { endpoint } from '../endpoint';
import { aMove, OneBooking } from './bookings';
import { Id, Instant, Integer } from './primitives';

const Code = v.pipe(v.string(), v.regex(/^[a-z0-9_.]{1,64}$/));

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
  submittedAt: Instant,
  /** In the checklist's order. */
  answers: v.array(Answer),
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
      answers: AnswerChanges,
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
};
