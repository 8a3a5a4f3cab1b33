import type { Booking } from '@vigie/api';
import {
  checklistFor,
  findingsFor,
  isComplete,
  type Answer,
  type Checkpoint,
  type DraftAnswer,
  type Powertrain,
} from '@vigie/domain';
import { computedStruct, makeAutoObservable, observableRef } from 'mobx';
import { useMemo } from 'react';
import { useAccount, type Fieldwork, type JobPicture } from '../../data';

/** A job's checklist, with the answers that this device holds. */
export class Inspection {
  readonly checklist: readonly Checkpoint[];
  /** Each answer as it was before a change, newest last. */
  private history: DraftAnswer[] = [];

  constructor(
    readonly fieldwork: Fieldwork,
    readonly bookingId: string,
    version: number,
    readonly car: Powertrain,
  ) {
    this.checklist = checklistFor(version, car);
    makeAutoObservable<this, 'history'>(this, {
      fieldwork: false,
      checklist: false,
      car: false,
      refusedAt: computedStruct,
      history: observableRef,
    });
  }

  answerTo(code: string): DraftAnswer {
    return (
      this.fieldwork.answers.to(this.bookingId, code) ?? {
        code,
        result: null,
        findings: [],
        reading: null,
        note: '',
      }
    );
  }

  get pictures(): JobPicture[] {
    return this.fieldwork.pictures.of(this.bookingId);
  }

  /** The points with a picture that the server would not take. */
  get refusedAt(): string[] {
    return this.pictures.flatMap(({ refused, code }) => (refused ? code : []));
  }

  /** Not yet answered, not checked without a reason, or with something refused still to settle. */
  isMissing(code: string): boolean {
    return (
      !isComplete(this.answerTo(code)) ||
      this.fieldwork.answers.rivalOf(this.bookingId, code) !== undefined ||
      this.refusedAt.includes(code)
    );
  }

  get missing(): Checkpoint[] {
    return this.checklist.filter(({ code }) => this.isMissing(code));
  }

  get answers(): Answer[] {
    return this.checklist.map(({ code }) => this.answerTo(code)).filter(isComplete);
  }

  get canUndo(): boolean {
    return this.history.length > 0;
  }

  /** The next point that is missing, going round to the start. */
  nextMissing(afterCode?: string): Checkpoint | undefined {
    const from = this.checklist.findIndex(({ code }) => code === afterCode);
    return this.missing.find((point) => this.checklist.indexOf(point) > from) ?? this.missing[0];
  }

  change(point: Checkpoint, changes: Partial<DraftAnswer>): void {
    const before = this.answerTo(point.code);
    const next = { ...before, ...changes };
    // Findings go with a result: "worn" says nothing of a point that is now fine.
    const offered = findingsFor(point, next.result);
    this.fieldwork.answers.give(this.bookingId, {
      ...next,
      findings: next.findings.filter((id) => offered.includes(id)),
    });
    this.history = [...this.history, before];
  }

  /** Answers with the point that has been put back. */
  undo(): string | undefined {
    const before = this.history[this.history.length - 1];
    if (before) this.fieldwork.answers.give(this.bookingId, before);
    this.history = this.history.slice(0, -1);
    return before?.code;
  }
}

export function useInspection({
  id,
  checklistVersion,
  vehicle: { fuel, gearbox },
}: Booking): Inspection {
  const { fieldwork } = useAccount();
  return useMemo(
    () => new Inspection(fieldwork, id, checklistVersion, { fuel, gearbox }),
    [fieldwork, id, checklistVersion, fuel, gearbox],
  );
}
