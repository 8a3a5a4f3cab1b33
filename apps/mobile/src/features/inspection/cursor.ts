import type { Checkpoint } from '@vigie/domain';
import { makeAutoObservable, observableRef } from 'mobx';
import { Stored } from '../../data';

/** Where the specialist is in the checklist, and what is open over it. */
export class Cursor {
  /** The report was refused for a point that is missing, so those are shown as errors. */
  insisting = false;
  editing:
    | { point: Checkpoint; field: 'note' | 'reading' | 'denied' }
    | { point: Checkpoint; field: 'picture'; pictureId: string }
    | null = null;
  /** When set, the list shows only these. They stay once answered, so that nothing jumps. */
  only: readonly Checkpoint[] | null = null;
  /** Each new value asks the list to scroll. */
  target: { code: string } | null = null;

  constructor(private readonly place: Stored<string | null>) {
    makeAutoObservable<this, 'place'>(this, {
      place: false,
      editing: observableRef,
      only: observableRef,
      target: observableRef,
    });
  }

  get code(): string | null {
    return this.place.value;
  }

  stayOn(code: string): void {
    this.place.set(code);
  }

  goTo(code: string | undefined): void {
    if (code === undefined) return;
    if (!this.only?.some((point) => point.code === code)) this.only = null;
    this.stayOn(code);
    this.target = { code };
  }

  insistOn(code: string): void {
    this.insisting = true;
    this.goTo(code);
  }

  edit(editing: Cursor['editing']): void {
    this.editing = editing;
  }

  showOnly(points: Cursor['only']): void {
    this.only = points;
  }
}
